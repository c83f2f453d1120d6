import { GOAL, KID, TestFamily } from "@family-trail/core/testing";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { printAsync } from "expo-print";
import { markup } from "@/components/print/markup";
import { PrintTrailRow } from "@/components/print/PrintTrailRow";
import { renderPart, setToday } from "../support/render";

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));
jest.mock("expo-asset", () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: "file:///font.ttf" }) }) },
}));
jest.mock("expo-file-system", () => ({
  File: class {
    base64 = async () => "Rk9OVA==";
  },
}));

const FAILED = "The page could not be opened for printing. Please try again.";
const row = () => screen.queryByRole("button", { name: /^Print for the fridge/ });
const settle = () => act(async () => {});

function show(prefs = {}) {
  const family = new TestFamily();
  setToday(family.today);
  family.do({ type: "goal.edit", goalId: GOAL, fields: { title: "<b>Fish</b> & chips" } });
  family.tick(family.addStep("Swim", {}, { picture: "<u>" }));
  renderPart(<PrintTrailRow goalId={GOAL} />, { data: family.data, prefs });
}

beforeEach(() => jest.mocked(printAsync).mockReset().mockResolvedValue());

it("hands the phone one page with its typeface inside, even on a double tap", async () => {
  show();
  fireEvent.press(row());
  fireEvent.press(row());
  await settle();
  expect(printAsync).toHaveBeenCalledTimes(1);
  const [{ html, margins }] = jest.mocked(printAsync).mock.calls[0];
  expect(html).toContain("url(data:font/ttf;base64,Rk9OVA==)");
  expect(html).toContain("&#60;b&#62;Fish&#60;/b&#62; &#38; chips</h1>");
  expect(html).toContain("&#60;u&#62;</text>");
  expect(html).not.toMatch(/NaN|undefined|https?:/);
  expect(margins).toEqual({ top: 34, right: 34, bottom: 34, left: 34 });
});

it.each([
  ["ERR_PRINT_INCOMPLETE", 0],
  ["ERR_PDF_NOT_RENDERED", 1],
])("after %s shows %i complaints, and can print again", async (code, complaints) => {
  jest.mocked(printAsync).mockRejectedValue({ code });
  show();
  fireEvent.press(row());
  await settle();
  expect(screen.queryAllByText(FAILED)).toHaveLength(complaints);
  expect(row()).toBeEnabled();
});

it("offers no way into the system's dialog from child view", () => {
  show({ childViewMemberId: KID });
  expect(row()).toBeNull();
});

it("escapes strings at any depth, and markup only once", () => {
  const items = [`"a'`, markup`<i>${"<&>"}</i>`, 0, false, null];
  expect(markup`<p>${items}</p>`.source).toBe("<p>&#34;a&#39;<i>&#60;&#38;&#62;</i>0</p>");
});
