import sharp from "sharp";

import { getScanLocation } from "../../src/utils/geometry/fixedGrid.js";
import { toRadians } from "../../src/utils/geometry/math.js";
import { SATELLITES } from "../../src/utils/layers.js";
import { clampToUnit, mixValues, smoothstep } from "./math.mjs";
import { sampleSurface } from "./surface.mjs";
import { sampleWeather } from "./weather.mjs";

const HAZE_COLOR = [0.42, 0.52, 0.63];
const CLOUD_COLOR = [0.975, 0.98, 1];
const SHADOW_LENGTH_RADIANS = 0.00011;

/** Returns what does not change with the weather for each pixel that shows the Earth. */
const locatePixels = ({ satellite, extent, width, height }) => {
    const pixels = [];
    for (let index = 0; index < width * height; index += 1) {
        const x = mixValues(extent.left, extent.right, ((index % width) + 0.5) / width);
        const row = Math.floor(index / width);
        const y = mixValues(extent.top, extent.bottom, (row + 0.5) / height);
        const location = getScanLocation({ x, y }, satellite);
        if (!location) continue;
        const { lat, lon } = location;
        const nadirCosine =
            Math.cos(toRadians(lat)) *
            Math.cos(toRadians(lon - SATELLITES[satellite].lon));
        pixels.push({
            index,
            lat,
            // West's scans cross the antimeridian, and the weather needs no seam there.
            lon: lon > 90 ? lon - 360 : lon,
            surface: sampleSurface(lon, lat),
            hazeRatio: 0.5 * smoothstep(0.62, 0.05, nadirCosine) ** 2
        });
    }
    return pixels;
};

/**
 * Returns `(phase)` => a sharp image of a daytime scan on the ABI fixed grid, with black
 * for space. The weather repeats when `phase` grows by 1.
 */
export const createScanRenderer = ({ satellite, extent, width, height }) => {
    const pixels = locatePixels({ satellite, extent, width, height });
    const pixelSize = (extent.right - extent.left) / width;
    const shadowLength = Math.max(1, Math.round(SHADOW_LENGTH_RADIANS / pixelSize));
    // The sun is to the lower left.
    const sunwardOffset = shadowLength * (width - 1);

    return (phase) => {
        const depths = new Float32Array(width * height);
        for (const { index, lon, lat } of pixels) {
            depths[index] = sampleWeather(lon, lat, phase).depth;
        }

        const bytes = new Uint8ClampedArray(width * height * 3);
        for (const { index, surface, hazeRatio } of pixels) {
            const depth = depths[index];
            const slope = depth - (depths[index + sunwardOffset] ?? depth);
            const opacity = clampToUnit(1.1 * (1 - Math.exp(-2 * depth ** 1.25)));
            const surfaceLight = 1 - 0.7 * clampToUnit(-slope);
            const cloudLight =
                0.7 + 0.27 * Math.tanh(0.6 * depth) + 0.16 * Math.tanh(2.8 * slope);
            for (let channel = 0; channel < 3; channel += 1) {
                const value = mixValues(
                    surface[channel] * surfaceLight,
                    CLOUD_COLOR[channel] * cloudLight,
                    opacity
                );
                bytes[index * 3 + channel] =
                    255 * mixValues(value, HAZE_COLOR[channel], hazeRatio);
            }
        }
        return sharp(bytes, { raw: { width, height, channels: 3 } });
    };
};
