import { LAYERS } from "../../src/utils/layers.js";

// The typical byte count of each listed width, the scan interval and the usual latency.
const SECTOR_FORMATS = {
    conus: {
        aspectRatio: 5 / 3,
        defaultWidth: 625,
        byteCounts: { 416: 13e4, 625: 28e4, 1250: 9e5, 2500: 3e6, 5000: 1e7, 10000: 3e7 },
        intervalMinutes: 5,
        latencyMinutes: 4
    },
    fullDisk: {
        aspectRatio: 1,
        defaultWidth: 678,
        byteCounts: {
            339: 12e4,
            678: 45e4,
            1808: 25e5,
            5424: 16e6,
            10848: 5e7,
            21696: 15e7
        },
        intervalMinutes: 10,
        latencyMinutes: 16
    },
    mesoscale: {
        aspectRatio: 1,
        defaultWidth: 1000,
        byteCounts: { 250: 6e4, 500: 2e5, 1000: 67e4, 2000: 2e6 },
        intervalMinutes: 1,
        latencyMinutes: 1
    }
};

export const getSectorFormat = (layer) => SECTOR_FORMATS[LAYERS[layer].sector];

export const getListedWidths = (layer) =>
    Object.keys(getSectorFormat(layer).byteCounts).map(Number);

export const getImageHeight = (layer, width) =>
    Math.round(width / getSectorFormat(layer).aspectRatio);
