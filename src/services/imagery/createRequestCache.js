import { CanceledError } from "axios";

const waitUnlessAborted = (promise, signal) =>
    new Promise((resolve, reject) => {
        const handleAbort = () => reject(new CanceledError());
        signal?.addEventListener("abort", handleAbort);
        promise
            .then(resolve, reject)
            .finally(() => signal?.removeEventListener("abort", handleAbort));
    });

/**
 * Shares the result of `fetchValue(key)` between callers, for the `maxEntryCount` newest
 * keys. A failure is not kept. A caller's `signal` ends its own wait but not the request,
 * which other callers may be waiting for.
 */
export const createRequestCache = ({ fetchValue, maxEntryCount }) => {
    const promises = new Map();

    const startRequest = (key) => {
        const promise = fetchValue(key);
        promise.catch(() => {
            if (promises.get(key) === promise) promises.delete(key);
        });
        promises.set(key, promise);
        if (promises.size > maxEntryCount) promises.delete(promises.keys().next().value);
        return promise;
    };

    const getValue = async (key, signal) => {
        if (signal?.aborted) throw new CanceledError();
        return waitUnlessAborted(promises.get(key) ?? startRequest(key), signal);
    };

    return { getValue, clearValues: () => promises.clear() };
};
