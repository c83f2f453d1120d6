export function moveItem<Item>(items: Item[], from: number, to: number): Item[] {
  const rest = [...items];
  rest.splice(to, 0, ...rest.splice(from, 1));
  return rest;
}

/** Where a row lands when dragged by `distance`: it passes a neighbour at that neighbour's middle. */
export function landingIndex(heights: number[], from: number, distance: number): number {
  const direction = Math.sign(distance);
  let left = Math.abs(distance);
  let index = from;
  for (
    let next = heights[index + direction];
    next && left > next / 2;
    next = heights[index + direction]
  ) {
    left -= next;
    index += direction;
  }
  return index;
}

const EDGE = 72;
const FASTEST = 12;

/** How far a page scrolls in a frame for a finger near its top (negative) or its bottom. */
export function edgePull(
  fingerY: number,
  { top, bottom }: { top: number; bottom: number },
): number {
  const within = (gap: number) => Math.min(Math.max(EDGE - gap, 0), EDGE) / EDGE;
  return Math.round(FASTEST * (within(bottom - fingerY) - within(fingerY - top)));
}
