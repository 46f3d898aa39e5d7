import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { setImmediate as flushPromises } from "node:timers/promises";
import { AppState } from "react-native";

import { createNetworkMonitor } from "@/services/device/createNetworkMonitor";

jest.mock("expo-network", () => ({
    addNetworkStateListener: jest.fn(),
    getNetworkStateAsync: jest.fn()
}));

const subscribe = (initialState) => {
    const values = [];
    const subscription = { remove: jest.fn() };
    addNetworkStateListener.mockReturnValue(subscription);
    AppState.addEventListener.mockReturnValue({ remove: jest.fn() });
    getNetworkStateAsync.mockImplementation(async () => {
        if (initialState instanceof Error) throw initialState;
        return initialState;
    });
    const unsubscribe = createNetworkMonitor().subscribe((value) => values.push(value));
    const [emitState] = addNetworkStateListener.mock.lastCall;
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;
    return { values, emitState, emitAppState, subscription, unsubscribe };
};

test.each([
    ["a connection", true, { isConnected: true, isInternetReachable: true }],
    ["no connection", false, { isConnected: false, isInternetReachable: false }],
    [
        "an unvalidated connection",
        true,
        { isConnected: true, isInternetReachable: false }
    ],
    ["an unreadable state", true, new Error("Network state is unavailable")]
])("reports %s as isOnline %s", async (description, expected, initialState) => {
    const { values } = subscribe(initialState);

    await flushPromises();

    expect(values).toEqual([expected]);
});

test("reports each change once", async () => {
    const { values, emitState } = subscribe({ isConnected: true });
    await flushPromises();

    [true, false, false, true].forEach((isConnected) => emitState({ isConnected }));

    expect(values).toEqual([true, false, true]);
});

test("prefers an event to an initial state that arrives after it", async () => {
    const { values, emitState } = subscribe({ isConnected: true });

    emitState({ isConnected: false });
    await flushPromises();

    expect(values).toEqual([false]);
});

test("corrects an offline event from the background when the app becomes active", async () => {
    const { values, emitState, emitAppState } = subscribe({ isConnected: true });
    await flushPromises();
    emitState({ isConnected: false });

    emitAppState("active");
    await flushPromises();

    expect(values).toEqual([true, false, true]);
});

test("reports nothing after unsubscribing", async () => {
    const { values, subscription, unsubscribe } = subscribe({ isConnected: true });

    unsubscribe();
    await flushPromises();

    expect(values).toEqual([]);
    expect(subscription.remove).toHaveBeenCalled();
});
