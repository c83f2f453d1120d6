import { alongLeg, standingAt } from "@/components/trail/leg";

const poseAt = (place) => ({ top: place });

test("a leg's keyframes go forward from its start and rest at its end", () => {
  const { animationName, ...rest } = alongLeg({ from: 2.5, to: 5, duration: 600 }, poseAt);
  const places = Object.values(animationName).map(({ top }) => top);
  expect([places[0], places.at(-1)]).toEqual([2.5, 5]);
  expect(places).toEqual(places.toSorted((a, b) => a - b));
  expect(rest).toMatchObject({ top: 5, animationDuration: 600 });
});

test("a walker who stands has no animation", () => {
  expect(alongLeg(standingAt(4), poseAt)).toEqual({ top: 4 });
});
