import lookUpTimeZone from "@photostructure/tz-lookup";
import moment from "moment-timezone/builds/moment-timezone-with-data-10-year-range.js";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "./durations.js";
import { wrapLongitude } from "./geometry/longitude.js";

export const isKnownTimeZone = (timeZone) => moment.tz.zone(timeZone) !== null;

/** Returns `timeZone` when the zone data has it, else the zone at the coordinates. */
export const resolveTimeZone = ({ lat, lon, timeZone }) =>
    timeZone && isKnownTimeZone(timeZone)
        ? timeZone
        : lookUpTimeZone(lat, wrapLongitude(lon));

/** Returns a moment in `timeZone`. `time` is milliseconds, a Date or an ISO string. */
export const toLocalMoment = (time, timeZone) => moment.tz(new Date(time), timeZone);

export const getLocalDate = (time, timeZone) =>
    toLocalMoment(time, timeZone).format("YYYY-MM-DD");

export const formatLocalTime = (time, timeZone) =>
    toLocalMoment(time, timeZone).format("h:mm A");

export const formatLocalHour = (time, timeZone) =>
    toLocalMoment(time, timeZone).format("h A");

/** Returns "3:07 PM", preceded by the weekday or the date when it is not today. */
export const formatPastTime = ({ time, timeZone, now }) => {
    const localTime = toLocalMoment(time, timeZone);
    if (getLocalDate(time, timeZone) === getLocalDate(now, timeZone)) {
        return localTime.format("h:mm A");
    }
    const isWithinWeek = Math.abs(now - localTime.valueOf()) < 6 * DAY_MS;
    return localTime.format(isWithinWeek ? "ddd h:mm A" : "MMM D, h:mm A");
};

/** Returns "12 min", "4 h" or "4 h 59 min", and at least "1 min". */
export const formatDuration = (durationMs) => {
    const minuteCount = Math.max(1, Math.round(durationMs / MINUTE_MS));
    const hours = Math.floor(minuteCount / 60);
    const minutes = minuteCount % 60;
    return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`]
        .filter(Boolean)
        .join(" ");
};

export const formatReadingAge = (ageMs) => {
    if (ageMs < MINUTE_MS) return "just now";
    if (ageMs < 2 * HOUR_MS) return `${formatDuration(ageMs)} ago`;
    if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
    return `${Math.floor(ageMs / DAY_MS)} days ago`;
};
