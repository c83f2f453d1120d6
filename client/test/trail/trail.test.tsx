import { shiftDay } from "@family-trail/core";
import { GOAL, ORGANIZER, TestFamily } from "@family-trail/core/testing";
import { frameTrail, stretchAt, stretchCount, windingCourse } from "@family-trail/core/trail";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { LANDMARKS } from "@/components/trail/art/landmarks";
import { SCENERIES, settingOf } from "@/components/trail/art/sceneries";
import { paintStretch } from "@/components/trail/art/scenes";
import { atHour } from "@/components/trail/art/drawing";
import words from "@/src/i18n/locales/en/trail.json";
import { renderApp, setToday } from "../support/render";

describe.each(Object.keys(SCENERIES))("the %s scenery", (scenery) => {
  it("changes land at every stretch of a long goal, and keeps its destination for the end", () => {
    const settings = Array.from({ length: stretchCount(900) - 1 }, (_, n) =>
      settingOf(scenery, "goal", stretchAt(900, n)),
    );
    expect(settings.filter(({ land }, n) => land === settings[n - 1]?.land)).toEqual([]);
    expect(settings.map(({ landmark }) => landmark)).not.toContain(SCENERIES[scenery].destination);
  });

  it("draws each land with valid outlines and few nodes, by day and by night", () => {
    const frame = frameTrail("goal", 60, { width: 390, height: 560 });
    for (let index = 0; index < 6; index++) {
      const course = windingCourse(frame, index);
      const layers = paintStretch(settingOf(scenery, "goal", course.stretch), "goal", course);
      const drawing = layers.flatMap((paint) => paint());
      for (const coats of [atHour(drawing, false), atHour(drawing, true)]) {
        expect(coats.length).toBeLessThan(130);
        expect(
          coats.filter(
            ({ outline, colour }) =>
              !/^M[-\d. MLQCZ]+$/.test(outline) || !/^#[\da-f]{6}$/.test(colour),
          ),
        ).toEqual([]);
      }
    }
  });
});

it("names every landmark, and gives each scenery its own destination and home", () => {
  expect(Object.keys(words.landmarks).sort()).toEqual(Object.keys(LANDMARKS).sort());
  const all = Object.values(SCENERIES);
  expect(new Set(all.map(({ destination }) => destination)).size).toBe(10);
  expect(new Set(all.map(({ lands }) => lands[0])).size).toBe(10);
});

it("lets a screen reader hear the progress, move along the trail and open a stone", async () => {
  const family = new TestFamily("2027-03-10");
  setToday(family.today);
  const kick = family.addStep("Kick", { targetCount: 29, firstDay: "2027-03-01" });
  family.addStep("float", { recurrence: "once" }, { milestone: true });
  for (let day = 1; day <= 7; day++) family.tick(kick, `2027-03-0${day}`);
  renderApp(
    { data: family.data, memberId: ORGANIZER },
    { name: "GoalDetail", params: { goalId: GOAL } },
  );
  fireEvent(await screen.findByTestId("goal-detail"), "layout", {
    nativeEvent: { layout: { width: 390, height: 720 } },
  });

  expect(await screen.findByLabelText("7 of 30, next milestone: float")).toBeTruthy();
  expect(screen.getByRole("img", { name: /^After stone 10: the / })).toBeTruthy();
  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({
    text: "Stones 11 to 20 of 30",
  });
  fireEvent.press(screen.getByRole("button", { name: /^Stone 7: Kick, Mia/ }));
  expect(screen.getByText("Stone 7 of 30")).toBeTruthy();
});

it.each([0, 10, 11, 25])(
  "shows on a goal's card the landmark named after %i stones",
  async (done) => {
    const family = new TestFamily("2027-03-28");
    setToday(family.today);
    const kick = family.addStep("Kick", { targetCount: 30, firstDay: "2027-03-01" });
    for (let days = 0; days < done; days++) family.tick(kick, shiftDay("2027-03-01", days));
    renderApp({ data: family.data, memberId: ORGANIZER });
    fireEvent.press(await screen.findByLabelText("Goals"));

    const card = within(await screen.findByTestId("goal-card"));
    const [, landmark] = card.getByTestId(/^postcard-/).props.testID.split("-");
    expect(card.getByText(new RegExp(words.landmarks[landmark]))).toBeTruthy();
  },
);
