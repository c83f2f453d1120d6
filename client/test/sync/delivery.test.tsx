import { TestFamily } from "@family-trail/core/testing";
import { renderHook } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { useDelivery } from "@/hooks/useDelivery";
import { accountSealed } from "@/src/store/accountSlice";
import { commitDrafts } from "@/src/store/commitDrafts";
import { connectionChanged } from "@/src/store/healthSlice";
import { serverUpdateReceived } from "@/src/store/localCopy";
import { selectQueue } from "@/src/store/selectors";
import { createPreloadedStore } from "../support/preloadedStore";

const answer = (...results) =>
  serverUpdateReceived({ patch: {}, cursor: "1", serverTime: Date.now(), results });

test.each([
  ["sent", "the server takes it", (id) => answer({ id })],
  ["refused", "the server refuses it", (id) => answer({ id, refusal: { code: "invalid" } })],
  ["waiting", "the server is out of reach", () => connectionChanged("offline")],
  ["waiting", "the app is too old", () => connectionChanged("appOutdated")],
  ["waiting", "the session ends", () => accountSealed()],
])("a change counts as %s once %s, and not before", async (expected, _when, event) => {
  const store = createPreloadedStore({ data: new TestFamily().data });
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  const delivery = renderHook(useDelivery, { wrapper }).result.current;
  store.dispatch(commitDrafts([{ type: "family.rename", name: "Ours" }]));
  const outcome = delivery();
  store.dispatch(answer());
  expect(await Promise.race([outcome, "unknown"])).toBe("unknown");
  store.dispatch(event(selectQueue(store.getState())[0].change.id));
  expect(await outcome).toBe(expected);
});
