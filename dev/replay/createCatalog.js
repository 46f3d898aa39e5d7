import { SPACECRAFT_NUMBERS } from "../../src/services/imagery/starPaths.js";
import { formatArchiveKey, formatFileName } from "./formatNames.js";
import { padFrameImage } from "./frameImages.js";

/** Returns the in-memory content that the routes serve. */
export const createCatalog = ({ areImagesPadded }) => {
    const directories = new Map();
    const archiveFiles = new Map();
    const capabilitiesDocuments = new Map();
    const radarScans = [];

    const getDirectory = ({ layer, satellite }) => {
        const id = `${satellite}/${layer}`;
        if (!directories.has(id)) {
            const spacecraftNumber = SPACECRAFT_NUMBERS[satellite];
            directories.set(id, {
                layer,
                spacecraftNumber,
                files: new Map(),
                listing: null
            });
        }
        return directories.get(id);
    };

    const addFrameFile = (frame) => {
        const directory = getDirectory(frame);
        const file = { spacecraftNumber: directory.spacecraftNumber, ...frame };
        const fileName = formatFileName(file);
        const bytes = areImagesPadded ? padFrameImage(file) : file.bytes;
        directory.files.set(fileName, { ...file, bytes });
        directory.listing = null;
        return fileName;
    };

    /** `getBytes` defers a file's 350 kB until it is requested. */
    const addArchiveFile = ({ layer, satellite, timeMs, getBytes }) => {
        const key = formatArchiveKey({ layer, satellite, timeMs });
        archiveFiles.set(key, { timeMs, getBytes });
        return key;
    };

    const addRadarScan = (scan) => radarScans.push(scan);

    const listRadarScans = (region) =>
        radarScans
            .filter((scan) => scan.region === region)
            .sort((a, b) => a.timeMs - b.timeMs);

    return {
        archiveFiles,
        capabilitiesDocuments,
        getDirectory,
        addFrameFile,
        addArchiveFile,
        addRadarScan,
        listRadarScans
    };
};
