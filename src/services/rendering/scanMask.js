import { getPerimeter } from "../../utils/geometry/bounds.js";
import { FADE_START_ANGLE, getNadirAngle } from "../../utils/geometry/footprint.js";
import { LAYERS } from "../../utils/layers.js";
import { getSourcePosition } from "./sourceRegion.js";

// Fractions of the source image's width
const SECTOR_FEATHER = 0.015;
const FULL_DISK_FEATHER = 0.006;

/** Returns the shader's mask uniforms, in fractions of the source image. */
export const getScanMask = ({ layer, extent }) => {
    const { sector, mask } = LAYERS[layer];
    const isFullDisk = sector === "fullDisk";
    const feather = isFullDisk ? FULL_DISK_FEATHER : SECTOR_FEATHER;
    const aspectRatio = (extent.right - extent.left) / (extent.top - extent.bottom);

    // A full disk reaches the image's edges, where the limb's fade already applies.
    const inset = isFullDisk ? -feather : 0;
    return {
        unmaskedRect: [inset, inset, 1 - inset, 1 - mask.captionHeight],
        logoCorner: [mask.logoWidth, 1 - mask.logoHeight],
        feather: [feather, feather * aspectRatio]
    };
};

/** Returns true when no mask or fade reaches into `bounds`, so its image needs no alpha. */
export const isScanOpaque = ({ layer, satellite, extent, bounds }) => {
    const { unmaskedRect, logoCorner, feather } = getScanMask({ layer, extent });
    const [left, top, right, bottom] = unmaskedRect;
    const [featherX, featherY] = feather;
    return getPerimeter(bounds).every((location) => {
        if (getNadirAngle(location, satellite) > FADE_START_ANGLE) return false;

        const [x, y] = getSourcePosition({ satellite, extent }, location);

        // A second feather's width allows for the logo's corner between two samples.
        const isClearOfLogo =
            x > logoCorner[0] + 2 * featherX || y < logoCorner[1] - 2 * featherY;
        return (
            isClearOfLogo &&
            Math.min(x - left, right - x) >= featherX &&
            Math.min(y - top, bottom - y) >= featherY
        );
    });
};
