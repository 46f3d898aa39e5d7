import { getPerimeter } from "../../utils/geometry/bounds.js";
import { getScanAngles } from "../../utils/geometry/fixedGrid.js";
import { FADE_END_ANGLE, getNadirAngle } from "../../utils/geometry/footprint.js";
import { clampValue } from "../../utils/geometry/math.js";

// Room for the curves between perimeter points and for the filter, as a fraction of the image
const PADDING = 0.01;

// A larger region saves too little to be worth a copy.
const MAX_AREA = 0.5;

/** Returns a location's [x, y] as fractions of the source image. */
export const getSourcePosition = ({ satellite, extent }, location) => {
    const { x, y } = getScanAngles(location, satellite);
    return [
        (x - extent.left) / (extent.right - extent.left),
        (y - extent.top) / (extent.bottom - extent.top)
    ];
};

/**
 * Returns the part of the source image that `bounds` shows, as { left, top, right,
 * bottom } in fractions of the image, or null when the whole image should be used.
 */
export const getSourceRegion = (scan, bounds) => {
    const perimeter = getPerimeter(bounds);
    const isFaded = (location) =>
        getNadirAngle(location, scan.satellite) > FADE_END_ANGLE;
    if (perimeter.some(isFaded)) return null;

    const positions = perimeter.map((location) => getSourcePosition(scan, location));
    const getRange = (axis) => {
        const values = positions.map((position) => clampValue(position[axis], 0, 1));
        return [
            Math.max(Math.min(...values) - PADDING, 0),
            Math.min(Math.max(...values) + PADDING, 1)
        ];
    };
    const [left, right] = getRange(0);
    const [top, bottom] = getRange(1);
    return (right - left) * (bottom - top) > MAX_AREA
        ? null
        : { left, top, right, bottom };
};
