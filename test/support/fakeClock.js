import { act } from "@testing-library/react-native";

const DEFAULT_START_TIME = Date.parse("2026-10-07T18:00:10Z");
const STEP_DURATION_MS = 5000;

/** Gives each test fake timers from `now`, and hides the warnings of its failures. */
export const installFakeClock = (now = DEFAULT_START_TIME) => {
    beforeEach(() => {
        jest.useFakeTimers({ now });
        jest.spyOn(console, "warn").mockImplementation(() => {});
    });
    afterEach(() => {
        jest.useRealTimers();
        jest.restoreAllMocks();
    });
};

/** Advances in steps, because React runs effects only at the end of each `act`. */
export const advanceTime = async (durationMs, maxStepMs = STEP_DURATION_MS) => {
    await act(() => jest.advanceTimersByTimeAsync(0));
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += maxStepMs) {
        const stepMs = Math.min(maxStepMs, durationMs - elapsedMs);
        await act(() => jest.advanceTimersByTimeAsync(stepMs));
    }
};
