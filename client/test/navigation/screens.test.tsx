import { goalsOf, stepsOf } from "@family-trail/core";
import { demoFamily } from "@family-trail/core/sample";
import { allTemplates } from "@family-trail/core/templates";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import { MOUNTED_ROUTES, type Visitor } from "@/src/navigation/mountedRoutes";
import { navigationRef } from "@/src/navigation/navigationRef";
import { screens } from "@/src/navigation/screens";
import { accountOpened, accountSealed } from "@/src/store/accountSlice";
import { prefsChanged } from "@/src/store/prefsSlice";
import { http } from "@/src/services/http/clients";
import { createPreloadedStore } from "../support/preloadedStore";
import { renderApp, setToday } from "../support/render";

const TODAY = "2027-03-03";
const { data, cast } = demoFamily({ today: TODAY });
const goalId = goalsOf(data)[0].id;

const PARAMS = {
  Tabs: [{ screen: "Today" }, { screen: "Goals" }, { screen: "Schedule" }],
  GoalDetail: [{ goalId }],
  Keepsakes: [{ memberId: cast.kid }],
  Album: [{ memberId: cast.kid }, { memberId: cast.teen }],
  GoalEditor: [undefined, { goalId }],
  StepEditor: [{ goalId }, { stepId: stepsOf(data, goalId)[0].id }],
  TemplatePreview: [{ templateId: allTemplates()[0].id }],
  MemberEditor: [undefined, { memberId: cast.teen }],
};

function phoneOf(visitor: Visitor) {
  const memberId = visitor === "teen" ? cast.teen : cast.organizer;
  const childViewMemberId = visitor === "childView" ? cast.kid : null;
  const store = createPreloadedStore({
    data,
    memberId,
    prefs: { tourDone: true, childViewMemberId },
  });
  if (visitor === "signedOut") store.dispatch(accountSealed());
  if (visitor === "noFamily")
    store.dispatch(accountOpened({ accountId: "new", familyId: null, memberId: null }));
  return { store };
}

const settle = () => act(async () => {});
const stack = () => navigationRef.getRootState().routes.map(({ name }) => name);

let complaints: jest.SpyInstance;
beforeEach(() => {
  setToday(TODAY);
  // A server that has not answered yet.
  http.defaults.adapter = () => new Promise(() => {});
  complaints = jest.spyOn(console, "error").mockImplementation(() => {});
});
afterEach(() => complaints.mockRestore());

it("mounts every screen for someone", () => {
  const tabs = PARAMS.Tabs.map((params) => params.screen);
  const mounted = Object.values(MOUNTED_ROUTES)
    .flat()
    .flatMap((name) => (name === "Tabs" ? tabs : name));
  expect(new Set(mounted)).toEqual(new Set(Object.keys(screens)));
});

describe.each(Object.keys(MOUNTED_ROUTES) as Visitor[])("for the visitor %s", (visitor) => {
  const cases = MOUNTED_ROUTES[visitor].flatMap((name) =>
    (PARAMS[name] ?? [undefined]).map((params) => [name, params]),
  );

  it.each(cases)(
    "%s %j has a heading, labelled controls and all its words",
    async (name, params) => {
      renderApp(phoneOf(visitor), { name, params });
      await settle();
      expect(stack()).toEqual([name]);
      expect(screen.getAllByRole("heading").length).toBeGreaterThan(0);
      const unlabelled = screen
        .queryAllByRole(/button|checkbox|radio|switch|tab$/)
        .filter(({ props }) => !props.accessibilityLabel && !props["aria-label"]);
      expect(unlabelled).toHaveLength(0);
      // i18next shows the key in place of a missing phrase, and leaves a missing value in braces.
      expect(
        screen.queryAllByText(/^[a-z]+(\.\w+)+$|{{/).map(({ props }) => props.children),
      ).toEqual([]);
      expect(complaints.mock.calls).toEqual([]);
    },
  );
});

it("opens a sheet without turning a sideways phone upright", async () => {
  renderApp(phoneOf("adult"));
  await settle();
  fireEvent.press(screen.getByRole("button", { name: "Menu" }));
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain("landscape");
});

describe("the stack", () => {
  it("holds nothing of the adult's in child view, and refuses to open it", async () => {
    const app = renderApp(
      phoneOf("adult"),
      { name: "UnsentChanges" },
      { name: "GoalDetail", params: { goalId } },
    );
    act(() => void app.store.dispatch(prefsChanged({ childViewMemberId: cast.kid })));
    for (const name of ["Tabs", "Settings", "GoalEditor", "Family"] as const) {
      act(() => navigationRef.navigate(name));
    }
    await settle();
    expect(stack()).toEqual(["ChildHome"]);
    expect(navigationRef.canGoBack()).toBe(false);
  });

  it("returns to Welcome on a sign-out, even from an editor with unsaved edits", async () => {
    const app = renderApp(phoneOf("adult"), { name: "UnsentChanges" }, { name: "GoalEditor" });
    fireEvent.changeText(screen.getByLabelText("Goal title"), "Ride a bike");
    act(() => void app.store.dispatch(accountSealed()));
    await settle();
    expect(stack()).toEqual(["Welcome"]);
  });

  it("asks before the system's back button drops a half-typed family", async () => {
    renderApp(phoneOf("noFamily"), { name: "CodeEntry" }, { name: "FamilySetup" });
    fireEvent.changeText(screen.getByLabelText("Family name"), "Rivers");
    act(() => navigationRef.goBack());
    await settle();
    expect(stack()).toEqual(["CodeEntry", "FamilySetup"]);
    fireEvent.press(screen.getByRole("button", { name: /^Discard/ }));
    await settle();
    expect(stack()).toEqual(["CodeEntry"]);
  });

  it.each([
    ["adult", 1],
    ["teen", 0],
  ] as const)("offers the %s %i way to Family in the menu", async (visitor, count) => {
    renderApp(phoneOf(visitor));
    await settle();
    fireEvent.press(screen.getByRole("button", { name: "Menu" }));
    expect(screen.getByRole("button", { name: /^Settings/ })).toBeTruthy();
    expect(screen.queryAllByRole("button", { name: /^Family,/ })).toHaveLength(count);
  });
});
