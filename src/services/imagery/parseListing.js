import { LAYERS } from "../../utils/layers.js";
import { getEpochMinute } from "./abiTime.js";
import { SECTOR_CODES, parseFileName } from "./starPaths.js";

const ANCHOR_START = '<a href="';
const LISTING_END = "</pre>";
// nginx truncates the anchor's text, so the name comes from `href`.
const ENTRY_PATTERN = /^<a href="([^"]+)">[^<]*<\/a> +\S+ \d\d:\d\d +([1-9]\d*)\s*$/;

const parseEntry = (text) => {
    const match = ENTRY_PATTERN.exec(text);
    const fields = match && parseFileName(match[1]);
    return fields && { ...fields, fileName: match[1], byteCount: Number(match[2]) };
};

function* iterateEntriesFromEnd(html) {
    let endIndex = html.lastIndexOf(LISTING_END);
    // The newest scans are at the end, so a truncated listing would look like an old one.
    if (endIndex === -1) throw new Error(`The listing does not end with ${LISTING_END}`);
    while (endIndex > 0) {
        const startIndex = html.lastIndexOf(ANCHOR_START, endIndex - 1);
        if (startIndex === -1) return;
        const entry = parseEntry(html.slice(startIndex, endIndex));
        if (entry) yield entry;
        endIndex = startIndex;
    }
}

const getScanName = (fileName) => fileName.slice(0, fileName.lastIndexOf("-"));

const addEntry = (
    scans,
    { timeMs, nominalCenter, fileName, width, height, byteCount }
) => {
    const name = getScanName(fileName);
    if (!scans.has(timeMs)) scans.set(timeMs, { name, timeMs, nominalCenter, files: [] });
    const scan = scans.get(timeMs);
    // A file of the same time from another satellite or position shows different pixels.
    if (scan.name === name) scan.files.push({ fileName, width, height, byteCount });
};

/**
 * Returns the newest `scanCount` scans of an nginx index page, oldest first, as
 * { timeMs, nominalCenter, files }, with `files` in ascending width. It reads the page
 * from its end and stops there, so the cost does not depend on the page's length.
 */
export const parseListing = ({ html, layer, scanCount = Infinity }) => {
    const { sector, fullWidth } = LAYERS[layer];
    const scans = new Map();
    let previousMinute = null;

    for (const entry of iterateEntriesFromEnd(html)) {
        if (entry.sectorCode !== SECTOR_CODES[sector] || entry.width > fullWidth)
            continue;
        // Names with and without seconds sort in time order only down to the minute.
        const minute = getEpochMinute(entry.timeMs);
        if (scans.size >= scanCount && minute !== previousMinute) break;
        previousMinute = minute;
        addEntry(scans, entry);
    }
    if (scans.size === 0) throw new Error(`The listing has no frame of layer ${layer}`);

    return [...scans.values()]
        .sort((a, b) => a.timeMs - b.timeMs)
        .slice(-scanCount)
        .map(({ timeMs, nominalCenter, files }) => ({
            timeMs,
            nominalCenter,
            files: files.sort((a, b) => a.width - b.width)
        }));
};
