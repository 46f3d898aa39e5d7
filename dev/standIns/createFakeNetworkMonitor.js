/** Follows the browser's online state. `setIsOnline` overrides it until its next change. */
export const createFakeNetworkMonitor = (options = {}) => {
    const listeners = new Set();
    let isOnline = options.isOnline ?? globalThis.navigator?.onLine ?? true;

    const setIsOnline = (value) => {
        if (value === isOnline) return;
        isOnline = value;
        listeners.forEach((listener) => listener(isOnline));
    };

    const subscribe = (listener) => {
        listeners.add(listener);
        listener(isOnline);
        return () => {
            listeners.delete(listener);
        };
    };

    globalThis.addEventListener?.("online", () => setIsOnline(true));
    globalThis.addEventListener?.("offline", () => setIsOnline(false));

    return { subscribe, setIsOnline, getIsOnline: () => isOnline };
};
