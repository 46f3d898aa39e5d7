import { readFileSync } from "node:fs";
import sharp from "sharp";

import { getScanAngles } from "@/utils/geometry/fixedGrid";
import { getMercatorY } from "@/utils/geometry/mercator";
import { getFixedExtent } from "@/utils/layers";

import { createView } from "../createView";

const FONT_FILE = "@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf";

/** Returns a file of `color` with the SVG elements in `shapes` drawn over it. */
export const createImage = async ({
    width,
    height,
    color,
    shapes = "",
    format = "png"
}) => {
    const svg =
        `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">` +
        `<rect width="100%" height="100%" fill="${color}"/>${shapes}</svg>`;
    return new Uint8Array(await sharp(Buffer.from(svg)).toFormat(format).toBuffer());
};

export const formatMarker = ([x, y], radius = 2) =>
    `<circle cx="${x}" cy="${y}" r="${radius}" fill="white"/>`;

/** Returns a location's position in a fixed-grid image of `width`, computed by proj4. */
export const getSourcePoint = ({ satellite, extent, width }, location) => {
    const { x, y } = getScanAngles(location, satellite);
    const scale = width / (extent.right - extent.left);
    return [(x - extent.left) * scale, (extent.top - y) * scale];
};

/** Returns a generated fixed-grid frame with a white marker at each of `markers`. */
export const createScan = async ({
    layer = "conus",
    satellite = "east",
    extent = getFixedExtent(layer, satellite),
    width = 625,
    color = "black",
    markers = [],
    shapes = ""
} = {}) => {
    const aspectRatio = (extent.right - extent.left) / (extent.top - extent.bottom);
    const markerShapes = markers.map((location) =>
        formatMarker(getSourcePoint({ satellite, extent, width }, location))
    );
    const sourceBytes = await createImage({
        width,
        height: Math.round(width / aspectRatio),
        color,
        shapes: shapes + markerShapes.join(""),
        format: "jpeg"
    });
    return { layer, satellite, extent, sourceBytes };
};

/** Returns createComposer's options for a small output with a one-color base map. */
export const createComposerOptions = async ({ camera, belowColor = "black" } = {}) => {
    const view = createView({ width: 160, height: 240, pixelRatio: 1, ...camera });
    const size = { width: view.width, height: view.height };
    return {
        view,
        widthPx: view.width,
        heightPx: view.height,
        baseMap: {
            belowBytes: await createImage({ ...size, color: belowColor }),
            aboveBytes: await createImage({ ...size, color: "none" }),
            isFlat: false
        },
        background: null,
        fontBytes: new Uint8Array(readFileSync(require.resolve(FONT_FILE)))
    };
};

/** Returns { width, height, getPixel([x, y]) }, where a pixel is [red, green, blue, alpha]. */
export const decodeImage = async (bytes) => {
    const { data, info } = await sharp(Buffer.from(bytes))
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
    const getPixel = ([x, y]) => {
        const offset = 4 * (Math.floor(y) * info.width + Math.floor(x));
        return [...data.subarray(offset, offset + 4)];
    };
    return { width: info.width, height: info.height, getPixel };
};

export const listPoints = ({ width, height }) =>
    Array.from({ length: width * height }, (_, index) => [
        (index % width) + 0.5,
        Math.floor(index / width) + 0.5
    ]);

/** Returns the centroid of an image's bright pixels, or NaNs when it has none. */
export const findMarker = (image) => {
    const brightPoints = listPoints(image).filter((point) => {
        const [, green, , alpha] = image.getPixel(point);
        return green > 100 && alpha > 100;
    });
    return [0, 1].map(
        (axis) =>
            brightPoints.reduce((sum, point) => sum + point[axis], 0) /
            brightPoints.length
    );
};

export const getMercatorPoint = (
    { bounds: { n, s, e, w }, width, height },
    { lat, lon }
) => [
    ((lon - w) / (e - w)) * width,
    ((getMercatorY(n) - getMercatorY(lat)) / (getMercatorY(n) - getMercatorY(s))) * height
];

export const getDistance = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);
