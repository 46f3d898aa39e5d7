import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";

// isInternetReachable is not used: Android reports false on networks that only block its
// connectivity check. An unknown state counts as online, so that requests are tried.
const getIsOnline = (networkState) => networkState.isConnected !== false;

/** Calls `listener(isOnline)` with the current value, then on each change. */
const subscribe = (listener) => {
    let reportedValue = null;
    let eventCount = 0;
    let isSubscribed = true;

    const reportState = (networkState) => {
        const isOnline = getIsOnline(networkState);
        if (!isSubscribed || isOnline === reportedValue) return;
        reportedValue = isOnline;
        listener(isOnline);
    };

    const readState = async () => {
        const previousEventCount = eventCount;
        const networkState = await getNetworkStateAsync().catch(() => ({}));
        // An event that arrived in the meantime is more recent.
        if (eventCount === previousEventCount) reportState(networkState);
    };

    const networkSubscription = addNetworkStateListener((networkState) => {
        eventCount += 1;
        reportState(networkState);
    });
    // Android reports no connection while it blocks a background app's network access,
    // and expo-network sends no event when the block ends.
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
        if (appState === "active") readState();
    });
    readState();

    return () => {
        isSubscribed = false;
        networkSubscription.remove();
        appStateSubscription.remove();
    };
};

export const createNetworkMonitor = () => ({ subscribe });
