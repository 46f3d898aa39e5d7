import sharp from "sharp";

import { colors } from "../../src/theme.js";
import { getFixedExtent } from "../../src/utils/layers.js";
import { createScanRenderer } from "../syntheticEarth/createScanRenderer.mjs";

const DISK_SIZE = 1800;
const GLOW_WIDTH = 100;
const CANVAS_SIZE = DISK_SIZE + 2 * GLOW_WIDTH;

// The unit of these coordinates is the Earth's radius.
const CANVAS_RADIUS = CANVAS_SIZE / DISK_SIZE;
const LIGHTING = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}"
        viewBox="${-CANVAS_RADIUS} ${-CANVAS_RADIUS} ${2 * CANVAS_RADIUS} ${2 * CANVAS_RADIUS}">
        <radialGradient id="atmosphere">
            <stop offset="0.78" stop-color="${colors.accent}" stop-opacity="0"/>
            <stop offset="0.87" stop-color="${colors.accent}" stop-opacity="0.2"/>
            <stop offset="0.9" stop-color="${colors.accent}" stop-opacity="0.62"/>
            <stop offset="0.912" stop-color="#2f8cf0" stop-opacity="0.3"/>
            <stop offset="0.945" stop-color="#2f8cf0" stop-opacity="0.09"/>
            <stop offset="1" stop-color="#2f8cf0" stop-opacity="0"/>
        </radialGradient>
        <radialGradient id="night" gradientUnits="userSpaceOnUse" cx="-0.55" cy="-0.3" r="1.7">
            <stop offset="0.6" stop-opacity="0"/>
            <stop offset="0.78" stop-opacity="0.35"/>
            <stop offset="0.92" stop-opacity="0.78"/>
            <stop offset="1" stop-opacity="0.88"/>
        </radialGradient>
        <circle r="${CANVAS_RADIUS}" fill="url(#atmosphere)"/>
        <circle r="${CANVAS_RADIUS}" fill="url(#night)"/>
    </svg>`;

/** Returns a sharp image of the eastern satellite's full disk, on black. */
export const renderEarth = async () => {
    const renderScan = createScanRenderer({
        satellite: "east",
        extent: getFixedExtent("east_full", "east"),
        width: DISK_SIZE,
        height: DISK_SIZE
    });
    const bytes = await renderScan(0)
        .extend(GLOW_WIDTH)
        .composite([{ input: Buffer.from(LIGHTING) }])
        .png({ compressionLevel: 0 })
        .toBuffer();
    return sharp(bytes);
};
