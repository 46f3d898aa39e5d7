import { getFixedExtent } from "@/utils/layers";

import { startImageryReplay } from "../../support/startImageryReplay";

const SCAN_TIME = "2026-10-07T18:01:00.000Z";
const CONUS_EAST = { layer: "conus", satellite: "east", frameCount: 12 };

let server;
let service;

beforeEach(async () => {
    ({ server, service } = await startImageryReplay());
});

afterEach(() => server.close());

test("returns a pending record with the listed sizes", async () => {
    await server.publishFrame({ layer: "conus", scanTime: SCAN_TIME });
    const url = `${server.url}/GOES19/ABI/CONUS/GEOCOLOR/20262801801_GOES19-ABI-CONUS-GEOCOLOR-625x375.jpg`;
    const byteCount = (await (await fetch(url)).arrayBuffer()).byteLength;

    expect(await service.listFrames(CONUS_EAST)).toEqual([
        {
            layer: "conus",
            satellite: "east",
            scanTime: SCAN_TIME,
            url,
            width: 625,
            height: 375,
            localPath: null,
            bounds: null,
            status: "pending",
            sizes: [{ url, width: 625, height: 375, byteCount }],
            extent: getFixedExtent("conus", "east")
        }
    ]);
});

test.each([
    ["conus", "west", "/GOES18/ABI/CONUS/GEOCOLOR/"],
    ["east_full", "east", "/GOES19/ABI/FD/GEOCOLOR/"],
    ["west_full", "west", "/GOES18/ABI/FD/GEOCOLOR/"],
    ["meso1", "east", "/GOES19/ABI/MESO/M1/GEOCOLOR/"],
    ["meso2", "west", "/GOES18/ABI/MESO/M2/GEOCOLOR/"]
])("lists %s of %s at %s", async (layer, satellite, expectedPath) => {
    await server.publishFrame({ layer, satellite, scanTime: SCAN_TIME });
    await service.listFrames({ layer, satellite });
    expect(server.requests.map((request) => request.url)).toEqual([expectedPath]);
});

test("takes a full disk's satellite from its layer", async () => {
    await server.publishFrame({ layer: "west_full", scanTime: SCAN_TIME });
    const [frame] = await service.listFrames({ layer: "west_full", satellite: "east" });
    expect(frame.satellite).toBe("west");
});

test("gives a mesoscale frame its nominal center and no extent", async () => {
    server.moveSector({ layer: "meso1", lat: 41.3, lon: -93.8 });
    await server.publishFrame({ layer: "meso1", scanTime: SCAN_TIME });
    const [frame] = await service.listFrames({ layer: "meso1", satellite: "east" });
    expect(frame).toMatchObject({ extent: null, nominalCenter: { lat: 41, lon: -94 } });
});

test("sets url to the largest size that a loop plays", async () => {
    await server.publishFrame({
        layer: "meso1",
        scanTime: SCAN_TIME,
        widths: [500, 1000, 2000]
    });
    const [frame] = await service.listFrames({ layer: "meso1", satellite: "east" });
    expect(frame.url).toMatch(/1000x1000\.jpg$/);
});

test("resolves names against the directory of a new satellite", async () => {
    server.replaceSatellite({ satellite: "east", spacecraftNumber: 20 });
    await server.publishFrame({ layer: "conus", scanTime: SCAN_TIME });
    const [frame] = await service.listFrames(CONUS_EAST);
    expect(frame.url).toContain("/GOES20/ABI/CONUS/GEOCOLOR/20262801801_GOES20-");
});

test("rejects an empty listing", async () => {
    await expect(service.listFrames(CONUS_EAST)).rejects.toThrow("no frame");
});

test.each(["reset", "truncated", "empty", "html", "xml", 403, 404, 500])(
    "rejects the fault %s and recovers on the next call",
    async (type) => {
        await server.publishFrame({ layer: "conus", scanTime: SCAN_TIME });
        server.injectFault({ type });
        await expect(service.listFrames(CONUS_EAST)).rejects.toThrow();
        await expect(service.listFrames(CONUS_EAST)).resolves.toHaveLength(1);
    }
);

test("rejects an unknown layer without a request", async () => {
    await expect(service.listFrames({ layer: "infrared" })).rejects.toThrow("infrared");
    expect(server.requests).toEqual([]);
});
