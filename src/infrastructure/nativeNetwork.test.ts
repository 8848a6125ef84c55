import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { setImmediate as flushPromises } from "node:timers/promises";
import { AppState } from "react-native";
import { nativeNetwork } from "./nativeNetwork";

jest.mock("expo-network");

function collectOnlineStates(initialState) {
  getNetworkStateAsync.mockResolvedValue(initialState);
  const onlineStates = [];
  nativeNetwork.subscribe((isOnline) => onlineStates.push(isOnline));
  return onlineStates;
}

test("reports a network without internet access as online", async () => {
  const onlineStates = collectOnlineStates({ isConnected: true, isInternetReachable: false });
  await flushPromises();

  expect(onlineStates).toEqual([true]);
});

test("discards the initial state when an event precedes it", async () => {
  const onlineStates = collectOnlineStates({ isConnected: true });

  addNetworkStateListener.mock.lastCall[0]({ isConnected: false });
  await flushPromises();

  expect(onlineStates).toEqual([false]);
});

test("reads the state again on return to the foreground", async () => {
  const onlineStates = collectOnlineStates({ isConnected: false });
  await flushPromises();
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });

  AppState.addEventListener.mock.lastCall[1]("active");
  await flushPromises();

  expect(onlineStates).toEqual([false, true]);
});
