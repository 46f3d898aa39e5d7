import { selectDisplayedFrame } from "@/state/selectors/loopSelectors";
import { getScanAngles, getScanLocation } from "@/utils/geometry/fixedGrid";

import {
    IMAGERY_LAYERS,
    createRange,
    getBrightness,
    getMean,
    projectLocations,
    readLayerPixels
} from "./mapPixels";

const POINT_COUNT = 60;
const MIN_LINE_CONTRAST = 15;
const PIXEL_OFFSETS = createRange(-4, 4, 81);

const listBorderLocations = ({ lat, lon }) =>
    Array.isArray(lon)
        ? createRange(...lon, POINT_COUNT).map((value) => ({ lat, lon: value }))
        : createRange(...lat, POINT_COUNT).map((value) => ({ lat: value, lon }));

/** Resolves, for each of PIXEL_OFFSETS, the screen points of the border moved that far. */
const projectProfile = async ({ app, border, frame }) => {
    const { extent, sizes, satellite } = frame;
    const pixelAngle = (extent.right - extent.left) / sizes.at(-1).width;
    const axis = Array.isArray(border.lon) ? "y" : "x";
    const locations = PIXEL_OFFSETS.flatMap((offset) =>
        listBorderLocations(border).map((location) => {
            const angles = getScanAngles(location, satellite);
            angles[axis] += offset * pixelAngle;
            return getScanLocation(angles, satellite);
        })
    );
    const points = await projectLocations(app, locations);
    return PIXEL_OFFSETS.map(() => points.splice(0, POINT_COUNT));
};

/** Returns the centroid of the upper half of the brightness peak, in source pixels. */
const findLineOffset = (pixels, profilePoints) => {
    const profile = profilePoints.map((points) =>
        getMean(points.map((point) => getBrightness(pixels, point)))
    );
    const [minimum, maximum] = [Math.min(...profile), Math.max(...profile)];
    if (maximum - minimum < MIN_LINE_CONTRAST) {
        throw new Error(`Found no line: the contrast is ${maximum - minimum}`);
    }
    const weights = profile.map((value) => Math.max(0, value - (minimum + maximum) / 2));
    return (
        getMean(weights.map((weight, i) => weight * PIXEL_OFFSETS[i])) / getMean(weights)
    );
};

/**
 * Resolves the distance on screen, in source pixels, from each border burned into the
 * displayed frame to the base map's. A border follows a parallel, `{ lat, lon: [w, e] }`,
 * or a meridian, `{ lat: [s, n], lon }`.
 */
export const measureBorderOffsets = async (app, borders) => {
    const frame = selectDisplayedFrame(await app.getState());
    const imageryPixels = await readLayerPixels(app, IMAGERY_LAYERS);
    const baseMapPixels = await readLayerPixels(app, ["states"]);
    const offsets = [];
    for (const border of borders) {
        const points = await projectProfile({ app, border, frame });
        offsets.push(
            Math.abs(
                findLineOffset(imageryPixels, points) -
                    findLineOffset(baseMapPixels, points)
            )
        );
    }
    return offsets;
};
