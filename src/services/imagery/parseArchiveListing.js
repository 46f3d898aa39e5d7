import { parseAbiTime } from "./abiTime.js";
import { parseXml } from "./parseXml.js";

// The start time ends in tenths of a second, which frame names do not have.
const KEY_SUFFIX_PATTERN = /^(\d{13})\d_e\d{14}_c\d{14}\.nc$/;

const parseKey = (key, prefix) => {
    if (typeof key !== "string" || !key.startsWith(prefix)) return null;
    const match = KEY_SUFFIX_PATTERN.exec(key.slice(prefix.length));
    const timeMs = match && parseAbiTime(match[1]);
    return timeMs && { key, timeMs };
};

/** Returns the scans under `prefix` in an S3 listing as { key, timeMs }, oldest first. */
export const parseArchiveListing = ({ xml, prefix }) =>
    (parseXml(xml, "ListBucketResult").Contents ?? [])
        .map((object) => parseKey(object.Key, prefix))
        .filter(Boolean)
        .sort((a, b) => a.timeMs - b.timeMs);
