import { exportJsonOf, NO_ACCOUNT_RECORDS } from "@family-trail/core/export";
import { GUARDIAN, TestFamily } from "@family-trail/core/testing";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import * as FileSystem from "expo-file-system";
import { accountApi } from "@/src/services/auth/accountApi";
import { ServerError } from "@/src/services/http";
import { accountOpened } from "@/src/store/accountSlice";
import { prefsChanged } from "@/src/store/prefsSlice";
import { createPreloadedStore } from "../support/preloadedStore";
import { renderApp, setToday } from "../support/render";

jest.mock("@/src/services/auth/accountApi");
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => {
  const files = new Map();
  function File(uri) {
    return { text: async () => files.get(uri), delete: () => files.delete(uri) };
  }
  return { files, File };
});

const EXPORT = [
  ...exportJsonOf(new TestFamily().data, NO_ACCOUNT_RECORDS, Date.UTC(2027, 1, 3, 12)),
].join("");

const press = (name, role = "button") =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

function choose(text, size = text.length) {
  FileSystem.files.set("cache/picked", text);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: "cache/picked", size }] });
  return press(/^Choose/);
}

function open(consentPending) {
  setToday("2027-03-01");
  const store = createPreloadedStore({ data: new TestFamily().data });
  store.dispatch(accountOpened({ accountId: "new", familyId: null, memberId: null }));
  store.dispatch(prefsChanged({ consentPending }));
  renderApp({ store }, { name: "FamilyImport" });
}

test("no file can be chosen before consent", () => {
  open(false);
  expect(screen.getByRole("button", { name: "Give consent" })).toBeVisible();
  expect(screen.queryByRole("button", { name: /^Choose/ })).toBeNull();
});

test("a bad file is named as such, and a good one is sent once the parent says who they are", async () => {
  open(true);
  for (const [words, ...file] of [
    [/not a Family Trail export/, "%PDF-1.7"],
    [/not a Family Trail export/, '{"goals":[]}'],
    [/damaged or cut short/, EXPORT.slice(0, 400)],
    [/newer version/, EXPORT.replace('"version":2', '"version":3')],
    [/over 100 MB/, EXPORT, 2e8],
  ]) {
    await choose(...file);
    expect(screen.getByText(words)).toBeVisible();
  }

  await choose(`\ufeff${EXPORT}`);
  expect(FileSystem.files.size).toBe(0);
  expect(screen.getByText("4 members · 1 goal · 0 ticks")).toBeVisible();
  expect(screen.getAllByRole("radio")).toHaveLength(2);
  expect(screen.getByRole("button", { name: "Bring the family back" })).toBeDisabled();

  accountApi.importFamily.mockRejectedValue(new ServerError(null, "unreachable", ""));
  await press("Alex", "radio");
  await press("Bring the family back");
  expect(accountApi.importFamily.mock.calls).toEqual([[`\ufeff${EXPORT}`, GUARDIAN]]);
  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Alex" })).toBeChecked();
});
