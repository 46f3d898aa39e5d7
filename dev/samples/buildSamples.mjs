import { mkdir, rm, writeFile } from "node:fs/promises";

import { createScanRenderer } from "../../scripts/syntheticEarth/createScanRenderer.mjs";
import { LAYERS, SATELLITES, getFixedExtent } from "../../src/utils/layers.js";
import { createAnnotations } from "./createAnnotations.mjs";
import { renderRadarMosaic } from "./renderRadarMosaic.mjs";
import {
    PHASE_COUNT,
    SAMPLE_SIZES,
    SECTOR_CENTERS,
    getFrameFileName,
    getRadarFileName,
    getSectorExtent
} from "./sampleLayers.js";

const OUTPUT_DIRECTORY = new URL("../public/samples/", import.meta.url);
const BYTE_COUNTS_FILE = new URL("byteCounts.json", import.meta.url);
const JPEG_OPTIONS = { quality: 74, mozjpeg: true };

const byteCounts = {};

const writeSample = async (fileName, image) => {
    const bytes = await image.toBuffer();
    await writeFile(new URL(fileName, OUTPUT_DIRECTORY), bytes);
    byteCounts[fileName] = bytes.length;
};

const buildLayer = async (layer, satellite) => {
    const sizes = SAMPLE_SIZES[LAYERS[layer].sector];
    const extent =
        getFixedExtent(layer, satellite) ??
        getSectorExtent(SECTOR_CENTERS[satellite][layer], satellite);
    const renderScan = createScanRenderer({ satellite, extent, ...sizes.at(-1) });

    for (let phaseIndex = 0; phaseIndex < PHASE_COUNT; phaseIndex += 1) {
        const scan = renderScan(phaseIndex / PHASE_COUNT);
        for (const { width, height } of sizes) {
            const annotations = await createAnnotations({
                layer,
                satellite,
                width,
                height
            });
            await writeSample(
                getFrameFileName({ layer, satellite, phaseIndex, width }),
                scan
                    .clone()
                    .resize(width, height, { fit: "fill" })
                    .composite(annotations)
                    .jpeg(JPEG_OPTIONS)
            );
        }
    }
};

const buildRadar = async () => {
    for (let phaseIndex = 0; phaseIndex < PHASE_COUNT; phaseIndex += 1) {
        await writeSample(
            getRadarFileName(phaseIndex),
            renderRadarMosaic(phaseIndex / PHASE_COUNT).png({
                colors: 16,
                dither: 0,
                effort: 1
            })
        );
    }
};

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(OUTPUT_DIRECTORY, { recursive: true });

for (const [layer, definition] of Object.entries(LAYERS)) {
    const satellites = definition.satellite
        ? [definition.satellite]
        : Object.keys(SATELLITES);
    for (const satellite of satellites) await buildLayer(layer, satellite);
}
await buildRadar();
await writeFile(BYTE_COUNTS_FILE, `${JSON.stringify(byteCounts, null, 4)}\n`);

const totalByteCount = Object.values(byteCounts).reduce((sum, count) => sum + count, 0);
console.log(`Wrote ${totalByteCount} bytes to ${OUTPUT_DIRECTORY.pathname}`);
