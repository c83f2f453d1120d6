import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { hide } from "expo-splash-screen";
import { defineTask } from "expo-task-manager";
import { setToday } from "./support/render";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

test("the entry file defines both background tasks without a screen, then opens on Welcome", async () => {
  setToday("2027-03-03");
  require("@/src/services/http/clients").http.defaults.adapter = () => new Promise(() => {});
  require("../index");
  expect(defineTask).toHaveBeenCalledTimes(2);

  const [App] = jest.mocked(registerRootComponent).mock.lastCall;
  render(<App />);
  expect(await screen.findByRole("button", { name: "Start a family" })).toBeVisible();
  expect(hide).toHaveBeenCalled();
});
