import { getFixedExtent, getMesoscaleExtent } from "@/utils/layers";
import { getPollIntervalMs } from "@/utils/loopStatus";

export const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0, 0xff, 0xd9);
export const PNG_BYTES = Uint8Array.from(
    Buffer.from("89504e470d0a1a0a0000000049454e44ae426082", "hex")
);

const SOURCE_WIDTHS = {
    conus: [625, 1250, 2500, 5000],
    east_full: [678, 1808, 5424],
    west_full: [678, 1808, 5424],
    meso1: [1000, 2000],
    meso2: [1000, 2000]
};
const RADAR_SCAN_COUNT = 60;

/** A response with the parts of the Fetch API that the fake file system reads. */
export const createResponse = (bytes, status = 200) => {
    const chunks = [bytes];
    const read = async () => ({ done: chunks.length === 0, value: chunks.shift() });
    return { ok: status === 200, status, body: { getReader: () => ({ read }) } };
};

export const waitForAbort = (signal) =>
    new Promise((resolve, reject) =>
        signal.addEventListener("abort", () => reject(new Error("Aborted")))
    );

const listScanTimes = (layer, count, latestTime) => {
    const intervalMs = getPollIntervalMs(layer);
    const newestTime = Math.floor(latestTime / intervalMs) * intervalMs;
    return Array.from({ length: count }, (_, index) =>
        new Date(newestTime - (count - 1 - index) * intervalMs).toISOString()
    );
};

const createFrame = ({ layer, satellite, scanTime }) => ({
    layer,
    satellite,
    scanTime,
    status: "pending",
    localPath: null,
    extent: layer === "radar" ? null : getFixedExtent(layer, satellite),
    sizes: SOURCE_WIDTHS[layer]?.map((width) => ({
        url: `stub://${layer}/${satellite}/${scanTime}/${width}`,
        width,
        height: width,
        byteCount: JPEG_BYTES.length
    }))
});

/**
 * An imagery service and its downloads without a network, for tests with fake timers.
 * Each layer has one scan per interval. Assign to the `override…` fields to add faults.
 */
export const createStubFeed = () => {
    const feed = {
        listings: [],
        downloadedUrls: [],
        latencyMs: 0,
        getSectorCenter: () => ({ x: -0.04, y: 0.1 }),
        overrideListing: () => undefined,
        overrideDownload: () => undefined
    };

    feed.imageryService = {
        listFrames: async (request) => {
            const { layer, satellite, frameCount = RADAR_SCAN_COUNT } = request;
            feed.listings.push(request);
            const frames = listScanTimes(
                layer,
                frameCount,
                Date.now() - feed.latencyMs
            ).map((scanTime) => createFrame({ layer, satellite, scanTime }));
            return feed.overrideListing(request, frames) ?? frames;
        },
        fetchFrameExtent: async ({ frame }) =>
            getMesoscaleExtent(feed.getSectorCenter(frame)),
        fetchSectors: async () => [],
        getRadarImageUrl: ({ region, scanTime, bounds, width }) =>
            `stub://radar/${region}/${scanTime}/${Object.values(bounds)}/${width}`
    };

    feed.fetchResponse = async (url, { signal }) => {
        feed.downloadedUrls.push(url);
        const bytes = url.startsWith("stub://radar") ? PNG_BYTES : JPEG_BYTES;
        return feed.overrideDownload(url, signal) ?? createResponse(bytes);
    };

    return feed;
};
