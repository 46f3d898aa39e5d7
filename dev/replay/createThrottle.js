import { waitForDelay } from "../../src/utils/abort.js";

// Timers fire late. Without this allowance, the link would be idle after every chunk.
const TIMER_SLACK_MS = 5;

/** Models one link that all responses share. Without settings, nothing is delayed. */
export const createThrottle = (initialSettings) => {
    let settings = initialSettings;
    let idleAtMs = 0;

    const setThrottle = (nextSettings) => {
        settings = nextSettings;
        idleAtMs = 0;
    };

    const waitForLatency = async () => {
        if (settings?.latencyMs) await waitForDelay(settings.latencyMs);
    };

    const waitForTransfer = async (byteCount) => {
        if (!settings?.bitsPerSecond) return;
        const nowMs = performance.now();
        const durationMs = (byteCount * 8000) / settings.bitsPerSecond;
        idleAtMs = Math.max(idleAtMs, nowMs - TIMER_SLACK_MS) + durationMs;
        if (idleAtMs > nowMs) await waitForDelay(idleAtMs - nowMs);
    };

    return { setThrottle, waitForLatency, waitForTransfer };
};
