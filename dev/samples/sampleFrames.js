import env from "../../env.js";
import { LAYERS, RADAR_REGIONS, getFixedExtent } from "../../src/utils/layers.js";
import byteCounts from "./byteCounts.json";
import {
    PHASE_COUNT,
    SAMPLE_SIZES,
    getFrameFileName,
    getRadarFileName
} from "./sampleLayers.js";

const SAMPLES_PATH = "/samples/";
const REGION_IMAGE_SIZE = { width: 1400, height: 900 };

const PENDING_FRAME = { localPath: null, bounds: null, status: "pending", extent: null };

const getPhaseIndex = (scanTime, intervalMs) =>
    Math.round(Date.parse(scanTime) / intervalMs) % PHASE_COUNT;

export const createSatelliteFrame = ({ layer, satellite, scanTime }) => {
    const { sector, pollIntervalMs } = LAYERS[layer];
    const phaseIndex = getPhaseIndex(scanTime, pollIntervalMs);
    const sizes = SAMPLE_SIZES[sector].map(({ width, height }) => {
        const fileName = getFrameFileName({ layer, satellite, phaseIndex, width });
        const url = `${SAMPLES_PATH}${fileName}?time=${scanTime}`;
        return { url, width, height, byteCount: byteCounts[fileName] };
    });
    const { url, width, height } = sizes.at(-1);
    const extent = getFixedExtent(layer, satellite);
    return {
        ...PENDING_FRAME,
        layer,
        satellite,
        scanTime,
        url,
        width,
        height,
        sizes,
        extent
    };
};

/** `fetchSample` crops the mosaic to the URL's box. Its weather is the CONUS layer's. */
export const getRadarImageUrl = ({ scanTime, bounds: { w, s, e, n }, width, height }) => {
    const fileName = getRadarFileName(
        getPhaseIndex(scanTime, env.CONUS_POLL_INTERVAL_MS)
    );
    const query = `bbox=${w},${s},${e},${n}&width=${width}&height=${height}&time=${scanTime}`;
    return `${SAMPLES_PATH}${fileName}?${query}`;
};

/** The inverse of `getRadarImageUrl`. Returns null for any other URL. */
export const parseRadarImageUrl = (url) => {
    const [mosaicUrl, query] = url.split("?");
    const parameters = new URLSearchParams(query);
    if (!url.startsWith(SAMPLES_PATH) || !parameters.has("bbox")) return null;
    const [w, s, e, n] = parameters.get("bbox").split(",").map(Number);
    return {
        mosaicUrl,
        bounds: { w, s, e, n },
        width: Number(parameters.get("width")),
        height: Number(parameters.get("height"))
    };
};

export const createRadarFrame = ({ region, scanTime }) => {
    const bounds = RADAR_REGIONS[region];
    return {
        ...PENDING_FRAME,
        ...REGION_IMAGE_SIZE,
        layer: "radar",
        satellite: null,
        region,
        scanTime,
        bounds,
        url: getRadarImageUrl({ scanTime, bounds, ...REGION_IMAGE_SIZE }),
        sizes: []
    };
};
