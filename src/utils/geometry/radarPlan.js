import { RADAR_REGIONS } from "../layers.js";
import { unwrapLongitude } from "./bounds.js";
import { toRadians } from "./math.js";
import { getImageSize, getMaxScale } from "./mercator.js";
import { getVisibleBounds } from "./visibleBounds.js";

// A request's box lies on this grid, so that it does not reveal the user's location.
const GRID_DEGREES = 5;
const MARGIN_RATIO = 0.1;
const SOURCE_PIXEL_DEGREES = 0.01;

/** Returns the distance to the edge of the bounds in degrees, negative inside them. */
const getSignedDistance = ({ lat, lon }, { n, s, e, w }) => {
    const nearLon = unwrapLongitude(lon, (e + w) / 2);
    const x = Math.max(w - nearLon, nearLon - e) * Math.cos(toRadians(lat));
    const y = Math.max(s - lat, lat - n);
    return x > 0 && y > 0 ? Math.hypot(x, y) : Math.max(x, y);
};

/** Returns the nearest region's name. Of two that contain the location, the first wins. */
export const getRadarRegion = (location) => {
    const getDistance = (region) =>
        Math.max(0, getSignedDistance(location, RADAR_REGIONS[region]));
    return Object.keys(RADAR_REGIONS).reduce((nearest, region) =>
        getDistance(region) < getDistance(nearest) ? region : nearest
    );
};

export const isInRadarCoverage = (location) =>
    Object.values(RADAR_REGIONS).some(
        (bounds) => getSignedDistance(location, bounds) <= 0
    );

const snapOutward = ({ n, s, e, w }) => ({
    n: Math.ceil(n / GRID_DEGREES) * GRID_DEGREES,
    s: Math.floor(s / GRID_DEGREES) * GRID_DEGREES,
    e: Math.ceil(e / GRID_DEGREES) * GRID_DEGREES,
    w: Math.floor(w / GRID_DEGREES) * GRID_DEGREES
});

/**
 * Plans the radar request for the part of a region that is in view, or for all of it when
 * none is. The size depends only on the box, so nearby views share one image.
 */
export const planRadarImage = ({ region, view, maxPixelCount }) => {
    const regionBounds = RADAR_REGIONS[region];
    const visible =
        view &&
        getVisibleBounds({ bounds: regionBounds, view, marginRatio: MARGIN_RATIO });
    const bounds = snapOutward(visible ?? regionBounds);
    const scale = Math.min(
        getMaxScale(bounds, maxPixelCount),
        1 / toRadians(SOURCE_PIXEL_DEGREES)
    );
    return { bounds, ...getImageSize(bounds, scale) };
};
