import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

// isInternetReachable is not used: Android reports false on networks that only block its
// connectivity check. An unknown state counts as online, so that requests are tried.
const getIsOnline = (networkState) => networkState.isConnected !== false;

/** Calls `listener(isOnline)` with the current value, then on each change. */
const subscribe = (listener) => {
    let reportedValue = null;
    let isSubscribed = true;

    const reportState = (networkState) => {
        const isOnline = getIsOnline(networkState);
        if (!isSubscribed || isOnline === reportedValue) return;
        reportedValue = isOnline;
        listener(isOnline);
    };

    const subscription = addNetworkStateListener(reportState);
    getNetworkStateAsync()
        .catch(() => ({}))
        .then((networkState) => {
            // An event that arrived in the meantime is more recent.
            if (reportedValue === null) reportState(networkState);
        });

    return () => {
        isSubscribed = false;
        subscription.remove();
    };
};

export const createNetworkMonitor = () => ({ subscribe });
