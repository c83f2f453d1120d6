import { between, type Disc, type Point } from "./geometry";

/** The route has this many points from each waypoint up to the next. */
export const POINTS_PER_HOP = 8;

function bezier(a: number, b: number, c: number, d: number, t: number): number {
  const u = 1 - t;
  return u * u * u * a + 3 * u * u * t * b + 3 * u * t * t * c + t * t * t * d;
}

/** Where the route doubles back, a longer upright handle rounds the bend. */
function handleAt(previous: Point, point: Point, next: Point): Point {
  const turns = (point.x - previous.x) * (next.x - point.x) < 0;
  return turns
    ? { x: 0, y: (next.y - previous.y) / 2.9 }
    : { x: (next.x - previous.x) / 6, y: (next.y - previous.y) / 7.5 };
}

/** A smooth line through the waypoints; each point's radius is half the path's width there. */
export function routeThrough(waypoints: readonly Disc[]): Disc[] {
  const route = waypoints.slice(0, 1);
  waypoints.forEach((to, index) => {
    const from = waypoints[index - 1];
    if (!from) return;
    const out = handleAt(waypoints[index - 2] ?? from, from, to);
    const back = handleAt(from, to, waypoints[index + 1] ?? to);
    for (let step = 1; step <= POINTS_PER_HOP; step++) {
      const t = step / POINTS_PER_HOP;
      route.push({
        x: bezier(from.x, from.x + out.x, to.x - back.x, to.x, t),
        y: bezier(from.y, from.y + out.y, to.y - back.y, to.y, t),
        radius: between(from.radius, to.radius, t),
      });
    }
  });
  return route;
}
