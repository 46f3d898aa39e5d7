import path from "node:path";
import sharp from "sharp";

import { openExportSheet } from "../acceptance/support/exportSteps";
import { KANSAS, createPlaces } from "../support/createPlaces";
import { moveCamera, turnRadarOn, waitForImagery } from "./support/globeSteps";
import { DEVICES, openDevice } from "./support/openDevice";

const OUTPUT_PATH = path.resolve(__dirname, "../../screenshots/screens.jpg");
const SCALE = 1.5;
const WIDTH = DEVICES.regular.viewport.width * SCALE;
const HEIGHT = DEVICES.regular.viewport.height * SCALE;
const GAP = 32;
const CORNER_MASK = Buffer.from(
    `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="56" /></svg>`
);

const roundCorners = (image) =>
    sharp(image)
        .composite([{ input: CORNER_MASK, blend: "dest-in" }])
        .toBuffer();

const writeStrip = async (images) => {
    const inputs = await Promise.all(images.map(roundCorners));
    const width = images.length * (WIDTH + GAP) + GAP;
    await sharp({
        create: { width, height: HEIGHT + 2 * GAP, channels: 3, background: "#2a2e37" }
    })
        .composite(
            inputs.map((input, index) => ({
                input,
                left: GAP + index * (WIDTH + GAP),
                top: GAP
            }))
        )
        .jpeg({ quality: 80, mozjpeg: true })
        .toFile(OUTPUT_PATH);
};

test("README strip", async () => {
    const app = await openDevice("regular", {
        deviceScaleFactor: SCALE,
        settings: { loopLength: 12 },
        storedData: { places: createPlaces([{ name: "Farm", ...KANSAS }]), pinHint: true }
    });

    await moveCamera(app, { lat: 33, lon: -92, zoom: 2.3 });
    await waitForImagery(app);
    const globeImage = await app.capture("readme-globe");

    await app.touch.tap(await app.projectLocation(KANSAS));
    await app.page.getByTestId("rain-line").waitFor();
    const cardImage = await app.capture("readme-card");
    await app.tapControl("button", "Close card");

    await app.tapControl("radio", "Mesoscale 2");
    await turnRadarOn(app);
    await waitForImagery(app, "meso2");
    const radarImage = await app.capture("readme-radar");

    await app.tapControl("switch", "Radar");
    await app.tapControl("radio", "US");
    await moveCamera(app, { lat: 15, lon: -87, zoom: 3.7 });
    await waitForImagery(app);
    await openExportSheet(app);
    await app.waitForMap();
    const exportImage = await app.capture("readme-export");

    await writeStrip([globeImage, radarImage, exportImage, cardImage]);
});
