import env from "../../../env.js";
import { LAYERS, getFixedExtent } from "../../utils/layers.js";
import { parseListing } from "./parseListing.js";
import { SPACECRAFT_NUMBERS, getListingPath } from "./starPaths.js";

const createFrame = ({ layer, satellite, scan, directoryUrl }) => {
    const sizes = scan.files.map(({ fileName, ...size }) => ({
        url: directoryUrl + fileName,
        ...size
    }));
    const { url, width, height } =
        sizes.filter((size) => size.width <= LAYERS[layer].playingWidth).at(-1) ??
        sizes[0];
    return {
        layer,
        satellite,
        scanTime: new Date(scan.timeMs).toISOString(),
        url,
        width,
        height,
        localPath: null,
        bounds: null,
        status: "pending",
        sizes,
        extent: getFixedExtent(layer, satellite),
        ...(scan.nominalCenter && { nominalCenter: scan.nominalCenter })
    };
};

export const listSatelliteFrames = async ({
    httpClient,
    baseUrl,
    layer,
    satellite,
    frameCount,
    signal
}) => {
    const { data, finalUrl } = await httpClient.fetchResource({
        url: baseUrl + getListingPath(layer, SPACECRAFT_NUMBERS[satellite]),
        maxByteCount: env.MAX_LISTING_BYTES,
        signal
    });
    // After a satellite is replaced, its directory redirects to its successor's.
    const directoryUrl = new URL(".", finalUrl).href;
    return parseListing({ html: data, layer, scanCount: frameCount }).map((scan) =>
        createFrame({ layer, satellite, scan, directoryUrl })
    );
};
