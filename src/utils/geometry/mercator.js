import env from "../../../env.js";
import { toRadians } from "./math.js";

// Web Mercator coordinates here are in radians: x is the longitude, and y runs from -π
// to π. A scale is in pixels per radian.

export const getMercatorY = (lat) => Math.asinh(Math.tan(toRadians(lat)));

export const getMercatorSize = ({ n, s, e, w }) => ({
    width: toRadians(e - w),
    height: getMercatorY(n) - getMercatorY(s)
});

/** Returns the largest scale that keeps an image within its pixel and texture limits. */
export const getMaxScale = (bounds, maxPixelCount) => {
    const { width, height } = getMercatorSize(bounds);
    return Math.min(
        Math.sqrt(maxPixelCount / (width * height)),
        env.MAX_TEXTURE_SIZE / Math.max(width, height)
    );
};

export const getImageSize = (bounds, scale) => {
    const { width, height } = getMercatorSize(bounds);
    return {
        width: Math.max(1, Math.floor(width * scale)),
        height: Math.max(1, Math.floor(height * scale))
    };
};
