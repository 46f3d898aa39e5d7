import { getScanLocation } from "@/utils/geometry/fixedGrid";
import { wrapLongitude } from "@/utils/geometry/longitude";

import { startImageryReplay } from "../../support/startImageryReplay";

const SCAN_TIME = "2026-10-07T06:00:28Z";
const IOWA = { lat: 41.3163, lon: -93.8297 };
const GULF = { lat: 22.2253, lon: -92.8026 };

let server;
let service;

beforeEach(async () => {
    ({ server, service } = await startImageryReplay());
});

afterEach(() => server.close());

const publishScan = ({
    location = IOWA,
    layer = "meso1",
    satellite,
    ...options
} = {}) => {
    server.moveSector({ layer, satellite, ...location });
    const scan = { layer, satellite, scanTime: SCAN_TIME, widths: [250] };
    return server.publishFrame({ ...scan, ...options });
};

const listFrames = (satellite = "east") =>
    service.listFrames({ layer: "meso1", satellite });

const fetchLocation = async (frame) => {
    const { left, right, top, bottom } = await service.fetchFrameExtent({ frame });
    const center = { x: (left + right) / 2, y: (top + bottom) / 2 };
    const { lat, lon } = getScanLocation(center, frame.satellite);
    return { lat: Number(lat.toFixed(4)), lon: Number(wrapLongitude(lon).toFixed(4)) };
};

const fetchLocations = async (satellite) =>
    Promise.all((await listFrames(satellite)).map(fetchLocation));

const getRequestUrls = (text) =>
    server.requests.map((request) => request.url).filter((url) => url.includes(text));

test("centers the extent on the header's position", async () => {
    await publishScan();
    expect(await fetchLocations()).toEqual([IOWA]);
});

test("requests the first 128 KiB of the file", async () => {
    await publishScan();
    await fetchLocations();
    expect(server.requests.at(-1).headers.range).toBe("bytes=0-131071");
});

test.each([
    ["east", "G19"],
    ["west", "G18"]
])("lists the hour of channel 13 for %s", async (satellite, spacecraft) => {
    await publishScan({ satellite });
    await fetchLocations(satellite);
    expect(getRequestUrls("list-type")).toEqual([
        `/?list-type=2&prefix=ABI-L2-CMIPM/2026/280/06/OR_ABI-L2-CMIPM1-M6C13_${spacecraft}_s`
    ]);
});

test("gives each frame its own position when the sector moves", async () => {
    await publishScan({ location: IOWA, scanTime: "2026-10-07T06:00:28Z" });
    await publishScan({ location: GULF, scanTime: "2026-10-07T06:01:28Z" });
    expect(await fetchLocations()).toEqual([IOWA, GULF]);
});

test("tells two scans of one minute apart by their seconds", async () => {
    const nearIowa = { lat: 41.4, lon: -93.6 };
    await publishScan({ location: IOWA, scanTime: "2026-10-07T06:00:28Z" });
    await publishScan({ location: nearIowa, scanTime: "2026-10-07T06:00:58Z" });
    expect(await fetchLocations()).toEqual([IOWA, nearIowa]);
});

test("matches a key of the same minute with different seconds", async () => {
    await publishScan({ scanTime: "2026-10-07T06:00:00Z", archiveLayer: null });
    server.publishHeader({ layer: "meso1", scanTime: "2026-10-07T06:00:58Z" });
    expect(await fetchLocations()).toEqual([IOWA]);
});

test.each([
    ["an hour", "2026-10-07T05:59:28Z", "2026-10-07T06:00:28Z"],
    ["a day", "2026-10-07T23:59:28Z", "2026-10-08T00:00:28Z"],
    ["a leap year", "2028-12-31T23:59:28Z", "2029-01-01T00:00:28Z"]
])(
    "finds the scans on both sides of the end of %s",
    async (description, before, after) => {
        await publishScan({ location: IOWA, scanTime: before });
        await publishScan({ location: GULF, scanTime: after });
        expect(await fetchLocations()).toEqual([IOWA, GULF]);
    }
);

test("accepts a center whose name is across the antimeridian", async () => {
    const aleutians = { lat: 51.2, lon: 179.7 };
    await publishScan({ location: aleutians, satellite: "west" });
    const [frame] = await listFrames("west");
    const nominalCenter = { lat: 51, lon: -180 };
    expect(await fetchLocation({ ...frame, nominalCenter })).toEqual(aleutians);
});

test("finds a scan that is filed under the other sector", async () => {
    await publishScan({ archiveLayer: "meso2" });
    expect(await fetchLocations()).toEqual([IOWA]);
});

test("does not take the other sector's scan at another position", async () => {
    await publishScan({ location: IOWA, archiveLayer: null });
    await publishScan({ location: GULF, layer: "meso2" });
    await expect(fetchLocations()).rejects.toThrow("no scan");
});

test("does not take the position of an adjacent minute", async () => {
    await publishScan({ archiveLayer: null });
    server.publishHeader({ layer: "meso1", scanTime: "2026-10-07T06:01:00Z" });
    await expect(fetchLocations()).rejects.toThrow("no scan");
});

test("succeeds once a missing key has appeared", async () => {
    await publishScan({ archiveLayer: null });
    const [frame] = await listFrames();
    await expect(fetchLocation(frame)).rejects.toThrow("no scan");
    server.publishHeader({ layer: "meso1", scanTime: SCAN_TIME });
    expect(await fetchLocation(frame)).toEqual(IOWA);
});

describe.each(["list-type", ".nc"])("with a fault in the %s request", (pattern) => {
    test.each(["reset", "truncated", "empty", "html", "xml", 403, 500])(
        "rejects %s and recovers on the next call",
        async (type) => {
            await publishScan();
            const [frame] = await listFrames();
            server.injectFault({ type, pattern });
            await expect(fetchLocation(frame)).rejects.toThrow();
            expect(await fetchLocation(frame)).toEqual(IOWA);
        }
    );
});

test("lists the hour once for a whole loop", async () => {
    for (const minute of [10, 11, 12, 13]) {
        await publishScan({ scanTime: `2026-10-07T06:${minute}:28Z` });
    }
    for (const frame of await listFrames()) await fetchLocation(frame);
    expect(getRequestUrls("list-type")).toHaveLength(1);
});

test("reads only the new frame's header after a poll", async () => {
    await publishScan({ scanTime: "2026-10-07T06:00:28Z" });
    await fetchLocations();
    await publishScan({ scanTime: "2026-10-07T06:01:28Z" });
    await fetchLocations();
    expect(getRequestUrls(".nc")).toHaveLength(2);
});
