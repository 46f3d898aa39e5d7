import { RADAR_REGIONS } from "@/utils/layers";

import { startImageryReplay } from "../../support/startImageryReplay";

const TIMES = ["2026-08-17T20:52:42.000Z", "2026-08-17T20:54:40.000Z"];
const IMAGE_REQUEST = {
    region: "alaska",
    scanTime: TIMES[0],
    bounds: { w: -180, s: 0, e: -90, n: 45 },
    width: 800,
    height: 450
};

let server;
let service;

beforeEach(async () => {
    ({ server, service } = await startImageryReplay());
});

afterEach(() => server.close());

const publishScans = (region) =>
    Promise.all(TIMES.map((scanTime) => server.publishRadarScan({ region, scanTime })));

const getImageQuery = (request) =>
    Object.fromEntries(new URL(service.getRadarImageUrl(request)).searchParams);

test.each(Object.keys(RADAR_REGIONS))("lists every time of %s", async (region) => {
    await publishScans(region);
    expect(await service.listFrames({ layer: "radar", region })).toMatchObject(
        TIMES.map((scanTime) => ({
            layer: "radar",
            scanTime,
            bounds: RADAR_REGIONS[region]
        }))
    );
});

test("requests the capabilities of conus by default", async () => {
    await publishScans("conus");
    await service.listFrames({ layer: "radar" });
    expect(server.requests[0].url).toBe(
        "/geoserver/conus/conus_cref_qcd/ows?service=WMS&version=1.3.0&request=GetCapabilities"
    );
});

test("keeps the newest frameCount times", async () => {
    await publishScans("conus");
    const frames = await service.listFrames({ layer: "radar", frameCount: 1 });
    expect(frames).toMatchObject([{ scanTime: TIMES[1] }]);
});

test("gives each frame the URL of a PNG", async () => {
    await publishScans("guam");
    const [frame] = await service.listFrames({ layer: "radar", region: "guam" });
    expect((await fetch(frame.url)).headers.get("content-type")).toBe("image/png");
});

test.each(["truncated", "empty", "html", "xml", 404])(
    "rejects the fault %s",
    async (type) => {
        await publishScans("conus");
        server.injectFault({ type });
        await expect(service.listFrames({ layer: "radar" })).rejects.toThrow();
    }
);

test("builds a GetMap request in EPSG:3857", () => {
    expect(getImageQuery(IMAGE_REQUEST)).toEqual({
        service: "WMS",
        version: "1.3.0",
        request: "GetMap",
        layers: "alaska_cref_qcd",
        styles: "",
        crs: "EPSG:3857",
        bbox: "-20037508,0,-10018754,5621521",
        width: "800",
        height: "450",
        format: "image/png",
        transparent: "true",
        time: TIMES[0]
    });
});

test("limits an image to 4096 pixels a side", () => {
    expect(getImageQuery({ ...IMAGE_REQUEST, width: 5000 }).width).toBe("4096");
});
