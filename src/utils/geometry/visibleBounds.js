import { lruMemoize } from "@reduxjs/toolkit";

import {
    clampLocation,
    getBoundsCenter,
    getEnclosingBounds,
    unwrapLongitude
} from "./bounds.js";
import { getViewRing, isLocationInView } from "./camera.js";

const MIN_SPAN_DEGREES = 0.001;

// When the camera stops, every frame of a loop asks for the same few results.
const CACHED_RESULT_COUNT = 4;

const touchesBounds = (start, end, { n, s, e, w }) =>
    Math.min(start.lat, end.lat) <= n &&
    Math.max(start.lat, end.lat) >= s &&
    Math.min(start.lon, end.lon) <= e &&
    Math.max(start.lon, end.lon) >= w &&
    // A longer segment is a jump across the meridian opposite the bounds.
    Math.abs(start.lon - end.lon) < 180;

const computeVisibleBounds = (bounds, view, marginRatio, horizonRatio) => {
    const { n, s, e, w } = bounds;
    const centerLon = getBoundsCenter(bounds).lon;
    const ring = getViewRing(view, { marginRatio, horizonRatio }).map(({ lat, lon }) => ({
        lat,
        lon: unwrapLongitude(lon, centerLon)
    }));

    // The visible part has its extremes on the view's outline or at a visible corner.
    const locations = [
        { lat: n, lon: w },
        { lat: n, lon: e },
        { lat: s, lon: e },
        { lat: s, lon: w }
    ].filter((corner) => isLocationInView(view, corner, marginRatio));
    for (let index = 1; index < ring.length; index += 1) {
        const start = ring[index - 1];
        const end = ring[index];
        if (touchesBounds(start, end, bounds)) {
            locations.push(clampLocation(start, bounds), clampLocation(end, bounds));
        }
    }
    if (locations.length === 0) return null;

    const visible = getEnclosingBounds(locations);
    const span = Math.min(visible.n - visible.s, visible.e - visible.w);
    return span < MIN_SPAN_DEGREES ? null : visible;
};

const findVisibleBounds = lruMemoize(computeVisibleBounds, {
    maxSize: CACHED_RESULT_COUNT
});

/**
 * Returns the part of `bounds` that is in view, or null. `bounds` must exclude the poles.
 * `marginRatio` and `horizonRatio` are those of getViewRing.
 */
export const getVisibleBounds = ({ bounds, view, marginRatio, horizonRatio }) =>
    findVisibleBounds(bounds, view, marginRatio, horizonRatio);
