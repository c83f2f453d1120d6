import { routeThrough, type Course, type Disc } from "@family-trail/core/trail";
import { blend, shaded } from "./colour";
import { coat, type Drawing } from "./drawing";
import { disc, oval, pair } from "./outline";

/** The outline of a path along the route, `extra` wider on each side and `drop` lower. */
function ribbon(route: readonly Disc[], extra = 0, drop = 0): string {
  const [near, far]: [string[], string[]] = [[], []];
  route.forEach((point, index) => {
    const [from, to] = [route[index - 1] ?? point, route[index + 1] ?? point];
    const reach = (point.radius + extra) / (Math.hypot(to.x - from.x, to.y - from.y) || 1);
    // Seen at a slant, the path is narrower where it runs across the picture.
    const [dx, dy] = [(to.y - from.y) * reach, (from.x - to.x) * reach * 0.86];
    near.push(pair(point.x + dx, point.y + dy + drop));
    far.push(pair(point.x - dx, point.y - dy + drop));
  });
  return route.length > 1 ? `M${[...near, ...far.reverse()].join("L")}Z` : "";
}

export function paintPath(route: readonly Disc[], ground: string): Drawing {
  const grit = route.map(({ x, y, radius }, n) =>
    n % 8 === 4
      ? oval(x - 3, y - radius * 0.45, 2.6, 1.6) + oval(x + 4, y + radius * 0.4, 2, 1.3)
      : "",
  );
  return [
    coat(shaded(ground, 0.3), ribbon(route, 3.5, 2.5), { opacity: 0.3 }),
    coat(blend("#e6cfa0", ground, 0.15), ribbon(route, 1.5, 1), { night: "#4b5288" }),
    coat("#fff7e2", ribbon(route, -1), { night: "#646ca6" }),
    coat("#ead9b4", grit.join(""), { night: "#525a94" }),
  ];
}

/** The part already walked is gold, and shines after dark. */
export function paintWalked(route: readonly Disc[]): Drawing {
  const end = route.at(-1);
  if (!end) return [];
  const lane = (extra: number) =>
    ribbon(route, extra) + disc(end.x, end.y, (end.radius + extra) * 0.88);
  return [
    coat("#ffd978", lane(9), { only: "night", night: "#ffc861", opacity: 0.14 }),
    coat("#f0b546", lane(0), { night: "#c98f45" }),
    coat("#ffd978", lane(-3), { night: "#f3c56d" }),
  ];
}

/** Where a landmark and the destination share a horizon, a lane runs from one to the other. */
export function spurOf({ landmark, destination }: Course): Disc[] {
  if (!landmark || !destination) return [];
  return routeThrough([
    { x: landmark.x, y: landmark.y + 6, radius: 7 },
    { x: (landmark.x + destination.x * 2) / 3, y: landmark.y + 14, radius: 8 },
    { x: destination.x, y: destination.y, radius: 7 },
  ]);
}
