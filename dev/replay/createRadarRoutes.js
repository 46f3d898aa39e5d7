import { RADAR_REGIONS } from "../../src/utils/layers.js";
import { createServiceException } from "./errorResponses.js";
import { formatCapabilities } from "./formatCapabilities.js";
import { renderRadarImage } from "./renderRadarImage.js";

const PATH_PATTERN = /^\/geoserver\/([a-z]+)\/\1_cref_qcd\/ows$/;
const MAX_TIME_COUNT = 60;
const MAX_IMAGE_SIZE = 4096;
const BASE_REFLECTIVITY_OFFSET_MS = -31000;

const isImageSize = (size) =>
    Number.isInteger(size) && size > 0 && size <= MAX_IMAGE_SIZE;

const getCapabilities = (region, scans, capturedDocument) => {
    if (capturedDocument && scans.length === 0) {
        return { contentType: "text/xml", body: capturedDocument };
    }
    const listTimes = (offsetMs) =>
        scans.map((scan) => new Date(scan.timeMs + offsetMs).toISOString());
    // As in the real document, another layer with other times comes first.
    const body = formatCapabilities([
        { name: `${region}_bref_qcd`, times: listTimes(BASE_REFLECTIVITY_OFFSET_MS) },
        { name: `${region}_cref_qcd`, times: listTimes(0) }
    ]);
    return { contentType: "text/xml", body };
};

const getMap = async (region, scans, query) => {
    const box = (query.bbox ?? "").split(",").map(Number);
    const [width, height] = [Number(query.width), Number(query.height)];
    const checks = {
        layers: query.layers === `${region}_cref_qcd`,
        crs: query.crs === "EPSG:3857",
        format: query.format === "image/png",
        transparent: query.transparent === "true",
        bbox: box.length === 4 && box[0] < box[2] && box[1] < box[3],
        width: isImageSize(width),
        height: isImageSize(height)
    };
    const invalidName = Object.keys(checks).find((name) => !checks[name]);
    if (invalidName) return createServiceException(`Invalid parameter ${invalidName}`);

    const bytes = scans.find((scan) => scan.timeMs === Date.parse(query.time))?.bytes;
    const bounds = RADAR_REGIONS[region];
    const body = await renderRadarImage({ bytes, bounds, box, width, height });
    return { contentType: "image/png", body };
};

/** Serves the WMS endpoint of each radar region. */
export const createRadarRoutes =
    ({ catalog }) =>
    (url) => {
        const region = PATH_PATTERN.exec(url.pathname)?.[1];
        if (!RADAR_REGIONS[region]) return null;
        const scans = catalog.listRadarScans(region).slice(-MAX_TIME_COUNT);
        const query = Object.fromEntries(url.searchParams);
        if (query.request === "GetCapabilities") {
            return getCapabilities(
                region,
                scans,
                catalog.capabilitiesDocuments.get(region)
            );
        }
        if (query.request === "GetMap") return getMap(region, scans, query);
        return createServiceException("Invalid parameter request");
    };
