import "react-native-gesture-handler/jestSetup";
import "@/src/i18n";
import { addLaterWords } from "@/src/i18n/laterWords";

addLaterWords();

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  css: { keyframes: (frames) => frames },
  cubicBezier: () => "ease",
  useReducedMotion: jest.fn(() => false),
}));
// Dragging needs real animations and layout, so the browser tests cover it.
jest.mock("react-native-sortables", () => ({
  Grid: ({ data, renderItem }) =>
    data.map((item, index) =>
      require("react").cloneElement(renderItem({ item, index }), { key: item.id }),
    ),
  Handle: ({ children }) => children,
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  isLoaded: () => true,
  loadAsync: async () => {},
}));
jest.mock("expo-localization", () => ({
  getCalendars: jest.fn(() => [{ uses24hourClock: true, timeZone: "UTC" }]),
  getLocales: () => [{ languageTag: "en-GB" }],
}));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomValues: (bytes) => require("node:crypto").getRandomValues(bytes),
}));
// A phone that allows notices and holds none. Tests of scheduling bring a fuller one of their own.
jest.mock("expo-notifications", () => {
  const granted = async () => ({ status: "granted", granted: true, canAskAgain: true });
  return {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
    cancelAllScheduledNotificationsAsync: jest.fn(async () => {}),
    cancelScheduledNotificationAsync: jest.fn(async () => {}),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(async () => {}),
    getAllScheduledNotificationsAsync: jest.fn(async () => []),
    getLastNotificationResponse: jest.fn(() => null),
    getPermissionsAsync: jest.fn(granted),
    requestPermissionsAsync: jest.fn(granted),
    scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
    setNotificationChannelAsync: jest.fn(async () => null),
    setNotificationHandler: jest.fn(),
  };
});
jest.mock("expo-background-fetch", () => ({
  BackgroundFetchResult: { NewData: 2, Failed: 3 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock("expo-intent-launcher", () => ({ ActivityAction: {}, startActivityAsync: jest.fn() }));
// On Android the pickers ask for their native modules as soon as they are imported.
for (const picker of ["DatePicker", "TimePicker", "MaterialDatePicker", "MaterialTimePicker"]) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${picker}`, () => ({}));
}
