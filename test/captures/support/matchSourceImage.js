import { getBrightness, getMean, projectLocations } from "./mapPixels";

const DISTANCES = [-2, -1, 0, 1, 2];
const PIXEL_SHIFTS = DISTANCES.flatMap((x) => DISTANCES.map((y) => [x, y]));

const getCovariance = (a, b) =>
    getMean(a.map((value, index) => value * b[index])) - getMean(a) * getMean(b);

const getCorrelation = (a, b) =>
    getCovariance(a, b) / Math.sqrt(getCovariance(a, a) * getCovariance(b, b));

const getSourceBrightness = (source, point) =>
    (getBrightness(source, point) * source.getPixel(point)[3]) / 255;

/**
 * Compares the map's `pixels` with the `source` image at `locations`. Resolves the `shift`
 * of the source, in its own pixels, that fits best, and the `correlation` at that shift.
 */
export const matchSourceImage = async ({
    app,
    pixels,
    source,
    locations,
    getSourcePoint
}) => {
    const points = await projectLocations(app, locations);
    const brightness = points.map((point) => getBrightness(pixels, point));
    const sourcePoints = locations.map(getSourcePoint);
    const matches = PIXEL_SHIFTS.map((shift) => {
        const sourceBrightness = sourcePoints.map(([x, y]) =>
            getSourceBrightness(source, [x + shift[0], y + shift[1]])
        );
        return { shift, correlation: getCorrelation(brightness, sourceBrightness) };
    });
    return matches.sort((a, b) => b.correlation - a.correlation)[0];
};
