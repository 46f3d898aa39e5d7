import { getPosition, getTimes } from "suncalc";

import { resolveTimeZone, toLocalMoment } from "./localTime.js";

// The apparent altitude of the sun's center when its upper edge touches the horizon.
const HORIZON_ALTITUDE_DEGREES = -0.35;

/** Returns suncalc's times for the local date of `now`. */
export const getSolarDay = ({ lat, lon, timeZone, now = Date.now() }) => {
    // suncalc picks the solar day around its argument, which just after midnight is yesterday.
    const localNoon = toLocalMoment(now, resolveTimeZone({ lat, lon, timeZone }))
        .startOf("day")
        .hour(12);
    return getTimes(localNoon.toDate(), lat, lon);
};

/** Returns the events of the local date of `now`: ISO strings, or null for none. */
export const getSunTimes = ({ lat, lon, timeZone, now }) => {
    const { sunrise, sunset, dawn, dusk } = getSolarDay({ lat, lon, timeZone, now });
    return {
        sunrise: sunrise?.toISOString() ?? null,
        sunset: sunset?.toISOString() ?? null,
        civilBegin: dawn?.toISOString() ?? null,
        civilEnd: dusk?.toISOString() ?? null
    };
};

/** Returns the degrees above (positive) or below the sunrise and sunset altitude. */
export const getSunElevation = ({ lat, lon, time }) =>
    getPosition(new Date(time), lat, lon).altitude - HORIZON_ALTITUDE_DEGREES;

export const isSunUp = ({ lat, lon, time }) => getSunElevation({ lat, lon, time }) > 0;
