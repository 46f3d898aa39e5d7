import pLimit from "p-limit";

/** Returns a queue that runs `concurrency` tasks at a time, and one task per key. */
export const createRequestQueue = (concurrency) => {
    const limit = pLimit(concurrency);
    const requests = new Map();

    const createRequest = (key, task) => {
        let start;
        const promise = new Promise((resolve) => (start = resolve))
            .then(task)
            .finally(() => requests.delete(key));
        limit(() => {
            start();
            return Promise.allSettled([promise]);
        });
        return { start, promise };
    };

    /**
     * Returns the promise of `task`, or of the unfinished task with the same `key`.
     * With `isUrgent`, that task starts without waiting for its turn.
     */
    const enqueue = ({ key, task, isUrgent }) => {
        if (!requests.has(key)) requests.set(key, createRequest(key, task));
        const { start, promise } = requests.get(key);
        if (isUrgent) start();
        return promise;
    };

    return { enqueue };
};
