import { getCamera, projectLocation } from "../../utils/geometry/camera.js";
import { clampValue } from "../../utils/geometry/math.js";

// These rectangles, in whole output pixels, keep a pass from shading pixels that it
// cannot change. `output` is { view, width, height }.

// Room for a ring's curves between its points, as a fraction of the globe's radius
const RING_PADDING_RATIO = 0.02;

const getEnclosingRect = ({ view, width, height }, points, padding) => {
    const getRange = (axis, viewSize, outputSize) => {
        const values = points.map((point) => point[axis]);
        const toPixel = (value) => clampValue(value / viewSize, 0, 1) * outputSize;
        return [
            Math.floor(toPixel(Math.min(...values) - padding)),
            Math.ceil(toPixel(Math.max(...values) + padding))
        ];
    };
    const [left, right] = getRange(0, view.width, width);
    const [top, bottom] = getRange(1, view.height, height);
    return { x: left, y: top, width: right - left, height: bottom - top };
};

export const getGlobeRect = (output) => {
    const { view } = output;
    const center = [view.width / 2, view.height / 2];
    return getEnclosingRect(output, [center], getCamera(view).horizonRadius + 1);
};

/** Returns the rectangle around a ring of locations, or the globe's if any is hidden. */
export const getRingRect = (output, locations) => {
    const points = locations.map((location) => projectLocation(output.view, location));
    if (points.includes(null)) return getGlobeRect(output);

    const padding = RING_PADDING_RATIO * getCamera(output.view).radius;
    return getEnclosingRect(output, points, padding);
};
