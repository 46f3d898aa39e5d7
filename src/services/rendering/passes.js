import {
    clampLocation,
    getBoundsCenter,
    getPerimeter,
    unwrapLongitude
} from "../../utils/geometry/bounds.js";
import { getCamera, getViewBounds } from "../../utils/geometry/camera.js";
import { getFootprintRing, getViewingGeometry } from "../../utils/geometry/footprint.js";
import { toRadians } from "../../utils/geometry/math.js";
import { getMercatorSize, getMercatorY } from "../../utils/geometry/mercator.js";
import { SATELLITES } from "../../utils/layers.js";
import { validateImageBytes } from "./imageBytes.js";
import { getScanMask } from "./scanMask.js";
import { getGlobeRect, getRingRect } from "./screenRects.js";
import {
    MERCATOR_TO_GLOBE,
    SCAN_TO_GLOBE,
    SCAN_TO_MERCATOR,
    STRETCH_TO_OUTPUT
} from "./shaders.js";
import { getSourceRegion } from "./sourceRegion.js";

// A pass is plain data, built on the JavaScript thread, that describes one image drawn
// into `rect` of the output: { bytes, sksl, uniforms, rect, opacity, drawnWidth }.
// `drawnWidth` is the whole image's width in output pixels, or null for no mipmaps.
// A scan's pass also has the `region` of the image that it reads.

const WORLD_BOUNDS = { n: 85.051129, s: -85.051129, e: 180, w: -180 };

const getScanUniforms = ({ layer, extent }) => ({
    extent: [extent.left, extent.top, extent.right, extent.bottom],
    ...getScanMask({ layer, extent })
});

const getScanWidthInEarthRadii = ({ satellite, extent }, location) =>
    (extent.right - extent.left) * getViewingGeometry(location, satellite).range;

const getGlobeUniforms = ({ view, width, height }, centralLon) => {
    const camera = getCamera({ ...view, lon: view.lon - centralLon });
    return {
        centerPixel: [width / 2, height / 2],
        slopePerPixel: [
            view.width / width / camera.altitude,
            -view.height / height / camera.altitude
        ],
        altitude: camera.altitude / camera.radius,
        horizonRadius: (camera.horizonRadius * width) / view.width,
        rightAxis: camera.right,
        upAxis: camera.up,
        outAxis: camera.out
    };
};

/** Draws a scan into a Web Mercator image of `bounds`, dithered by ±`ditherLevels` of 255. */
export const createMercatorScanPass = (scan, { bounds, width, height, ditherLevels }) => {
    // The shader's sine needs a longitude within 180° of the satellite's.
    const satelliteLon = unwrapLongitude(
        SATELLITES[scan.satellite].lon,
        getBoundsCenter(bounds).lon
    );
    const size = getMercatorSize(bounds);

    // The scan is minified most where it is nearest to the satellite.
    const nearest = clampLocation({ lat: 0, lon: satelliteLon }, bounds);
    const pixelsPerEarthRadius = width / size.width / Math.cos(toRadians(nearest.lat));
    return {
        bytes: validateImageBytes(scan.sourceBytes),
        region: getSourceRegion(scan, bounds),
        sksl: SCAN_TO_MERCATOR,
        uniforms: {
            ...getScanUniforms(scan),
            mercatorOrigin: [toRadians(bounds.w - satelliteLon), getMercatorY(bounds.n)],
            mercatorPerPixel: [size.width / width, -size.height / height],
            ditherAmplitude: ditherLevels / 255
        },
        rect: { x: 0, y: 0, width, height },
        opacity: 1,
        drawnWidth: getScanWidthInEarthRadii(scan, nearest) * pixelsPerEarthRadius
    };
};

/** Draws a scan on the globe. `output` is { view, width, height }. */
export const createGlobeScanPass = (scan, output, opacity = 1) => {
    const { view, width } = output;
    const footprint = getFootprintRing(scan).map(([lon, lat]) => ({ lat, lon }));
    const pixelsPerEarthRadius = (getCamera(view).radius * width) / view.width;
    return {
        bytes: validateImageBytes(scan.sourceBytes),
        region: getSourceRegion(scan, getViewBounds(view)),
        sksl: SCAN_TO_GLOBE,
        uniforms: {
            ...getScanUniforms(scan),
            ...getGlobeUniforms(output, SATELLITES[scan.satellite].lon)
        },
        rect: getRingRect(output, footprint),
        opacity,
        drawnWidth: getScanWidthInEarthRadii(scan, view) * pixelsPerEarthRadius
    };
};

const getMercatorUniforms = (bounds, output) => {
    const halfWidth = getMercatorSize(bounds).width / 2;
    return {
        mercatorRect: [
            -halfWidth,
            getMercatorY(bounds.n),
            halfWidth,
            getMercatorY(bounds.s)
        ],
        ...getGlobeUniforms(output, getBoundsCenter(bounds).lon)
    };
};

/** Draws a Web Mercator image on the globe, without mipmaps, as the live map does. */
export const createRadarPass = ({ bytes, bounds, opacity }, output) => ({
    bytes: validateImageBytes(bytes),
    sksl: MERCATOR_TO_GLOBE,
    uniforms: { ...getMercatorUniforms(bounds, output), extendsToPoles: 0 },
    rect: getRingRect(output, getPerimeter(bounds)),
    opacity,
    drawnWidth: null
});

/** Wraps a snapshot of the flat world map around the globe. */
export const createWorldMapPass = (bytes, output) => ({
    bytes: validateImageBytes(bytes),
    sksl: MERCATOR_TO_GLOBE,
    uniforms: { ...getMercatorUniforms(WORLD_BOUNDS, output), extendsToPoles: 1 },
    rect: getGlobeRect(output),
    opacity: 1,
    drawnWidth: null
});

/** Scales a snapshot of the view itself to the output. */
export const createSnapshotPass = (bytes, { width, height }) => ({
    bytes: validateImageBytes(bytes),
    sksl: STRETCH_TO_OUTPUT,
    uniforms: { outputSize: [width, height] },
    rect: { x: 0, y: 0, width, height },
    opacity: 1,
    drawnWidth: width
});
