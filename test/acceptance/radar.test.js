import { startReplayServer } from "../../dev/replayServer";
import { SHORT_PAUSED_LOOP, getLoadedFrames } from "./support/loops";
import { openApp } from "./support/openApp";

const CLOCK = "2026-10-07T18:06:00Z";
const DEVICE_POSITION = { lat: 39.4137, lon: -97.6281 };
// Open water, where no border or label is drawn over the imagery.
const GULF = { lat: 26, lon: -91 };

let server;

beforeEach(async () => {
    server = await startReplayServer();
    const scanTime = "2026-10-07T18:01:00Z";
    await server.publishFrame({
        layer: "conus",
        scanTime,
        widths: [625],
        color: "#000000"
    });
    await server.publishRadarScan({ region: "conus", scanTime, color: "#ff0000" });
});

afterEach(() => server.close());

const openAppWithRadar = async (options) => {
    const app = await openApp({
        ...SHORT_PAUSED_LOOP,
        clock: CLOCK,
        options: { mode: "replay", replayUrl: server.url, ...options }
    });
    await app.touch.tap(app.page.getByRole("switch", { name: "Radar" }));
    await app.waitForState(({ loops }) =>
        [loops.satelliteKey, loops.radarKey].every(
            (key) => getLoadedFrames(loops.byKey[key]).length === 1
        )
    );
    await app.waitForMap();
    return app;
};

const measureRadarOpacity = async (app) => {
    await app.waitForMap();
    const [red] = (await app.readPixels()).getPixel(await app.projectLocation(GULF));
    return red / 255;
};

const getRadarBoxes = () =>
    server.requests
        .map(({ url }) => new URL(url, server.url).searchParams.get("bbox"))
        .filter(Boolean)
        .map((bbox) => bbox.split(",").map(Number));

const toLongitude = (x) => (x / 6378137) * (180 / Math.PI);
const toLatitude = (y) => Math.atan(Math.sinh(y / 6378137)) * (180 / Math.PI);

test("check 10: setting the opacity to 30% dims the radar on screen", async () => {
    const app = await openAppWithRadar();
    expect(await measureRadarOpacity(app)).toBeCloseTo(0.7, 1);

    await app.dispatch({
        type: "settings/settingsChanged",
        payload: { radarOpacity: 30 }
    });

    expect(await measureRadarOpacity(app)).toBeCloseTo(0.3, 1);
});

describe("with the camera centered on the device", () => {
    const openCenteredApp = async () => {
        const app = await openAppWithRadar({
            locationService: { permission: "granted", position: DEVICE_POSITION }
        });
        await app.waitForState(({ globe, loops }) => {
            const [radarFrame] = getLoadedFrames(loops.byKey[loops.radarKey]);
            const isCentered = Math.abs(globe.viewport.lat - DEVICE_POSITION.lat) < 0.01;
            return isCentered && radarFrame.bounds.e - radarFrame.bounds.w < 40;
        });
    };

    test("no URL carries the device's coordinates", async () => {
        await openCenteredApp();

        const urls = server.requests.map(({ url }) => url);

        expect(urls.filter((url) => /\b(39\.4|97\.6)/.test(url))).toEqual([]);
    });

    test("every radar box lies on the 5° grid, so none is centered on the device", async () => {
        await openCenteredApp();

        const edges = getRadarBoxes().flatMap(([west, south, east, north]) => [
            toLongitude(west),
            toLatitude(south),
            toLongitude(east),
            toLatitude(north)
        ]);

        expect(edges.length).toBeGreaterThan(0);
        edges.forEach((edge) => expect(edge / 5).toBeCloseTo(Math.round(edge / 5), 4));
    });
});
