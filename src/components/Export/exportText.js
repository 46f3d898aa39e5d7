import moment from "moment";

import { formatSourceName } from "@/utils/layers";

const formatTimeRange = (frameTimes) => {
    const start = moment(frameTimes[0]);
    const end = moment(frameTimes.at(-1));
    const startFormat = start.format("A") === end.format("A") ? "h:mm" : "h:mm A";
    return `${start.format(startFormat)} – ${end.format("h:mm A")}`;
};

export const formatLoopDescription = ({ layer, satellite, hasRadar, frameTimes }) => {
    const source = formatSourceName(layer, satellite) + (hasRadar ? " with radar" : "");
    return frameTimes.length > 0 ? `${source} · ${formatTimeRange(frameTimes)}` : source;
};

export const formatSeconds = (seconds) => String(Number(seconds.toFixed(2)));

export const formatByteCount = (byteCount) => {
    const megabytes = Math.max(byteCount / 1e6, 0.1);
    return `${Number(megabytes.toFixed(megabytes < 10 ? 1 : 0))} MB`;
};

/** byteCount is null until it is known. */
export const formatDownloadNote = ({ byteCount, isOnline }) => {
    if (byteCount === null) return "Checking the download size…";
    if (byteCount === 0) return "Full resolution, with nothing to download";
    const size = formatByteCount(byteCount);
    return isOnline
        ? `Downloads about ${size} at full resolution`
        : `You’re offline, and about ${size} still has to be downloaded`;
};
