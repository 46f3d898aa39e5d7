import { lruMemoize } from "@reduxjs/toolkit";

import { SATELLITES } from "../layers.js";
import { getEnclosingBounds, unwrapLongitude } from "./bounds.js";
import {
    EQUATORIAL_RADIUS,
    POLAR_RADIUS,
    SATELLITE_HEIGHT,
    getScanAngles,
    getScanLocation
} from "./fixedGrid.js";
import { divideRange, toDegrees, toRadians } from "./math.js";

// Imagery smears toward the limb, so it fades out between these angles, in degrees from
// the point below the satellite.
export const FADE_START_ANGLE = 69;
export const FADE_END_ANGLE = 75;

/** The satellite's distance from the Earth's center, in equatorial radii. */
export const ORBIT_RADIUS = 1 + SATELLITE_HEIGHT / EQUATORIAL_RADIUS;

const STEPS_PER_EDGE = 12;
const LIMB_STEP_COUNT = 72;

// Enough for a 24-frame loop whose sector moves at every scan, and the other layers.
const CACHED_FOOTPRINT_COUNT = 32;

// The fade ends on a cone around the satellite's nadir, flattened as the Earth is.
const CONE_SLOPE =
    Math.sin(toRadians(FADE_END_ANGLE)) /
    (ORBIT_RADIUS - Math.cos(toRadians(FADE_END_ANGLE)));
const AXIS_RATIO = EQUATORIAL_RADIUS / POLAR_RADIUS;

// Both return NaN for a row or column that misses the cone.
const getLimbX = (y) =>
    Math.atan(
        Math.sqrt((CONE_SLOPE * Math.cos(y)) ** 2 - (AXIS_RATIO * Math.sin(y)) ** 2)
    );
const getLimbY = (x) =>
    Math.asin(
        Math.sqrt(
            (CONE_SLOPE ** 2 - Math.tan(x) ** 2) / (CONE_SLOPE ** 2 + AXIS_RATIO ** 2)
        )
    );

const LIMB_POINTS = divideRange(0, 2 * Math.PI, LIMB_STEP_COUNT)
    .slice(1)
    .map((angle) => {
        const y = Math.atan((CONE_SLOPE * Math.sin(angle)) / AXIS_RATIO);
        return { x: Math.atan(CONE_SLOPE * Math.cos(angle) * Math.cos(y)), y };
    });

const containsScanAngles = ({ left, right, top, bottom }, { x, y }) =>
    x >= left && x <= right && y >= bottom && y <= top;

/** Returns values along the part of an edge that lies between `-limit` and `limit`. */
const divideEdge = (min, max, limit) =>
    min < limit && max > -limit
        ? divideRange(Math.max(min, -limit), Math.min(max, limit), STEPS_PER_EDGE)
        : [];

/** Returns scan angles counterclockwise around the extent, cut off where the fade ends. */
const getOutline = (extent) => {
    const { left, right, top, bottom } = extent;
    const points = [
        ...[top, bottom].flatMap((y) =>
            divideEdge(left, right, getLimbX(y)).map((x) => ({ x, y }))
        ),
        ...[left, right].flatMap((x) =>
            divideEdge(bottom, top, getLimbY(x)).map((y) => ({ x, y }))
        ),
        ...LIMB_POINTS.filter((point) => containsScanAngles(extent, point))
    ];

    // The outline is convex, so the angle around its centroid orders its points.
    const centerX = points.reduce((sum, { x }) => sum + x, 0) / points.length;
    const centerY = points.reduce((sum, { y }) => sum + y, 0) / points.length;
    return points
        .map(({ x, y }) => ({ x, y, angle: Math.atan2(y - centerY, x - centerX) }))
        .sort((a, b) => a.angle - b.angle);
};

const computeFootprint = lruMemoize(
    (satellite, left, right, top, bottom) => {
        const outline = getOutline({ left, right, top, bottom });
        const locations = (outline.length > 0 ? outline : LIMB_POINTS).map((point) => {
            const { lat, lon } = getScanLocation(point, satellite);
            return { lat, lon: unwrapLongitude(lon, SATELLITES[satellite].lon) };
        });
        return {
            ring: [...locations, locations[0]].map(({ lat, lon }) => [lon, lat]),
            bounds: getEnclosingBounds(locations)
        };
    },
    { maxSize: CACHED_FOOTPRINT_COUNT }
);

const getFootprint = ({ satellite, extent: { left, right, top, bottom } }) =>
    computeFootprint(satellite, left, right, top, bottom);

/**
 * Returns a closed [lon, lat] ring with continuous longitudes. An extent that lies
 * wholly beyond the fade gives the full disk's ring.
 */
export const getFootprintRing = (scan) => getFootprint(scan).ring;

export const getFootprintBounds = (scan) => getFootprint(scan).bounds;

/** Returns the angle in degrees between a location and the point below the satellite. */
export const getNadirAngle = ({ lat, lon }, satellite) =>
    toDegrees(
        Math.acos(
            Math.cos(toRadians(lat)) *
                Math.cos(toRadians(lon - SATELLITES[satellite].lon))
        )
    );

export const isLocationInExtent = ({ satellite, extent, lat, lon }) =>
    getNadirAngle({ lat, lon }, satellite) < FADE_END_ANGLE &&
    containsScanAngles(extent, getScanAngles({ lat, lon }, satellite));

/**
 * Returns how the satellite sees a location: `range` is its distance in Earth radii, and
 * `zenithCosine` the foreshortening of the ground along the line of sight.
 */
export const getViewingGeometry = (location, satellite) => {
    const angle = Math.min(getNadirAngle(location, satellite), FADE_START_ANGLE);
    const cosine = Math.cos(toRadians(angle));
    const range = Math.sqrt(ORBIT_RADIUS ** 2 + 1 - 2 * ORBIT_RADIUS * cosine);
    return { range, zenithCosine: (ORBIT_RADIUS * cosine - 1) / range };
};
