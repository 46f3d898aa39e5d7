import { openApp } from "./support/openApp";

const GESTURE_POINT = [195, 380];

let app;
let initialViewport;

const waitForViewportChange = async (name) => {
    const { globe } = await app.waitForState(
        (state) => Math.abs(state.globe.viewport[name] - initialViewport[name]) > 0.1
    );
    return globe.viewport;
};

beforeEach(async () => {
    // Without imagery, the software renderer keeps up with the fingers.
    app = await openApp({ options: { imageryService: { heldTargets: ["conus"] } } });
    await app.waitForMap();
    initialViewport = (await app.getState()).globe.viewport;
});

test("a drag to the left spins the globe eastward", async () => {
    await app.touch.drag(GESTURE_POINT, [-100, 0]);

    const { lon } = await waitForViewportChange("lon");
    expect(lon).toBeGreaterThan(initialViewport.lon + 10);
});

test("spreading two fingers zooms in", async () => {
    await app.touch.pinch(GESTURE_POINT, 3);

    const { zoom } = await waitForViewportChange("zoom");
    expect(zoom).toBeGreaterThan(initialViewport.zoom + 1);
});

test("turning two fingers clockwise rotates the globe with them", async () => {
    await app.touch.rotate(GESTURE_POINT, 60);

    const { bearing } = await waitForViewportChange("bearing");
    expect(Math.sin((bearing * Math.PI) / 180)).toBeLessThan(-0.5);
});

test("the compass appears after a rotation and points north up", async () => {
    const compass = app.page.getByRole("button", { name: "Point north up" });
    expect(await compass.count()).toBe(0);
    await app.touch.rotate(GESTURE_POINT, 60);

    await app.touch.tap(compass);

    await compass.waitFor({ state: "detached" });
    expect((await app.getState()).globe.viewport.bearing).toBeCloseTo(0);
});
