import { isLocationInView, projectLocation } from "@/utils/geometry/camera";
import { getFootprintRing } from "@/utils/geometry/footprint";

import { SECTOR_CENTERS, getSectorExtent } from "../../dev/samples/sampleLayers";
import {
    SHORT_PAUSED_LOOP,
    getLoadedFrames,
    getLoop,
    waitForLoop
} from "./support/loops";
import { openApp } from "./support/openApp";

const selectMesoscale1 = async (app) => {
    await app.page.getByRole("radio", { name: "Mesoscale 1" }).click();
    return waitForLoop(app, "meso1");
};

/** Resolves once the sector's footprint is on screen and fills most of its width. */
const waitForSectorToFit = (app, center) => {
    const ring = getFootprintRing({
        satellite: "east",
        extent: getSectorExtent(center, "east")
    });
    return app.waitForState(({ globe }) => {
        const view = { ...globe.viewport, ...globe.mapSize };
        const locations = ring.map(([lon, lat]) => ({ lat, lon }));
        if (!locations.every((location) => isLocationInView(view, location)))
            return false;
        const offsets = locations.map((location) => projectLocation(view, location)[0]);
        return Math.max(...offsets) - Math.min(...offsets) > 0.75 * view.width;
    });
};

const getNewestScanTime = (state) => getLoadedFrames(getLoop(state)).at(-1).scanTime;

test("check 3: three minutes on a mesoscale layer add frames and advance the time", async () => {
    const app = await openApp({ ...SHORT_PAUSED_LOOP, clock: "2026-10-07T18:02:10Z" });
    const initialScanTime = getNewestScanTime(await selectMesoscale1(app));
    const initialText = await app.page.getByText(/UTC$/).textContent();

    for (let minute = 0; minute < 3; minute++) {
        const { lastPoll } = getLoop(await app.getState());
        await app.page.clock.fastForward("01:00");
        await app.waitForState((state) => getLoop(state).lastPoll !== lastPoll);
    }

    const { frames } = getLoop(await waitForLoop(app, "meso1"));
    const newFrames = frames.filter((frame) => frame.scanTime > initialScanTime);
    expect(newFrames.length).toBeGreaterThanOrEqual(2);
    const text = await app.page.getByText(/UTC$/).textContent();
    expect(text).not.toBe(initialText);
    expect(text).toContain(`${newFrames.at(-1).scanTime.slice(11, 16)} UTC`);
});

test("a mesoscale chip flies the camera to its sector", async () => {
    const app = await openApp(SHORT_PAUSED_LOOP);

    await selectMesoscale1(app);

    const { globe } = await waitForSectorToFit(app, SECTOR_CENTERS.east.meso1);
    expect(globe.satellite).toBe("east");
});

test("a tap on an outline selects its layer and flies to it", async () => {
    const app = await openApp(SHORT_PAUSED_LOOP);
    await app.waitForState((state) => state.surroundings.sectors.length === 2);
    await app.waitForMap();

    await app.touch.tap(await app.projectLocation(SECTOR_CENTERS.east.meso2));

    const { globe } = await waitForSectorToFit(app, SECTOR_CENTERS.east.meso2);
    expect(globe.layer).toBe("meso2");
});
