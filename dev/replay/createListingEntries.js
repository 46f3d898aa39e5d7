import { MINUTE_MS } from "../../src/utils/durations.js";
import { formatFileName } from "./formatNames.js";
import { getImageHeight, getListedWidths, getSectorFormat } from "./sectorFormats.js";

const RETENTION_MINUTES = 10 * 24 * 60;

// Byte counts differ from scan to scan, which gives gzip its real ratio.
const varyByteCount = (byteCount, index) =>
    Math.round(byteCount * (1 + 0.1 * Math.sin(index * byteCount)));

const createAliasEntries = ({ layer, timeMs }) =>
    [
        ...getListedWidths(layer).map(
            (width) => `${width}x${getImageHeight(layer, width)}.jpg`
        ),
        "latest.jpg",
        "thumbnail.jpg"
    ].map((fileName) => ({ fileName, timeMs, byteCount: 1e5 }));

const createPaddingEntries = (oldestFile) => {
    const { layer } = oldestFile;
    const { byteCounts, intervalMinutes } = getSectorFormat(layer);
    return Array.from({ length: RETENTION_MINUTES / intervalMinutes }).flatMap(
        (_, index) => {
            const timeMs = oldestFile.timeMs - (index + 1) * intervalMinutes * MINUTE_MS;
            return getListedWidths(layer).map((width) => ({
                fileName: formatFileName({
                    ...oldestFile,
                    timeMs,
                    width,
                    height: getImageHeight(layer, width)
                }),
                timeMs,
                byteCount: varyByteCount(byteCounts[width], index)
            }));
        }
    );
};

/** Returns a directory's entries. Aliases and padding are listed, but not served. */
export const createListingEntries = ({ files, isPadded }) => {
    if (files.size === 0) return [];
    const filesByTime = [...files.values()].sort((a, b) => a.timeMs - b.timeMs);
    const fileEntries = [...files].map(([fileName, { timeMs, bytes }]) => ({
        fileName,
        timeMs,
        byteCount: bytes.length
    }));
    return fileEntries.concat(
        createAliasEntries(filesByTime.at(-1)),
        isPadded ? createPaddingEntries(filesByTime[0]) : []
    );
};
