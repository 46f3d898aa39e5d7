import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const subscribe = (listener) => {
    const subscription = AppState.addEventListener("change", listener);
    return () => subscription.remove();
};

// iOS reports "inactive" under a system prompt or share sheet, with the app still shown.
const getIsForeground = () => AppState.currentState !== "background";

const useIsForeground = () => useSyncExternalStore(subscribe, getIsForeground);

export default useIsForeground;
