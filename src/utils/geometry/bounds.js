import { wrapLongitude } from "./longitude.js";
import { clampValue, divideRange } from "./math.js";

const TOLERANCE_DEGREES = 1e-6;
const STEPS_PER_EDGE = 8;

/** Returns the equivalent of `lon` that is within 180° of `referenceLon`. */
export const unwrapLongitude = (lon, referenceLon) =>
    lon + 360 * Math.round((referenceLon - lon) / 360);

export const getBoundsCenter = ({ n, s, e, w }) => ({
    lat: (n + s) / 2,
    lon: (e + w) / 2
});

/** Returns the bounds of locations with continuous longitudes, centered within ±180°. */
export const getEnclosingBounds = (locations) => {
    const lats = locations.map(({ lat }) => lat);
    const lons = locations.map(({ lon }) => lon);
    const e = Math.max(...lons);
    const w = Math.min(...lons);
    const centerLon = (e + w) / 2;
    const offset = 360 * Math.round((wrapLongitude(centerLon) - centerLon) / 360);
    return { n: Math.max(...lats), s: Math.min(...lats), e: e + offset, w: w + offset };
};

/** Returns locations along the four edges, in no particular order. */
export const getPerimeter = ({ n, s, e, w }) => [
    ...divideRange(w, e, STEPS_PER_EDGE).flatMap((lon) => [
        { lat: n, lon },
        { lat: s, lon }
    ]),
    ...divideRange(s, n, STEPS_PER_EDGE).flatMap((lat) => [
        { lat, lon: w },
        { lat, lon: e }
    ])
];

export const clampLocation = ({ lat, lon }, { n, s, e, w }) => ({
    lat: clampValue(lat, s, n),
    lon: clampValue(unwrapLongitude(lon, (e + w) / 2), w, e)
});

export const containsBounds = (outer, inner) => {
    const innerLon = getBoundsCenter(inner).lon;
    const offset = unwrapLongitude(innerLon, getBoundsCenter(outer).lon) - innerLon;
    return (
        inner.n <= outer.n + TOLERANCE_DEGREES &&
        inner.s >= outer.s - TOLERANCE_DEGREES &&
        inner.e + offset <= outer.e + TOLERANCE_DEGREES &&
        inner.w + offset >= outer.w - TOLERANCE_DEGREES
    );
};
