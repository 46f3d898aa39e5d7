import env from "../../../env.js";
import { getAbiTimeFields } from "./abiTime.js";
import { createRequestCache } from "./createRequestCache.js";
import { parseArchiveListing } from "./parseArchiveListing.js";
import { parseScanCenter } from "./parseScanCenter.js";
import { MESOSCALE_NUMBERS, SPACECRAFT_NUMBERS } from "./starPaths.js";

const HEADER_BYTE_COUNT = 128 * 1024;
// A proxy may ignore `Range` and send the whole file, which has about 350 kB.
const MAX_FILE_BYTE_COUNT = 1e6;
const MAX_LISTING_COUNT = 6;
const MAX_CENTER_COUNT = 4 * env.MAX_LOOP_LENGTH;

export const getArchivePrefix = ({ layer, satellite, timeMs }) => {
    const { year, dayOfYear, hour } = getAbiTimeFields(timeMs);
    return (
        `ABI-L2-CMIPM/${year}/${dayOfYear}/${hour}/OR_ABI-L2-CMIPM` +
        `${MESOSCALE_NUMBERS[layer]}-M6C13_G${SPACECRAFT_NUMBERS[satellite]}_s`
    );
};

/** Reads one satellite's mesoscale scans in NOAA's archive, and caches the results. */
export const createArchiveClient = ({ httpClient, baseUrl, satellite }) => {
    const fetchListing = async (prefix) => {
        const { data } = await httpClient.fetchResource({
            url: `${baseUrl}/?list-type=2&prefix=${prefix}`,
            maxByteCount: env.MAX_XML_BYTES
        });
        return parseArchiveListing({ xml: data, prefix });
    };

    const fetchCenter = async (key) => {
        const { data } = await httpClient.fetchResource({
            url: `${baseUrl}/${key}`,
            responseType: "arraybuffer",
            headers: { Range: `bytes=0-${HEADER_BYTE_COUNT - 1}` },
            maxByteCount: MAX_FILE_BYTE_COUNT
        });
        return parseScanCenter(new Uint8Array(data));
    };

    const listings = createRequestCache({
        fetchValue: fetchListing,
        maxEntryCount: MAX_LISTING_COUNT
    });
    const centers = createRequestCache({
        fetchValue: fetchCenter,
        maxEntryCount: MAX_CENTER_COUNT
    });

    return {
        /** Resolves the scans of the hour that contains `timeMs`, oldest first. */
        listHourScans: ({ layer, timeMs, signal }) =>
            listings.getValue(getArchivePrefix({ layer, satellite, timeMs }), signal),
        fetchScanCenter: ({ key, signal }) => centers.getValue(key, signal),
        clearListings: listings.clearValues
    };
};
