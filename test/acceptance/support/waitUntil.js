import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 100;
const DEFAULT_TIMEOUT_MS = 90000;

/**
 * Resolves with the first truthy result of `getValue`. It polls from Node, so it also
 * works while the page's clock is paused.
 */
export const waitUntil = async (getValue, options = {}) => {
    const { timeoutMs = DEFAULT_TIMEOUT_MS, description = String(getValue) } = options;
    const deadline = Date.now() + timeoutMs;
    while (Date.now() < deadline) {
        const value = await getValue();
        if (value) return value;
        await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
};
