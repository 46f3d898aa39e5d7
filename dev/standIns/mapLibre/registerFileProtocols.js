import { addProtocol } from "maplibre-gl";
import { FileSource, PMTiles, Protocol } from "pmtiles";

import { assertImageSize, assertNativeLimit } from "./nativeLimits";

// maplibre-gl never passes file: URLs to a custom protocol, so they get this prefix.
const FILE_PREFIX = "device://";
const PMTILES_PREFIX = "pmtiles://";
const TILE_PATH_PATTERN = /\/\d+\/\d+\/\d+\.\w+$/;

export const transformRequest = (url) => ({
    url: url.startsWith("file:///") ? `${FILE_PREFIX}${url}` : url
});

/** Makes maplibre-gl read file:/// and pmtiles://file:/// URLs from `fileSystem`. */
export const registerFileProtocols = ({ fileSystem, onImageDecoded }) => {
    const pmtilesProtocol = new Protocol({ metadata: true });
    const archiveLoads = new Map();

    const readFile = async (uri) => {
        assertNativeLimit(await fileSystem.exists(uri), `${uri} does not exist`);
        return fileSystem.readBytes(uri);
    };

    const readImage = async (uri) => {
        const blob = new Blob([await readFile(uri)]);
        const image = await createImageBitmap(blob).catch(() => null);
        assertNativeLimit(image, `${uri} is not a complete image`);
        assertImageSize(uri, image);
        onImageDecoded(uri, { width: image.width, height: image.height });
        return image;
    };

    const readGlyphs = async (uri) => {
        try {
            return (await readFile(uri)).buffer;
        } catch (error) {
            // maplibre-gl would only warn, and draw the text with a browser font.
            reportError(error);
            throw error;
        }
    };

    const loadArchive = async (uri) => {
        const file = new File([await readFile(uri)], uri);
        pmtilesProtocol.add(new PMTiles(new FileSource(file)));
    };

    addProtocol("device", async ({ url, type }) => {
        const uri = url.slice(FILE_PREFIX.length);
        if (type === "image") return { data: await readImage(uri) };
        return { data: await readGlyphs(uri) };
    });

    addProtocol("pmtiles", async (request, abortController) => {
        const uri = request.url
            .slice(PMTILES_PREFIX.length)
            .replace(TILE_PATH_PATTERN, "");
        if (!archiveLoads.has(uri)) archiveLoads.set(uri, loadArchive(uri));
        await archiveLoads.get(uri);
        return pmtilesProtocol.tilev4(request, abortController);
    });
};
