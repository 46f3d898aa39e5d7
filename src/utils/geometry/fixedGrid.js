import proj4 from "proj4";

import { SATELLITES } from "../layers.js";

export const SATELLITE_HEIGHT = 35786023;
export const EQUATORIAL_RADIUS = 6378137;
export const POLAR_RADIUS = 6356752.31414;

const createProjection = (satellite) =>
    proj4(
        `+proj=geos +h=${SATELLITE_HEIGHT} +a=${EQUATORIAL_RADIUS} +b=${POLAR_RADIUS} ` +
            `+sweep=x +lon_0=${SATELLITES[satellite].lon}`
    );

const projections = { east: createProjection("east"), west: createProjection("west") };

/** Returns scan angles in radians, or null for a location beyond the limb. */
export const getScanAngles = ({ lat, lon }, satellite) => {
    const [x, y] = projections[satellite].forward([lon, lat]);
    if (!Number.isFinite(x)) return null;
    return { x: x / SATELLITE_HEIGHT, y: y / SATELLITE_HEIGHT };
};

/** Returns the location at scan angles in radians, or null for a point in space. */
export const getScanLocation = ({ x, y }, satellite) => {
    const [lon, lat] = projections[satellite].inverse([
        x * SATELLITE_HEIGHT,
        y * SATELLITE_HEIGHT
    ]);
    return Number.isFinite(lat) ? { lat, lon } : null;
};
