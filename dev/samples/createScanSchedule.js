/**
 * Decides which scans a listing holds. The first listing is one interval behind the
 * clock, like NOAA's. Each later one has a newer scan, unless it would be in the future.
 */
export const createScanSchedule = (intervalMs) => {
    let newestIndex = -Infinity;

    const getScanTime = (index) => new Date(index * intervalMs).toISOString();

    const getNewestIndex = (now, minIndex) => {
        const currentIndex = Math.floor(now / intervalMs);
        return Math.min(currentIndex, Math.max(currentIndex - 1, minIndex));
    };

    return {
        /** Advances the schedule and returns `count` scan times, oldest first. */
        listScanTimes: (now, count) => {
            newestIndex = getNewestIndex(now, newestIndex + 1);
            return Array.from({ length: count }, (_, index) =>
                getScanTime(newestIndex - count + 1 + index)
            );
        },
        getNewestScanTime: (now) => getScanTime(getNewestIndex(now, newestIndex))
    };
};
