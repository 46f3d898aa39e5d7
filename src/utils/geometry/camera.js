import env from "../../../env.js";
import { getBoundsCenter, getEnclosingBounds, unwrapLongitude } from "./bounds.js";
import { getFootprintBounds, getFootprintRing } from "./footprint.js";
import { wrapLongitude } from "./longitude.js";
import { divideRange, toDegrees, toRadians } from "./math.js";

// MapLibre's globe at pitch 0 is a perspective view of a sphere. Lengths are in dp.
const WORLD_SIZE_AT_ZOOM_0 = 512;
const ALTITUDE_PER_VIEW_HEIGHT = 1.5;

const STEPS_PER_EDGE = 12;

// A fitted extent leaves room for the controls above and below it.
const FIT_WIDTH_RATIO = 0.92;
const FIT_HEIGHT_RATIO = 0.6;

const getUnitVector = ({ lat, lon }) => {
    const cosLat = Math.cos(toRadians(lat));
    return [
        cosLat * Math.cos(toRadians(lon)),
        cosLat * Math.sin(toRadians(lon)),
        Math.sin(toRadians(lat))
    ];
};

const getDotProduct = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

const getRadiusAtZoom0 = (lat) =>
    WORLD_SIZE_AT_ZOOM_0 / (2 * Math.PI * Math.cos(toRadians(lat)));

export const getGlobeRadius = ({ lat, zoom }) => getRadiusAtZoom0(lat) * 2 ** zoom;

/**
 * Returns the globe's `radius`, the camera's `altitude` above it and the radius of its
 * outline on screen, all in dp, and the screen's axes as Earth-fixed unit vectors.
 */
export const getCamera = (view) => {
    const radius = getGlobeRadius(view);
    const altitude = ALTITUDE_PER_VIEW_HEIGHT * view.height;
    const east = getUnitVector({ lat: 0, lon: view.lon + 90 });
    const north = getUnitVector({ lat: view.lat + 90, lon: view.lon });
    const cosBearing = Math.cos(toRadians(view.bearing));
    const sinBearing = Math.sin(toRadians(view.bearing));
    return {
        radius,
        altitude,
        horizonRadius: radius * Math.sqrt(altitude / (altitude + 2 * radius)),
        right: east.map((value, axis) => value * cosBearing - north[axis] * sinBearing),
        up: north.map((value, axis) => value * cosBearing + east[axis] * sinBearing),
        out: getUnitVector(view)
    };
};

/** `x` and `y` point right and up from the view's center and lie within the horizon. */
const getSurfaceLocation = ({ radius, altitude, right, up, out }, x, y) => {
    const height = altitude / radius;
    const slopeSquared = (x * x + y * y) / (altitude * altitude);
    const horizonSquared = height * (height + 2);
    const root = Math.sqrt(Math.max(0, 1 - slopeSquared * horizonSquared));
    const depth = horizonSquared / (height + 1 + root);
    const getComponent = (axis) =>
        ((right[axis] * x + up[axis] * y) * depth) / altitude +
        out[axis] * (height + 1 - depth);
    const [earthX, earthY, earthZ] = [getComponent(0), getComponent(1), getComponent(2)];
    return {
        lat: toDegrees(Math.atan2(earthZ, Math.hypot(earthX, earthY))),
        lon: toDegrees(Math.atan2(earthY, earthX))
    };
};

/** Returns [x, y] in dp from the view's top left corner, or null behind the globe. */
export const projectLocation = (view, location) => {
    const { radius, altitude, right, up, out } = getCamera(view);
    const vector = getUnitVector(location);
    const elevation = getDotProduct(vector, out);
    if (elevation < radius / (radius + altitude)) return null;

    const scale = (radius * altitude) / (altitude + radius * (1 - elevation));
    return [
        view.width / 2 + scale * getDotProduct(vector, right),
        view.height / 2 - scale * getDotProduct(vector, up)
    ];
};

/** Returns the location at [x, y] in dp, or null for a point in space. */
export const unprojectPoint = (view, [pointX, pointY]) => {
    const camera = getCamera(view);
    const x = pointX - view.width / 2;
    const y = view.height / 2 - pointY;
    if (Math.hypot(x, y) > camera.horizonRadius) return null;
    return getSurfaceLocation(camera, x, y);
};

/** `marginRatio` extends each side of the view by that fraction of its size. */
export const isLocationInView = (view, location, marginRatio = 0) => {
    const point = projectLocation(view, location);
    return (
        point !== null &&
        Math.abs(point[0] / view.width - 0.5) <= 0.5 + marginRatio &&
        Math.abs(point[1] / view.height - 0.5) <= 0.5 + marginRatio
    );
};

/**
 * Returns a closed ring of locations around the visible part of the globe.
 * A `horizonRatio` below 1 leaves out the foreshortened rim.
 */
export const getViewRing = (view, { marginRatio = 0, horizonRatio = 1 } = {}) => {
    const camera = getCamera(view);
    const maxRadius = camera.horizonRadius * horizonRatio;
    const halfWidth = Math.min(view.width * (0.5 + marginRatio), maxRadius);
    const halfHeight = Math.min(view.height * (0.5 + marginRatio), maxRadius);
    const getLocation = (x, y) => {
        const scale = Math.min(1, maxRadius / Math.hypot(x, y));
        return getSurfaceLocation(camera, x * scale, y * scale);
    };
    const steps = divideRange(-1, 1, STEPS_PER_EDGE);
    return [
        ...steps.map((step) => getLocation(step * halfWidth, halfHeight)),
        ...steps.map((step) => getLocation(halfWidth, -step * halfHeight)),
        ...steps.map((step) => getLocation(-step * halfWidth, -halfHeight)),
        ...steps.map((step) => getLocation(-halfWidth, step * halfHeight))
    ];
};

/** The bounds span every longitude while a pole is in view. */
export const getViewBounds = (view) => {
    const bounds = getEnclosingBounds(
        getViewRing(view).map(({ lat, lon }) => ({
            lat,
            lon: unwrapLongitude(lon, view.lon)
        }))
    );
    const hasNorthPole = isLocationInView(view, { lat: 90, lon: 0 });
    const hasSouthPole = isLocationInView(view, { lat: -90, lon: 0 });
    if (!hasNorthPole && !hasSouthPole) return bounds;
    return {
        n: hasNorthPole ? 90 : bounds.n,
        s: hasSouthPole ? -90 : bounds.s,
        e: 180,
        w: -180
    };
};

/** Returns the camera that fits an extent's footprint at the view's size and bearing. */
export const getCameraForExtent = ({ satellite, extent, view }) => {
    const center = getBoundsCenter(getFootprintBounds({ satellite, extent }));
    const { altitude, right, up, out } = getCamera({ ...view, ...center });

    // Solves projectLocation's equation for the radius that puts `vector` at `limit`.
    const getMaxRadius = (vector, axis, limit) => {
        const offset = Math.abs(getDotProduct(vector, axis));
        const divisor = offset * altitude - limit * (1 - getDotProduct(vector, out));
        return divisor > 0 ? (limit * altitude) / divisor : Infinity;
    };
    const radii = getFootprintRing({ satellite, extent }).map(([lon, lat]) => {
        const vector = getUnitVector({ lat, lon });
        return Math.min(
            getMaxRadius(vector, right, (view.width * FIT_WIDTH_RATIO) / 2),
            getMaxRadius(vector, up, (view.height * FIT_HEIGHT_RATIO) / 2)
        );
    });
    const zoom = Math.log2(Math.min(...radii) / getRadiusAtZoom0(center.lat));
    return {
        lat: center.lat,
        lon: wrapLongitude(center.lon),
        zoom: Math.min(zoom, env.MAX_ZOOM)
    };
};
