/** Settles as `promise` does, or rejects after `timeoutMs`. It cancels nothing. */
export const applyTimeout = (promise, timeoutMs) => {
    let timer;
    const timeout = new Promise((_, reject) => {
        timer = setTimeout(
            () => reject(new Error(`Timed out after ${timeoutMs} ms`)),
            timeoutMs
        );
    });
    return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
};
