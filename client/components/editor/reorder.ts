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
