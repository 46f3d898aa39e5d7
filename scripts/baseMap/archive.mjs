import { copyFile, mkdtemp, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";

import { runOgr2ogr } from "./ogr2ogr.mjs";

// A tile unit is 76 m at this zoom, finer than the sources. MapLibre overzooms from here.
const MAX_TILE_ZOOM = 7;

// Slightly beyond Web Mercator's limit, so that Antarctica reaches the last tile's edge.
const CLIP_BOUNDS = ["-180", "-85.06", "180", "85.06"];

const importLayer = async ({ features, layerName, databasePath }) => {
    const directory = path.dirname(databasePath);
    const inputPath = path.join(directory, `${layerName}.geojson`);
    const validPath = path.join(directory, `${layerName}-valid.geojson`);
    await writeFile(inputPath, JSON.stringify({ type: "FeatureCollection", features }));
    // Two passes, because ogr2ogr clips before it repairs, and clipping needs valid input.
    runOgr2ogr(["-makevalid", validPath, inputPath]);
    runOgr2ogr([
        "-append",
        "-nln",
        layerName,
        "-nlt",
        "GEOMETRY",
        "-clipsrc",
        ...CLIP_BOUNDS,
        databasePath,
        validPath
    ]);
};

/** Writes layers of { sourceLayer, minZoom, maxZoom?, features } as one PMTiles archive. */
export const writeArchive = async (layers, outputPath) => {
    const directory = await mkdtemp(path.join(os.tmpdir(), "skyspool-base-map-"));
    try {
        const databasePath = path.join(directory, "layers.gpkg");
        const archivePath = path.join(directory, "tiles.pmtiles");
        const layerOptions = {};
        for (const {
            sourceLayer,
            minZoom,
            maxZoom = MAX_TILE_ZOOM,
            features
        } of layers) {
            const layerName = `${sourceLayer}_${minZoom}`;
            await importLayer({ features, layerName, databasePath });
            layerOptions[layerName] = {
                target_name: sourceLayer,
                minzoom: Math.min(minZoom, MAX_TILE_ZOOM),
                maxzoom: maxZoom
            };
        }

        const creationOptions = {
            NAME: "Skyspool",
            MINZOOM: 0,
            MAXZOOM: MAX_TILE_ZOOM,
            // In tile units, of which 8 make one dp.
            BUFFER: 64,
            SIMPLIFICATION: 2,
            SIMPLIFICATION_MAX_ZOOM: 0.5,
            CONF: JSON.stringify(layerOptions)
        };
        runOgr2ogr([
            ...["-f", "PMTiles", archivePath, databasePath],
            ...Object.entries(creationOptions).flatMap(([name, value]) => [
                "-dsco",
                `${name}=${value}`
            ])
        ]);
        await copyFile(archivePath, outputPath);
    } finally {
        await rm(directory, { recursive: true });
    }
};
