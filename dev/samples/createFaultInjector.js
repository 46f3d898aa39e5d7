import env from "../../env.js";

const rejectOnAbort = (signal) =>
    new Promise((_, reject) => {
        signal?.addEventListener("abort", () => reject(signal.reason), { once: true });
    });

const waitForDelay = async (delayMs) => {
    await new Promise((resolve) => {
        setTimeout(resolve, Math.min(delayMs, env.REQUEST_TIMEOUT_MS));
    });
    if (delayMs >= env.REQUEST_TIMEOUT_MS) {
        throw new Error(`Request timed out after ${env.REQUEST_TIMEOUT_MS} ms`);
    }
};

/** Delays, holds or fails simulated requests, each of which names a `target`. */
export const createFaultInjector = ({
    failingTargets = [],
    heldTargets = [],
    delayMs = 0
}) => {
    const failures = new Set(failingTargets);
    const holds = new Map();
    let currentDelayMs = delayMs;

    const release = (target) => {
        holds.get(target)?.resolve();
        holds.delete(target);
    };

    const hold = (target) => {
        if (!holds.has(target)) {
            const entry = {};
            entry.promise = new Promise((resolve) => {
                entry.resolve = resolve;
            });
            holds.set(target, entry);
        }
        return () => release(target);
    };

    const waitForResponse = async (target) => {
        if (currentDelayMs > 0) await waitForDelay(currentDelayMs);
        await holds.get(target)?.promise;
        if (failures.has(target)) throw new Error(`Simulated failure of "${target}"`);
    };

    heldTargets.forEach(hold);

    return {
        simulateRequest: async (target, signal) => {
            if (signal?.aborted) throw signal.reason;
            await Promise.race([waitForResponse(target), rejectOnAbort(signal)]);
        },
        controls: {
            hold,
            release,
            setFailure: (target, isFailing) => {
                if (isFailing) failures.add(target);
                else failures.delete(target);
            },
            setDelay: (nextDelayMs) => {
                currentDelayMs = nextDelayMs;
            }
        }
    };
};
