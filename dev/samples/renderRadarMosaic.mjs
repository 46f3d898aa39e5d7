import sharp from "sharp";

import { mixValues, smoothstep } from "../../scripts/syntheticEarth/math.mjs";
import { sampleWeather } from "../../scripts/syntheticEarth/weather.mjs";
import { radarColors } from "../../src/theme.js";
import { projectBounds, webMercator } from "./mercator.js";
import { RADAR_MOSAIC_BOUNDS } from "./sampleLayers.js";

const MOSAIC_WIDTH = 2900;
const MIN_REFLECTIVITY = 10;
const REFLECTIVITY_STEP = 5;

// Ellipses, in degrees, that stand for the range of the radar networks.
const COVERAGE_AREAS = [
    { lat: 37, lon: -96, latRadius: 17, lonRadius: 34 },
    { lat: 61, lon: -152, latRadius: 7, lonRadius: 15 },
    { lat: 20, lon: -156, latRadius: 5, lonRadius: 6 },
    { lat: 18, lon: -66.5, latRadius: 4, lonRadius: 4 }
];

const colorBytes = radarColors.map((color) => Buffer.from(`${color.slice(1)}ff`, "hex"));

const getCoverage = (lon, lat) => {
    let coverage = 0;
    for (const area of COVERAGE_AREAS) {
        const x = (lon - area.lon) / area.lonRadius;
        const y = (lat - area.lat) / area.latRadius;
        coverage = Math.max(coverage, smoothstep(1, 0.8, x * x + y * y));
    }
    return coverage;
};

/** Returns a sharp image of the reflectivity over `RADAR_MOSAIC_BOUNDS`. */
export const renderRadarMosaic = (phase) => {
    const { left, right, top, bottom } = projectBounds(RADAR_MOSAIC_BOUNDS);
    const { w, e } = RADAR_MOSAIC_BOUNDS;
    const width = MOSAIC_WIDTH;
    const height = Math.round((width * (top - bottom)) / (right - left));
    const bytes = Buffer.alloc(width * height * 4);

    for (let row = 0; row < height; row += 1) {
        const [, lat] = webMercator.inverse([
            0,
            mixValues(top, bottom, (row + 0.5) / height)
        ]);
        for (let column = 0; column < width; column += 1) {
            const lon = mixValues(w, e, (column + 0.5) / width);
            const coverage = getCoverage(lon, lat);
            if (coverage === 0) continue;
            const reflectivity = coverage * sampleWeather(lon, lat, phase).reflectivity;
            if (reflectivity < MIN_REFLECTIVITY) continue;
            const colorIndex = Math.min(
                colorBytes.length - 1,
                Math.floor((reflectivity - MIN_REFLECTIVITY) / REFLECTIVITY_STEP)
            );
            bytes.set(colorBytes[colorIndex], (row * width + column) * 4);
        }
    }
    return sharp(bytes, { raw: { width, height, channels: 4 } });
};
