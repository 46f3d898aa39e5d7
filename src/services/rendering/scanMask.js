import { getPerimeter } from "../../utils/geometry/bounds.js";
import { getScanAngles } from "../../utils/geometry/fixedGrid.js";
import { FADE_START_ANGLE, getNadirAngle } from "../../utils/geometry/footprint.js";
import { LAYERS } from "../../utils/layers.js";

// Fractions of the source image's width
const SECTOR_FEATHER = 0.015;
const FULL_DISK_FEATHER = 0.006;

/** Returns the unmasked rectangle, the logo's corner and a faded edge's width, in scan angles. */
const getScanMask = ({ layer, extent }) => {
    const { sector, mask } = LAYERS[layer];
    const isFullDisk = sector === "fullDisk";
    const width = extent.right - extent.left;
    const height = extent.top - extent.bottom;
    const feather = width * (isFullDisk ? FULL_DISK_FEATHER : SECTOR_FEATHER);

    // A full disk reaches the image's edges, where the limb's fade already applies.
    const outset = isFullDisk ? feather : 0;
    return {
        left: extent.left - outset,
        right: extent.right + outset,
        top: extent.top + outset,
        bottom: extent.bottom + height * mask.captionHeight,
        logoRight: extent.left + width * mask.logoWidth,
        logoTop: extent.bottom + height * mask.logoHeight,
        feather
    };
};

export const getMaskUniforms = (scan) => {
    const { left, right, top, bottom, logoRight, logoTop, feather } = getScanMask(scan);
    return {
        maskCenter: [(left + right) / 2, (top + bottom) / 2],
        maskHalfSize: [(right - left) / 2, (top - bottom) / 2],
        logoCorner: [logoRight, logoTop],
        edgeSlope: 1 / feather
    };
};

/** Returns true when no mask or fade reaches into `bounds`, so its image needs no alpha. */
export const isScanOpaque = ({ bounds, ...scan }) => {
    const { left, right, top, bottom, logoRight, logoTop, feather } = getScanMask(scan);
    return getPerimeter(bounds).every((location) => {
        if (getNadirAngle(location, scan.satellite) > FADE_START_ANGLE) return false;

        const { x, y } = getScanAngles(location, scan.satellite);

        // A second feather's width allows for the logo's corner between two samples.
        const isClearOfLogo = Math.max(x - logoRight, y - logoTop) > 2 * feather;
        return (
            isClearOfLogo && Math.min(x - left, right - x, top - y, y - bottom) >= feather
        );
    });
};
