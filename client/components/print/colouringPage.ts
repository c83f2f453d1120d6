/** The way ahead as a page from a colouring book. */
import type { FamilyData, Goal, Member } from "@family-trail/core";
import {
  endOf,
  lookOf,
  placeOfSite,
  sceneAt,
  sceneCount,
  sceneHolding,
  sitesWithTreats,
  storyOf,
  treatAt,
} from "@family-trail/core/trail";
import { t } from "i18next";
import { inOutline } from "./drawings";
import { emblemOf } from "./emblem";
import { markup } from "./markup";
import { shortList, type Page } from "./page";
import { panelToColour, type PrintedTrail } from "./scenePanel";

/** More would make a stone too small for a crayon. */
const MOST_SCENES = 5;
const MOST_SIGHTS = 6;

/** The milestones and treats between two stones, in the order that they come. */
function sightsBetween({ data, goal }: PrintedTrail, from: number, to: number) {
  const { flags, way } = storyOf(data, goal.id);
  const milestones = flags.map(({ place, stepId }) => ({
    place,
    picture: "🚩",
    title: data.steps[stepId]?.title,
  }));
  const treats = sitesWithTreats(goal.treats).map((site) => ({
    place: placeOfSite(way, site),
    ...treatAt(goal.treats, site),
  }));
  return [...milestones, ...treats]
    .filter(({ place }) => from <= place && place <= to)
    .sort((a, b) => a.place - b.place)
    .map(
      ({ place, picture, title }) =>
        markup`<i>${place}</i><b>${picture}</b><p dir="auto">${title}</p>`,
    );
}

export function colouringPage(data: FamilyData, child: Member, goal: Goal): Page {
  const context = lookOf(child);
  const trail = { data, child, goal };
  const { way, ticks } = storyOf(data, goal.id);
  // A trail that fits is printed whole, and a longer one from where the child is.
  const first = sceneCount(way) <= MOST_SCENES ? 0 : sceneHolding(way, ticks.length + 1).index;
  const count = Math.min(MOST_SCENES, sceneCount(way) - first);
  const [from, to] = [sceneAt(way, first).before + 1, endOf(sceneAt(way, first + count - 1))];

  const columns = count <= 2 ? count : Math.ceil((count + 1) / 2);
  const [upper, lower] = count <= 2 ? [78, 32] : [55, 55];
  const panels = Array.from({ length: count }, (_, at) =>
    panelToColour(trail, first + at, 98 / columns / upper),
  );
  const keyColumns = columns * 2 - count;
  const isKeyNarrow = count > 2 && keyColumns === 1;
  return {
    title: goal.title,
    subtitle: t("album.print.trail.subtitle", { name: child.displayName, from, to, context }),
    body: markup`${panels}<aside>
      ${emblemOf(data, child, "walking", (figure) => inOutline(figure, 0.7))}
      ${shortList(sightsBetween(trail, from, to), MOST_SIGHTS)}
    </aside>`,
    footer: t("album.print.trail.footer", { context }),
    style: markup`
  main { display: grid; grid-template: ${upper}fr ${lower}fr / repeat(${columns}, 1fr); gap: 1cqw; }
  main > svg { width: 100%; height: 100%; }
  aside { display: flex; flex-direction: ${isKeyNarrow ? "column" : "row"};
    grid-column: span ${keyColumns}; align-items: center; justify-content: center; gap: 1.5cqw; padding: 1cqw; }
  aside svg { flex: 0 1 36cqw; max-width: 100%; max-height: 100%; }
  ul { display: grid; gap: 0.8cqw; flex: none; max-width: ${isKeyNarrow ? 100 : 58}%; }
  li i { flex: none; min-width: 4cqw; padding: 0.5cqw; border: 0.25cqw solid; border-radius: 50%;
    font-style: normal; text-align: center; }`,
  };
}
