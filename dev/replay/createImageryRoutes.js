import { gzipSync } from "node:zlib";

import {
    SPACECRAFT_NUMBERS,
    getListingPath
} from "../../src/services/imagery/starPaths.js";
import { LAYERS, SATELLITES } from "../../src/utils/layers.js";
import { createListingEntries } from "./createListingEntries.js";
import { formatListing } from "./formatListing.js";

const PATH_PATTERN = /^(\/GOES\d+\/.*\/)([^/]*)$/;

const SERIES = Object.keys(SATELLITES).flatMap((satellite) =>
    Object.keys(LAYERS)
        .filter((layer) => (LAYERS[layer].satellite ?? satellite) === satellite)
        .map((layer) => ({ layer, satellite }))
);

/** Serves STAR's directories: index pages, JPEGs, and redirects to another spacecraft. */
export const createImageryRoutes = ({ catalog, areListingsPadded }) => {
    const getListing = (directory, directoryPath) => {
        if (!directory.listing) {
            const { files } = directory;
            const entries = createListingEntries({ files, isPadded: areListingsPadded });
            const body = Buffer.from(formatListing({ directoryPath, entries }));
            directory.listing = {
                contentType: "text/html",
                body,
                gzipBody: gzipSync(body)
            };
        }
        return directory.listing;
    };

    const getImage = (directory, fileName) => {
        const file = directory.files.get(fileName);
        return file ? { contentType: "image/jpeg", body: file.bytes } : null;
    };

    return (url) => {
        const [, requestedPath, fileName] = PATH_PATTERN.exec(url.pathname) ?? [];
        for (const { layer, satellite } of SERIES) {
            const directory = catalog.getDirectory({ layer, satellite });
            const currentPath = getListingPath(layer, directory.spacecraftNumber);
            if (requestedPath === currentPath) {
                return fileName
                    ? getImage(directory, fileName)
                    : getListing(directory, currentPath);
            }
            if (requestedPath === getListingPath(layer, SPACECRAFT_NUMBERS[satellite])) {
                return { status: 301, headers: { Location: currentPath + fileName } };
            }
        }
        return null;
    };
};
