import proj4 from "proj4";

import env from "../../../env.js";
import { clampValue } from "../../utils/geometry/math.js";
import { RADAR_REGIONS } from "../../utils/layers.js";
import { parseRadarTimes } from "./parseRadarTimes.js";

const MAX_IMAGE_SIZE = 4096;
const REGION_IMAGE_WIDTH = 2048;

const webMercator = proj4("EPSG:3857");

const getRadarLayerName = (region) => `${region}_cref_qcd`;

/** Returns [minX, minY, maxX, maxY] in whole meters. */
const projectBounds = ({ w, s, e, n }) =>
    [...webMercator.forward([w, s]), ...webMercator.forward([e, n])].map(Math.round);

const clampImageSize = (size) => clampValue(Math.round(size), 1, MAX_IMAGE_SIZE);

const getRegionImageSize = (region) => {
    const [minX, minY, maxX, maxY] = projectBounds(RADAR_REGIONS[region]);
    const height = Math.round((REGION_IMAGE_WIDTH * (maxY - minY)) / (maxX - minX));
    return { width: REGION_IMAGE_WIDTH, height };
};

export const createRadarClient = ({ httpClient, baseUrl }) => {
    const getRequestUrl = (region, parameters) => {
        const query = new URLSearchParams({
            service: "WMS",
            version: "1.3.0",
            ...parameters
        });
        return `${baseUrl}/geoserver/${region}/${getRadarLayerName(region)}/ows?${query}`;
    };

    /** `scanTime` must be a listed time: any other gives an image that looks like no rain. */
    const getImageUrl = ({ region, scanTime, bounds, width, height }) =>
        getRequestUrl(region, {
            request: "GetMap",
            layers: getRadarLayerName(region),
            styles: "",
            crs: "EPSG:3857",
            bbox: projectBounds(bounds).join(","),
            width: clampImageSize(width),
            height: clampImageSize(height),
            format: "image/png",
            transparent: "true",
            time: scanTime
        });

    const listFrames = async ({ region = "conus", frameCount = Infinity, signal }) => {
        const bounds = RADAR_REGIONS[region];
        if (!bounds) throw new Error(`Unknown radar region ${region}`);
        const { data } = await httpClient.fetchResource({
            url: getRequestUrl(region, { request: "GetCapabilities" }),
            maxByteCount: env.MAX_XML_BYTES,
            signal
        });
        const size = getRegionImageSize(region);
        return parseRadarTimes({ xml: data, layerName: getRadarLayerName(region) })
            .slice(-frameCount)
            .map((scanTime) => ({
                layer: "radar",
                region,
                scanTime,
                url: getImageUrl({ region, scanTime, bounds, ...size }),
                ...size,
                localPath: null,
                bounds: { ...bounds },
                status: "pending"
            }));
    };

    return { listFrames, getImageUrl };
};
