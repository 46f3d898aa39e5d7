import env from "../../../env.js";
import { LAYERS, SATELLITES, getFixedExtent } from "../../utils/layers.js";
import { createHttpClient } from "../http/createHttpClient.js";
import { createArchiveClient } from "./createArchiveClient.js";
import { createRadarClient } from "./createRadarClient.js";
import { findFrameExtent } from "./findFrameExtent.js";
import { findSectors } from "./findSectors.js";
import { listSatelliteFrames } from "./listSatelliteFrames.js";

/** Returns the client of NOAA's satellite and radar feeds. See docs/data-sources.md. */
export const createImageryService = ({
    imageryBaseUrl = env.IMAGERY_BASE_URL,
    eastArchiveUrl = env.EAST_ARCHIVE_URL,
    westArchiveUrl = env.WEST_ARCHIVE_URL,
    radarBaseUrl = env.RADAR_BASE_URL,
    httpClient = createHttpClient({ retryCount: 1 })
} = {}) => {
    const radar = createRadarClient({ httpClient, baseUrl: radarBaseUrl });
    const archives = {
        east: createArchiveClient({
            httpClient,
            baseUrl: eastArchiveUrl,
            satellite: "east"
        }),
        west: createArchiveClient({
            httpClient,
            baseUrl: westArchiveUrl,
            satellite: "west"
        })
    };

    /** Resolves the newest `frameCount` frames, oldest first. Rejects if there is none. */
    const listFrames = async ({
        layer,
        satellite = "east",
        region,
        frameCount,
        signal
    }) => {
        if (layer === "radar") return radar.listFrames({ region, frameCount, signal });
        if (!LAYERS[layer] || !SATELLITES[satellite]) {
            throw new Error(`Unknown layer ${layer} or satellite ${satellite}`);
        }
        const frames = await listSatelliteFrames({
            httpClient,
            baseUrl: imageryBaseUrl,
            layer,
            satellite: LAYERS[layer].satellite ?? satellite,
            frameCount,
            signal
        });
        // New frames are not in the archive listings that were cached before this poll.
        archives[satellite].clearListings();
        return frames;
    };

    const fetchFrameExtent = async ({ frame, signal }) =>
        getFixedExtent(frame.layer, frame.satellite) ??
        findFrameExtent({ archive: archives[frame.satellite], frame, signal });

    /** `referenceTime` is a recent scan's time. It stands in for the device's clock. */
    const fetchSectors = async ({
        satellite,
        referenceTime = new Date(Date.now()).toISOString(),
        signal
    }) => {
        const archive = archives[satellite];
        archive.clearListings();
        return findSectors({ archive, satellite, referenceTime, signal });
    };

    return {
        listFrames,
        fetchFrameExtent,
        fetchSectors,
        getRadarImageUrl: radar.getImageUrl
    };
};
