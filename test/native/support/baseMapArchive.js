import { VectorTile } from "@mapbox/vector-tile";
import { readFileSync } from "node:fs";
import path from "node:path";
import Pbf from "pbf";
import { PMTiles } from "pmtiles";

import { ROOT_DIRECTORY } from "./project";

export const BASE_MAP_DIRECTORY = path.join(ROOT_DIRECTORY, "assets/baseMap");

const bytes = new Uint8Array(
    readFileSync(path.join(BASE_MAP_DIRECTORY, "tiles.pmtiles"))
);

export const archive = new PMTiles({
    getKey: () => "tiles.pmtiles",
    getBytes: async (offset, length) => ({
        data: bytes.buffer.slice(offset, offset + length)
    })
});

/** Returns the GeoJSON features of one source layer in the tile at { z, x, y }. */
export const readFeatures = async (sourceLayer, { z, x, y }) => {
    const tile = await archive.getZxy(z, x, y);
    const layer = tile && new VectorTile(new Pbf(tile.data)).layers[sourceLayer];
    return Array.from({ length: layer?.length ?? 0 }, (_, index) =>
        layer.feature(index).toGeoJSON(x, y, z)
    );
};

export const getTileAt = ([lon, lat], z) => ({
    z,
    x: Math.floor(((lon + 180) / 360) * 2 ** z),
    y: Math.floor(
        (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * 2 ** z
    )
});

export const listTiles = (z) =>
    Array.from({ length: 4 ** z }, (_, index) => ({
        z,
        x: index % 2 ** z,
        y: Math.floor(index / 2 ** z)
    }));

/** Returns the [start, end] pairs of line features. */
export const getSegments = (features) =>
    features
        .flatMap(({ geometry: { type, coordinates } }) =>
            type === "LineString" ? [coordinates] : coordinates
        )
        .flatMap((line) => line.slice(1).map((end, index) => [line[index], end]));
