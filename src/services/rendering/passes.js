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
import { getMaskUniforms } from "./scanMask.js";
import { getGlobeRect, getRingRect } from "./screenRects.js";
import { MERCATOR_TO_GLOBE, SCAN_TO_GLOBE, SCAN_TO_MERCATOR } from "./shaders.js";
import { getSourceRegion } from "./sourceRegion.js";

// A pass is plain data, built on the JavaScript thread, that describes one drawn image:
//   bytes       the image's file
//   imageRect   its left, top, right and bottom in the coordinates that its shader samples
//   region      the part that is read, if not all of it
//   drawnWidth  its whole width in output pixels, if it may need mipmaps
//   shader      { sksl, uniforms, matrix }, unless `imageRect` is in output pixels;
//               `matrix`, if any, maps the shader's coordinates to output pixels
//   rect        the output pixels to draw
//   opacity

const WORLD_BOUNDS = { n: 85.051129, s: -85.051129, e: 180, w: -180 };

const getScanImage = (scan, bounds) => {
    const { left, top, right, bottom } = scan.extent;
    return {
        bytes: validateImageBytes(scan.sourceBytes),
        imageRect: [left, top, right, bottom],
        region: getSourceRegion(scan, bounds)
    };
};

const getScanWidthInEarthRadii = ({ satellite, extent }, location) =>
    (extent.right - extent.left) * getViewingGeometry(location, satellite).range;

const getGlobeShader = ({ sksl, uniforms, centralLon }, { view, width, height }) => {
    const camera = getCamera({ ...view, lon: view.lon - centralLon });
    const altitude = camera.altitude / camera.radius;
    const radiusX = (camera.horizonRadius * width) / view.width;
    const radiusY = (camera.horizonRadius * height) / view.height;
    return {
        sksl,
        uniforms: {
            ...uniforms,
            cameraDistance: altitude + 1,
            horizonDistance: Math.sqrt(altitude * (altitude + 2)),
            horizonRadius: radiusX,
            axes: [...camera.right, ...camera.up, ...camera.out]
        },
        matrix: [radiusX, 0, width / 2, 0, -radiusY, height / 2, 0, 0, 1]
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
        ...getScanImage(scan, bounds),
        shader: {
            sksl: SCAN_TO_MERCATOR,
            uniforms: {
                ...getMaskUniforms(scan),
                mercatorOrigin: [
                    toRadians(bounds.w - satelliteLon),
                    getMercatorY(bounds.n)
                ],
                mercatorPerPixel: [size.width / width, -size.height / height],
                ditherAmplitude: ditherLevels / 255
            }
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
        ...getScanImage(scan, getViewBounds(view)),
        shader: getGlobeShader(
            {
                sksl: SCAN_TO_GLOBE,
                uniforms: getMaskUniforms(scan),
                centralLon: SATELLITES[scan.satellite].lon
            },
            output
        ),
        rect: getRingRect(output, footprint),
        opacity,
        drawnWidth: getScanWidthInEarthRadii(scan, view) * pixelsPerEarthRadius
    };
};

const getMercatorImage = ({ bytes, bounds, extendsToPoles }, output) => {
    const halfWidth = getMercatorSize(bounds).width / 2;
    const imageRect = [
        -halfWidth,
        getMercatorY(bounds.n),
        halfWidth,
        getMercatorY(bounds.s)
    ];
    const uniforms = { imageRect, extendsToPoles: Number(extendsToPoles) };
    const centralLon = getBoundsCenter(bounds).lon;
    return {
        bytes: validateImageBytes(bytes),
        imageRect,
        shader: getGlobeShader({ sksl: MERCATOR_TO_GLOBE, uniforms, centralLon }, output)
    };
};

/** Draws a Web Mercator image on the globe, without mipmaps, as the live map does. */
export const createRadarPass = ({ bytes, bounds, opacity }, output) => ({
    ...getMercatorImage({ bytes, bounds, extendsToPoles: false }, output),
    rect: getRingRect(output, getPerimeter(bounds)),
    opacity
});

/** Wraps a snapshot of the flat world map around the globe. */
export const createWorldMapPass = (bytes, output) => ({
    ...getMercatorImage({ bytes, bounds: WORLD_BOUNDS, extendsToPoles: true }, output),
    rect: getGlobeRect(output),
    opacity: 1
});

/** Scales a snapshot of the view itself to the output. */
export const createSnapshotPass = (bytes, { width, height }) => ({
    bytes: validateImageBytes(bytes),
    imageRect: [0, 0, width, height],
    rect: { x: 0, y: 0, width, height },
    opacity: 1,
    drawnWidth: width
});
