import env from "../../env.js";
import { HOUR_MS } from "./durations.js";

const RADAR_HISTORY_MS = 6 * HOUR_MS;

// A listed scan is of use only if it can be requested until the next poll.
const MAX_LISTED_RADAR_AGE_MS = env.RADAR_RETENTION_MS - env.RADAR_POLL_INTERVAL_MS;

const getTime = (frame) => Date.parse(frame.scanTime);

const sortByScanTime = (frames) =>
    [...frames].sort((first, second) => getTime(first) - getTime(second));

export const isLoaded = (frame) => frame.status === "loaded";

/**
 * Adds the listed frames that are newer than the newest held frame, or every missing one
 * when `isRebuild` is true. A held frame takes the listing's sizes, which can grow.
 */
export const mergeFrames = ({ heldFrames, listedFrames, isRebuild }) => {
    const listedByTime = new Map(listedFrames.map((frame) => [frame.scanTime, frame]));
    const heldTimes = new Set(heldFrames.map((frame) => frame.scanTime));
    const isEveryTimeAccepted = isRebuild || heldFrames.length === 0;

    const addedFrames = listedFrames.filter(
        (frame) =>
            !heldTimes.has(frame.scanTime) &&
            (isEveryTimeAccepted || getTime(frame) > getTime(heldFrames.at(-1)))
    );
    const updatedFrames = heldFrames.map((frame) => ({
        ...frame,
        sizes: listedByTime.get(frame.scanTime)?.sizes ?? frame.sizes
    }));
    return sortByScanTime([...updatedFrames, ...addedFrames]);
};

/**
 * Keeps the newest `loopLength` frames. An older saved frame stays until a newer one has
 * been saved instead, so failed downloads never shorten the loop. It goes sooner when it
 * is over two loop durations older than the newest saved frame.
 */
export const trimFrames = ({ frames, loopLength, scanIntervalMs }) => {
    const savedFrames = frames.filter((frame) => frame.isSaved).slice(-loopLength);
    const maxAgeMs = 2 * loopLength * scanIntervalMs;

    return frames.filter(
        (frame, index) =>
            index >= frames.length - loopLength ||
            (savedFrames.includes(frame) &&
                getTime(savedFrames.at(-1)) - getTime(frame) <= maxAgeMs)
    );
};

/** Keeps the downloadable scans, and saved scans that the longest loop could still show. */
export const mergeRadarFrames = ({ heldFrames, listedFrames }) => {
    const getAgeMs = (frame) => getTime(listedFrames.at(-1)) - getTime(frame);
    return mergeFrames({
        heldFrames: heldFrames.filter(
            (frame) => frame.isSaved && getAgeMs(frame) <= RADAR_HISTORY_MS
        ),
        listedFrames: listedFrames.filter(
            (frame) => getAgeMs(frame) < MAX_LISTED_RADAR_AGE_MS
        ),
        isRebuild: true
    });
};

/** The scrubber's frames: every loaded one, and as many others as fit, newest first. */
export const getTimelineFrames = (frames, loopLength) => {
    const excessCount = Math.max(0, frames.length - loopLength);
    const omittedFrames = frames
        .filter((frame) => !isLoaded(frame))
        .slice(0, excessCount);
    return frames.filter((frame) => !omittedFrames.includes(frame));
};
