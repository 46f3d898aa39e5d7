import { geoContains, geoDistance } from "d3-geo";
import { createHash } from "node:crypto";
import { readFileSync, readdirSync, statSync } from "node:fs";
import path from "node:path";

import { BASE_MAP_VERSION, CODE_POINT_INTERVALS } from "../../assets/baseMap/manifest.js";
import { SOURCE_LAYERS } from "../../src/utils/baseMap/constants.js";
import { canDrawLabel } from "../../src/utils/mapStyle.js";
import {
    BASE_MAP_DIRECTORY,
    archive,
    getSegments,
    getTileAt,
    listTiles,
    readFeatures
} from "./support/baseMapArchive";

const EARTH_RADIUS_KM = 6371;
const MAX_TILE_ZOOM = 7;

const glyphFileNames = readdirSync(path.join(BASE_MAP_DIRECTORY, "glyphs")).sort(
    (a, b) => parseInt(a, 10) - parseInt(b, 10)
);
const installedPaths = [
    "tiles.pmtiles",
    ...glyphFileNames.map((name) => `glyphs/${name}`)
].map((name) => path.join(BASE_MAP_DIRECTORY, name));

const readAllFeatures = async (sourceLayer, tiles) =>
    (await Promise.all(tiles.map((tile) => readFeatures(sourceLayer, tile)))).flat();

const readLabelNames = async (point, zoom) =>
    (await readFeatures(SOURCE_LAYERS.cities, getTileAt(point, zoom))).map(
        ({ properties }) => properties.name
    );

const isFilled = async (sourceLayer, point, zoom) =>
    (await readFeatures(sourceLayer, getTileAt(point, zoom))).some((feature) =>
        geoContains(feature, point)
    );

describe("files", () => {
    test("take at most 12 MB", () => {
        const byteCount = installedPaths.reduce(
            (sum, file) => sum + statSync(file).size,
            0
        );

        expect(byteCount).toBeLessThanOrEqual(12e6);
    });

    test("match the version that triggers installation", () => {
        const hash = createHash("sha256");
        installedPaths.forEach((file) => hash.update(readFileSync(file)));

        expect(hash.digest("hex")).toMatch(new RegExp(`^${BASE_MAP_VERSION}`));
    });

    test("include the glyph range of every drawable character", () => {
        const getFileName = (codePoint) => {
            const start = codePoint - (codePoint % 256);
            return `${start}-${start + 255}.pbf`;
        };

        expect([...new Set(CODE_POINT_INTERVALS.flat().map(getFileName))]).toEqual(
            glyphFileNames
        );
    });
});

describe("metadata", () => {
    test("has no attribution, which a snapshot would draw over a video", async () => {
        expect(JSON.stringify(await archive.getMetadata())).not.toMatch(/attribution/i);
    });

    test("lists the source layers of the style", async () => {
        const { vector_layers: layers } = await archive.getMetadata();

        expect(layers.map(({ id }) => id).sort()).toEqual(
            Object.values(SOURCE_LAYERS).sort()
        );
    });
});

describe.each([0, 3, 4, MAX_TILE_ZOOM])("fills at zoom %i", (zoom) => {
    test.each([
        ["Kansas", [-98, 38.5]],
        ["Chukotka west of the antimeridian", [179.5, 67.5]],
        ["Chukotka east of the antimeridian", [-179.5, 67.5]],
        ["Antarctica", [60, -84]]
    ])("cover %s with land", async (_, point) => {
        expect(await isFilled(SOURCE_LAYERS.land, point, zoom)).toBe(true);
    });

    test.each([
        ["the Norwegian Sea", [0, 67.5]],
        ["the Atlantic at the latitude of Fiji", [-20, -16.6]],
        ["the Indian Ocean", [70, -10]]
    ])("leave %s empty", async (_, point) => {
        expect(await isFilled(SOURCE_LAYERS.land, point, zoom)).toBe(false);
    });

    test("cover Lake Michigan with water", async () => {
        expect(await isFilled(SOURCE_LAYERS.lakes, [-87, 43.5], zoom)).toBe(true);
    });
});

describe.each([2, 5])("coasts at zoom %i", (zoom) => {
    let segments;

    beforeAll(async () => {
        segments = getSegments(
            await readAllFeatures(SOURCE_LAYERS.coasts, listTiles(zoom))
        );
    });

    test("do not follow the antimeridian", () => {
        const isOnAntimeridian = ([lon]) => Math.abs(Math.abs(lon) - 180) < 0.001;
        const isLong = ([start, end]) => Math.abs(start[1] - end[1]) > 0.1;

        expect(
            segments.filter((ends) => ends.every(isOnAntimeridian) && isLong(ends))
        ).toEqual([]);
    });

    test("do not follow the southern limit of the tiles", () => {
        const isOnLimit = ([, lat]) => lat < -85.04;
        const isLong = ([start, end]) => Math.abs(start[0] - end[0]) > 2;

        expect(segments.filter((ends) => ends.every(isOnLimit) && isLong(ends))).toEqual(
            []
        );
    });
});

describe("state borders", () => {
    test.each([
        ["Four Corners", [-109.0452, 36.999]],
        ["Colorado, Kansas and Nebraska", [-102.0517, 40.0031]],
        ["Arkansas, Missouri and Oklahoma", [-94.6179, 36.4995]],
        ["California, Nevada and Oregon", [-119.9993, 41.9947]],
        ["Alabama, Georgia and Tennessee", [-85.6052, 34.9847]]
    ])("meet within 500 m of the junction of %s", async (_, junction) => {
        const tile = getTileAt(junction, MAX_TILE_ZOOM);
        const vertices = getSegments(
            await readFeatures(SOURCE_LAYERS.states, tile)
        ).flat();
        const distances = vertices.map((vertex) => geoDistance(vertex, junction));

        expect(Math.min(...distances) * EARTH_RADIUS_KM).toBeLessThan(0.5);
    });
});

describe("labels", () => {
    test("use only shipped glyphs", async () => {
        const labels = await readAllFeatures(
            SOURCE_LAYERS.cities,
            listTiles(MAX_TILE_ZOOM)
        );
        const names = labels.map(({ properties }) => properties.name);

        expect(names.length).toBeGreaterThan(50000);
        expect(names.filter((name) => !canDrawLabel(name))).toEqual([]);
    });

    test("name a large city in a wide view", async () => {
        expect(await readLabelNames([-80.19, 25.77], 3)).toContain("Miami");
    });

    test("leave a small town out of a wide view", async () => {
        expect(await readLabelNames([-91.38, 40.4], 4)).not.toContain("Keokuk");
    });

    test("name a small town in a close view", async () => {
        expect(await readLabelNames([-91.38, 40.4], MAX_TILE_ZOOM)).toContain("Keokuk");
    });
});
