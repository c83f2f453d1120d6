/** A finished trail as something to keep: the arrival, its stones, what they were for and what they left. */
import { groupBy, type FamilyData, type Goal, type Member } from "@family-trail/core";
import { keepsakesOfGoal, type FoundKeepsake } from "@family-trail/core/album";
import {
  countryOf,
  lookOf,
  sceneHolding,
  SCENERIES,
  STONES_PER_LANDMARK,
  storyOf,
  walkersOf,
} from "@family-trail/core/trail";
import { t } from "i18next";
import { KEEPSAKE_SIDE, paintKeepsake } from "@/components/keepsakes/art/keepsake";
import { formatDay } from "@/src/i18n/dates";
import { formatList } from "@/src/i18n/lists";
import { inColour, picture } from "./drawings";
import { markup } from "./markup";
import { shortList, type Page } from "./page";
import { panelToKeep } from "./scenePanel";

/** What the page has room for. Stones are strung like beads if the picture cannot show them all. */
const MOST = { stones: 60, steps: 8, keepsakes: 7 };

const keepsakeFigure = (keepsake: FoundKeepsake) => markup`<figure>
  ${picture(KEEPSAKE_SIDE, KEEPSAKE_SIDE, inColour(paintKeepsake(keepsake)))}
  ${t(`album.names.${keepsake.kind}`)}<small>${formatDay(keepsake.day, "dayMonth")}</small>
</figure>`;

const STYLE = markup`
  header { justify-content: center; text-align: center; }
  main { display: flex; flex-direction: column; justify-content: space-evenly; gap: 1.6cqw; }
  main > :not(svg) { flex: none; }
  section { display: flex; flex-wrap: wrap; justify-content: center; gap: 0.5cqw; }
  section b { width: 4.4cqw; height: 4.2cqw; border: 0.22cqw solid; border-radius: 50%; overflow: hidden;
    font-size: 2.3cqw; line-height: 3.8cqw; text-align: center; }
  ul { display: flex; flex-wrap: wrap; justify-content: center; gap: 0.6cqw 4cqw; }
  li { max-width: 47cqw; }
  li span { flex: none; }
  figure { width: 13.6cqw; font-size: 1.8cqw; text-align: center; }
  figure svg { width: 10.5cqw; margin: auto; }
  small { display: block; }
  footer { font-size: 2.2cqw; }`;

export function finishedPage(data: FamilyData, child: Member, goal: Goal): Page {
  const { way, ticks, arrival } = storyOf(data, goal.id);
  const steps = ticks.slice(0, way.destination).flatMap((tick) => data.steps[tick.stepId] ?? []);
  const tallies = [...groupBy(steps, (step) => step)].map(
    ([{ picture, title }, { length: count }]) =>
      markup`<b>${picture}</b><p dir="auto">${title}</p><span>${t("album.print.keep.times", { count })}</span>`,
  );
  const keepsakes = keepsakesOfGoal(data, goal).filter(({ place }) => place <= way.destination);
  const beads = steps.length > STONES_PER_LANDMARK && steps.length <= MOST.stones ? steps : [];
  const shape = beads.length > 0 ? 1.5 : 1.25;
  const context = lookOf(child);
  const names = formatList(walkersOf(data, goal.id).map((member) => member.displayName));
  return {
    title: goal.title,
    subtitle: t("album.print.keep.subtitle", {
      context,
      name: child.displayName,
      landmark: t(`trail.landmarks.${SCENERIES[countryOf(goal).scenery].destination}`),
      day: arrival && formatDay(arrival.day, "full"),
    }),
    body: markup`${panelToKeep({ data, child, goal }, sceneHolding(way, way.destination).index, shape)}
      ${beads.length > 0 && markup`<section>${beads.map((step) => markup`<b>${step.picture}</b>`)}</section>`}
      ${shortList(tallies, MOST.steps)}
      <section>${keepsakes.slice(-MOST.keepsakes).map(keepsakeFigure)}</section>`,
    footer:
      steps.length > 0 ? t("album.print.keep.footer", { count: steps.length, names, context }) : "",
    style: STYLE,
  };
}
