import env from "../../env.js";

const findNearestIndex = (times, targetTime) => {
    const offsets = times.map((time) => Math.abs(time - targetTime));
    const smallestOffset = Math.min(...offsets);
    return smallestOffset <= env.RADAR_MAX_OFFSET_MS
        ? offsets.indexOf(smallestOffset)
        : -1;
};

/**
 * Returns one radar frame or null for each of `frames`: the nearest scan within 5 min.
 * The last frame gets the newest scan, unless that is over 5 min older than the frame.
 */
export const matchRadarFrames = (frames, radarFrames) => {
    const radarTimes = radarFrames.map((frame) => Date.parse(frame.scanTime));

    return frames.map((frame, index) => {
        const time = Date.parse(frame.scanTime);
        if (index === frames.length - 1 && radarTimes.at(-1) >= time) {
            return radarFrames.at(-1);
        }
        return radarFrames[findNearestIndex(radarTimes, time)] ?? null;
    });
};

/** The device time in ms after which the server may answer with an empty image. */
export const getRadarScanExpiry = (radarLoop, scanTime) => {
    const { frames, lastSuccessfulPoll } = radarLoop;
    if (!lastSuccessfulPoll) return 0;
    const ageAtPollMs = Date.parse(frames.at(-1).scanTime) - Date.parse(scanTime);
    return Date.parse(lastSuccessfulPoll) + env.RADAR_RETENTION_MS - ageAtPollMs;
};
