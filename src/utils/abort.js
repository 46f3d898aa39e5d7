// React Native's AbortSignal has no throwIfAborted method.
export const throwIfAborted = (signal) => {
    if (signal?.aborted) throw new Error("The operation was aborted by its signal");
};

export const waitForDelay = async (delayMs, signal) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    throwIfAborted(signal);
};
