import { DAY_MS, MINUTE_MS } from "../../utils/durations.js";

const ABI_TIME_PATTERN = /^(2\d{3})(\d{3})([01]\d|2[0-3])([0-5]\d)([0-5]\d)?$/;

/** Converts UTC `YYYYDDDHHMM` or `YYYYDDDHHMMSS` to milliseconds, or null if invalid. */
export const parseAbiTime = (text) => {
    const match = ABI_TIME_PATTERN.exec(text);
    if (!match) return null;
    const [year, dayOfYear, hour, minute, second] = match
        .slice(1)
        .map((field = "0") => Number(field));
    const timeMs = Date.UTC(year, 0, dayOfYear, hour, minute, second);
    return new Date(timeMs).getUTCFullYear() === year ? timeMs : null;
};

/** Returns the zero-padded UTC fields of a time, as NOAA's names and keys spell them. */
export const getAbiTimeFields = (timeMs) => {
    const date = new Date(timeMs);
    const year = date.getUTCFullYear();
    const dayOfYear = Math.floor((timeMs - Date.UTC(year, 0, 1)) / DAY_MS) + 1;
    const [hour, minute, second] = date.toISOString().slice(11, 19).split(":");
    return {
        year: String(year),
        dayOfYear: String(dayOfYear).padStart(3, "0"),
        hour,
        minute,
        second
    };
};

export const getEpochMinute = (timeMs) => Math.floor(timeMs / MINUTE_MS);
