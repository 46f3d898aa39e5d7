import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

/** Moves the app to "active" or "background", through React Native's Jest mock. */
export const setAppState = (appState) =>
    act(async () => {
        AppState.currentState = appState;
        AppState.addEventListener.mock.calls.forEach(([, listener]) =>
            listener(appState)
        );
    });
