import { mixValues, smoothstep } from "./math.mjs";
import { sampleNoise } from "./noise.mjs";
import { sampleBlue, sampleGreen, sampleRed } from "./textures.mjs";

const DEEP_WATER = [0.015, 0.115, 0.195];
const SHALLOW_WATER = [0.025, 0.19, 0.27];
const LAND_BLACK_LEVEL = [0.065, 0.115, 0.095];
const LAND_GAIN = [0.87, 0.79, 0.84];

/** Returns Blue Marble's color as `[red, green, blue]`, graded to resemble GeoColor. */
export const sampleSurface = (lon, lat) => {
    const color = [sampleRed(lon, lat), sampleGreen(lon, lat), sampleBlue(lon, lat)];
    const [red, green, blue] = color;
    const oceanRatio = smoothstep(-0.01, 0.1, (blue - green) / (green + 0.15));
    const lakeRatio = smoothstep(0.06, 0.03, green);
    const waterRatio = Math.max(oceanRatio * smoothstep(0.5, 0.3, red), lakeRatio);
    const shallowRatio = smoothstep(0.1, 0.45, green);
    // Blue Marble has 10 km pixels, too coarse for a mesoscale sector.
    const detail = 1 + 0.045 * sampleNoise(lon * 1.7, lat * 2);
    return color.map((value, channel) =>
        mixValues(
            (LAND_BLACK_LEVEL[channel] + LAND_GAIN[channel] * value) * detail,
            mixValues(DEEP_WATER[channel], SHALLOW_WATER[channel], shallowRatio),
            waterRatio
        )
    );
};
