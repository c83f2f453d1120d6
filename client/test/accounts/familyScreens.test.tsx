import { GUARDIAN, KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import UPNG from "@pdf-lib/upng";
import { act, fireEvent, screen } from "@testing-library/react-native";
import * as FileSystem from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import { Linking, Share } from "react-native";
import { accountApi } from "@/src/services/auth/accountApi";
import { handOut } from "@/src/services/export/handOut";
import { ServerError } from "@/src/services/http";
import { onWhite } from "@/src/services/photos/onWhite";
import { renderApp, setToday } from "../support/render";

jest.mock("@/src/services/auth/accountApi");
jest.mock("@/src/services/sync", () => ({
  syncNow: async () => true,
  onWipe: () => () => {},
  onPush: () => () => {},
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  PermissionStatus: { DENIED: "denied" },
  getMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => {
  const saveAsync = async () => ({ uri: "cache/small.jpg", base64: "/9j/AAAA" });
  const release = jest.fn();
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    release,
    renderAsync: async () => ({ width: 3000, height: 4001, saveAsync, release }),
  };
  return { SaveFormat: {}, ImageManipulator: { manipulate: () => context } };
});
jest.mock("expo-file-system", () => {
  const files = new Map();
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    paths = () => [...files.keys()].filter((path) => path.startsWith(this.uri));
    get exists() {
      return this.paths().length > 0;
    }
    create() {}
    arrayBuffer = async () => files.get(this.uri);
    write = (text) => files.set(this.uri, text);
    delete = () => this.paths().forEach((path) => files.delete(path));
  }
  return { files, File: Entry, Directory: Entry, Paths: { cache: { uri: "cache" } } };
});

beforeEach(() => {
  jest.clearAllMocks();
  setToday("2027-03-01");
  FileSystem.files.clear();
  accountApi.openCodes.mockResolvedValue([]);
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: "undetermined" });
});

const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));
const hasButton = (name) => screen.queryByRole("button", { name }) !== null;

async function open(
  name,
  { memberId = ORGANIZER, params = undefined, data = new TestFamily().data } = {},
) {
  const home = { name: "Insights" };
  const app = renderApp({ data, memberId }, home, { name, params });
  await act(async () => {});
  return app;
}

test.each([
  [ORGANIZER, [true, true, true]],
  [GUARDIAN, [true, true, false]],
  [TEEN, [true, false, false]],
])("Settings offers %s only what the role allows", async (memberId, offered) => {
  await open("Settings", { memberId });
  expect([/^Delete my account/, /^Export data/, /^Delete family/].map(hasButton)).toEqual(offered);
});

test("a teen reviews only their own data", async () => {
  await open("ReviewData", { memberId: TEEN });
  expect(screen.getByText("Teen · has a sign-in")).toBeVisible();
  expect(screen.queryByRole("radio")).toBeNull();
  expect(hasButton(/^Delete/)).toBe(false);
});

test("a sole adult is offered export and deleting the family in place of their account", async () => {
  const { data } = new TestFamily().do({ type: "member.remove", memberId: GUARDIAN });
  await open("Settings", { data });
  await press("Delete my account");
  expect(screen.getByText(/You are the only adult/)).toBeVisible();
  expect(screen.getByLabelText("Export data")).toBeVisible();
  expect(screen.getByLabelText("Delete family")).toBeVisible();
  expect(hasButton("Delete account")).toBe(false);
});

test("the export goes to the share sheet as a file, which is later removed", async () => {
  accountApi.exportFamily.mockResolvedValue({ version: 1 });
  await open("Settings");
  await press(/^Export data/);
  const [uri, options] = shareAsync.mock.calls[0];
  expect([uri, options.mimeType]).toEqual([
    "cache/exports/family-trail-2027-03-01.json",
    "application/json",
  ]);
  expect(JSON.parse(FileSystem.files.get(uri))).toEqual({ version: 1 });
  handOut.tidyUp();
  expect(FileSystem.files.size).toBe(0);
});

test("without the server, the export is made from the phone's copy and says so", async () => {
  accountApi.exportFamily.mockRejectedValue(new ServerError(null, "unreachable", ""));
  const family = new TestFamily();
  await open("Settings", { data: family.tick(family.addStep("Float")).data });
  await press(/^Export data/);
  expect(JSON.parse(FileSystem.files.get(shareAsync.mock.calls[0][0]))).toMatchObject({
    version: 2,
    completions: [{ memberId: KID, occurrenceDate: "2027-03-01" }],
    consentRecords: [],
  });
  expect(screen.getByText(/Made from this phone's copy/)).toBeOnTheScreen();
});

test("a code goes to the share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  const code = {
    code: "ABCD2345",
    kind: "adult",
    usedAt: null,
    targetMemberId: null,
    expiresAt: Date.now(),
  };
  await open("Family");
  accountApi.issueCode.mockResolvedValue(code);
  accountApi.openCodes.mockResolvedValue([code]);
  await press("Invite adult");
  await press("Share invitation");
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/parent or guardian.*\/join#ABCD2345.*ABCD-2345/s),
  });
});

test("a photo is cut to its middle square of 256 px, and its copies are removed", async () => {
  FileSystem.files.set("cache/picked.jpg", "").set("cache/small.jpg", "");
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: "cache/picked.jpg", mimeType: "image/jpeg" }],
  });
  const { family } = await open("MemberEditor", { params: { memberId: KID } });
  await press("Choose photo");
  await press("Save");

  const { crop, resize, release } = ImageManipulator.manipulate();
  expect(release).toHaveBeenCalledTimes(3);
  expect(crop).toHaveBeenCalledWith({ originX: 0, originY: 500, width: 3000, height: 3000 });
  expect(resize).toHaveBeenCalledWith({ width: 256, height: 256 });
  expect(family().photos[KID].jpeg).toBe("/9j/AAAA");
  expect(FileSystem.files.size).toBe(0);
});

test("what is see-through in a photo is laid on white", async () => {
  const pixels = Uint8Array.from(
    { length: 64 * 64 * 4 },
    (_, at) => [0, 0, 0, 0, 200, 0, 0, 255, 0, 0, 0, 51][at] ?? at,
  );
  FileSystem.files.set("cache/clear.png", UPNG.encode([pixels.buffer], 64, 64, 0));
  const written = jest.spyOn(FileSystem.files, "set");
  const image = {
    width: 64,
    height: 64,
    saveAsync: async () => ({ uri: "cache/clear.png" }),
    release() {},
  };
  await onWhite({ renderAsync: async () => image });
  const [flat] = UPNG.toRGBA8(UPNG.decode(written.mock.lastCall[1].buffer));
  expect([...new Uint8Array(flat, 0, 12)]).toEqual([
    255, 255, 255, 255, 200, 0, 0, 255, 204, 204, 204, 255,
  ]);
  expect(FileSystem.files.size).toBe(0);
});

test("with photos denied, the editor and Settings link to the system settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: "denied" });
  ImagePicker.launchImageLibraryAsync.mockRejectedValue(new Error("Missing permission"));
  const editor = await open("MemberEditor", { params: { memberId: KID } });
  await press("Choose photo");
  await press("Open system settings");
  editor.unmount();
  await open("Settings");
  await press("Open system settings");
  expect(openSettings).toHaveBeenCalledTimes(2);
});
