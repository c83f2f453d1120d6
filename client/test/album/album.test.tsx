import { shiftDay } from "@family-trail/core";
import { COMPANIONS } from "@family-trail/core/album";
import { idOf, KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { commitDrafts } from "@/src/store/commitDrafts";
import { renderApp, setToday } from "../support/render";

const TODAY = "2027-03-03";
beforeEach(() => setToday(TODAY));

function swimmer(stones: number) {
  const family = new TestFamily(shiftDay(TODAY, -stones));
  const stepId = family.addStep("Swim", { targetCount: 365 });
  for (; family.today < TODAY; family.today = shiftDay(family.today, 1)) family.tick(stepId);
  return family.do({ type: "member.style", memberId: KID, fields: { companion: "fox" } });
}

const open = ({ data }: TestFamily, { as = ORGANIZER, of = KID, name = "Album" } = {}) =>
  renderApp({ data, memberId: as, prefs: { tourDone: true } }, { name, params: { memberId: of } });
const press = (name: string | RegExp, role = "button") =>
  fireEvent.press(screen.getByRole(role, { name }));

it("shows each keepsake with its day, and how far the next one is", () => {
  open(swimmer(16));
  expect(
    screen.getByRole("button", { name: "Next keepsake: 4 stones more on Learn to swim" }),
  ).toBeTruthy();
  press(/, found on 24 February 2027$/);
  expect(screen.getByText("On the trail of “Learn to swim”.")).toBeTruthy();
});

it("lets the companion sleep on a rest day", () => {
  const fields = { memberId: KID, from: TODAY, to: TODAY, cancelled: false };
  open(swimmer(3).do({ type: "rest.set", restId: idOf("rest"), fields }));
  expect(screen.getByRole("img", { name: "Fox is resting today" })).toBeTruthy();
});

it("lets a parent choose a companion in the member's editor", () => {
  const app = open(swimmer(0), { name: "MemberEditor" });
  press("Companion and look, Fox");
  press("Owl", "radio");
  expect(app.family().members[KID].companion).toBe("owl");
});

it("starts a teen on the map, from which they can switch to the storybook", () => {
  const app = open(swimmer(0), { as: TEEN, of: TEEN });
  press("Change companion and look");
  expect(screen.getByRole("switch")).toBeChecked();
  press(/map/i, "switch");
  expect(app.family().members[TEEN].look).toBe("storybook");
  expect(screen.getAllByRole("radio")).toHaveLength(COMPANIONS.length);
});

it("shows a teen a sibling's album, but offers no change of her companion", () => {
  open(swimmer(0), { as: TEEN });
  expect(screen.getByRole("button", { name: "Say hello to Fox" })).toBeTruthy();
  expect(screen.queryByRole("button", { name: "Change companion and look" })).toBeNull();
});

it("says so when the child is removed while the album is open", () => {
  const app = open(swimmer(16));
  act(() => void app.store.dispatch(commitDrafts([{ type: "member.remove", memberId: KID }])));
  expect(screen.getByText("This album is no longer here")).toBeTruthy();
});
