import { BASE_MAP_VERSION } from "@/assets/baseMap/manifest.js";
import { FONT_STACK_NAME } from "@/utils/baseMap/constants.js";

import { GLYPH_ASSETS, TILES_ASSET } from "./baseMapAssets.js";

/**
 * Copies the bundled tiles and glyphs to files that MapLibre can read, once for each
 * base map version. Resolves to the URLs that createMapStyle takes.
 */
export const installBaseMap = async ({ fileSystem }) => {
    // Not the cache directory: Android can purge that while the map is reading from it.
    const directory = `${fileSystem.documentDirectory}/baseMap`;
    const glyphDirectory = `${directory}/${FONT_STACK_NAME}`;
    const tilesUri = `${directory}/${BASE_MAP_VERSION}.pmtiles`;

    // The archive gets its final name last, so its presence proves a complete copy.
    if (!(await fileSystem.exists(tilesUri))) {
        const temporaryUri = `${tilesUri}.tmp`;
        await fileSystem.remove(directory);
        await fileSystem.makeDirectory(glyphDirectory);
        for (const [range, asset] of Object.entries(GLYPH_ASSETS)) {
            await fileSystem.copyAsset(asset, `${glyphDirectory}/${range}.pbf`);
        }
        await fileSystem.copyAsset(TILES_ASSET, temporaryUri);
        await fileSystem.move(temporaryUri, tilesUri);
    }

    return {
        tilesUrl: `pmtiles://${tilesUri}`,
        glyphsUrl: `${directory}/{fontstack}/{range}.pbf`
    };
};
