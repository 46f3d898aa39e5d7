import { readFileSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";

import byteCounts from "../../dev/samples/byteCounts.json";
import { PHASE_COUNT } from "../../dev/samples/sampleLayers";
import { createFakeImageryService } from "../../dev/standIns/createFakeImageryService";

const PUBLIC_DIRECTORY = path.resolve(__dirname, "../../dev/public");
const MAX_TOTAL_BYTE_COUNT = 15e6;

const FEEDS = ["east", "west"].flatMap((satellite) =>
    ["conus", `${satellite}_full`, "meso1", "meso2"].map((layer) => ({
        layer,
        satellite
    }))
);

const readSample = (url) => readFileSync(path.join(PUBLIC_DIRECTORY, url.split("?")[0]));

const getMeanDifference = (first, second) =>
    first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) /
    first.length;

test("the samples stay within their size limit", () => {
    const totalByteCount = Object.values(byteCounts).reduce((sum, count) => sum + count);

    expect(totalByteCount).toBeLessThanOrEqual(MAX_TOTAL_BYTE_COUNT);
});

describe.each(FEEDS)("$layer from $satellite", (feed) => {
    const listCycle = () =>
        createFakeImageryService().listFrames({ ...feed, frameCount: PHASE_COUNT + 1 });

    test("each listed source has its listed dimensions and byte count", async () => {
        for (const { url, ...expected } of (await listCycle()).flatMap(
            ({ sizes }) => sizes
        )) {
            const { width, height, size } = await sharp(readSample(url)).metadata();

            expect({ width, height, byteCount: size }).toEqual(expected);
        }
    });

    test("the weather moves by similar amounts through a whole cycle", async () => {
        const images = await Promise.all(
            (await listCycle()).map(({ sizes }) =>
                sharp(readSample(sizes[0].url)).greyscale().raw().toBuffer()
            )
        );

        const steps = images
            .slice(1)
            .map((image, index) => getMeanDifference(image, images[index]));

        expect(Math.max(...steps)).toBeLessThan(1.5 * Math.min(...steps));
    });
});
