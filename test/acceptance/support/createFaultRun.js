import { MINUTE_MS } from "@/utils/durations";

import { startReplayServer } from "../../../dev/replayServer";
import { createPlaces } from "../../support/createPlaces";
import { VIEWPORTS, openApp } from "./openApp";

const START_TIME = Date.parse("2026-10-07T17:00:00Z");
const SCAN_INTERVAL_MS = 5 * MINUTE_MS;
const GRAY_LEVEL_STEP = 8;

export const LAYER_WIDTHS = { conus: 625, east_full: 339, meso1: 250 };
export const LOOP_LENGTH = 6;
export const PLACES = createPlaces([{ name: "Farm" }, { name: "Cabin" }]);

const getScanTime = (index) =>
    new Date(START_TIME + index * SCAN_INTERVAL_MS).toISOString();

// Each scan is one flat gray, from which its time can be read back.
const getGrayLevel = (index) => (index + 1) * GRAY_LEVEL_STEP;

export const getScanTimeOfGrayLevel = (level) =>
    getScanTime(Math.round(level / GRAY_LEVEL_STEP) - 1);

// Runs in the page. Reads the time on screen and the center of the image under it.
const readDisplayedFrame = async () => {
    const { fileSystem, mapLibre } = window.skyspool.services;
    const utcTime = document.body.innerText.match(/(\d\d:\d\d) UTC/)?.[1];
    const source = mapLibre
        .getImageSources()
        .find(({ id, isVisible }) => id.startsWith("loop-") && isVisible);
    if (!utcTime || !source) return null;

    const image = await createImageBitmap(
        new Blob([await fileSystem.readBytes(source.url)])
    );
    const context = new OffscreenCanvas(1, 1).getContext("2d");
    context.drawImage(image, -Math.floor(image.width / 2), -Math.floor(image.height / 2));
    return { utcTime, grayLevel: context.getImageData(0, 0, 1, 1).data[0] };
};

/** The whole app on the real services, against a feed that the test can extend. */
export const createFaultRun = async () => {
    const server = await startReplayServer();
    server.moveSector({ layer: "meso1", satellite: "east", lat: 37, lon: -96 });
    let scanCount = 0;

    const publishScan = async () => {
        const scanTime = getScanTime(scanCount);
        const color = `#${getGrayLevel(scanCount).toString(16).padStart(2, "0").repeat(3)}`;
        scanCount += 1;
        for (const [layer, width] of Object.entries(LAYER_WIDTHS)) {
            await server.publishFrame({ layer, scanTime, widths: [width], color });
        }
        await server.publishRadarScan({ region: "conus", scanTime, color: "#00ff00" });
        return scanTime;
    };
    while (scanCount < LOOP_LENGTH) await publishScan();

    const app = await openApp({
        viewport: VIEWPORTS.small,
        reducedMotion: "reduce",
        clock: getScanTime(LOOP_LENGTH),
        options: { mode: "replay", replayUrl: server.url },
        storedData: {
            settings: { onboarded: true, loopLength: LOOP_LENGTH },
            places: PLACES
        }
    });

    return {
        app,
        server,
        publishScan,
        readDisplayedFrame: () => app.page.evaluate(readDisplayedFrame)
    };
};
