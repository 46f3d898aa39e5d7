import { getScanAngles } from "@/utils/geometry/fixedGrid";

import { startImageryReplay } from "../../support/startImageryReplay";

let server;
let service;

beforeEach(async () => {
    ({ server, service } = await startImageryReplay());
});

afterEach(() => server.close());

const publishHeaders = (scanTime) =>
    ["meso1", "meso2"].forEach((layer) => server.publishHeader({ layer, scanTime }));

const fetchSectors = (referenceTime) =>
    service.fetchSectors({ satellite: "east", referenceTime });

test("returns the extent of each sector's newest scan", async () => {
    const location = { lat: 35, lon: -97 };
    const { x, y } = getScanAngles(location, "east");
    publishHeaders("2026-10-07T06:20:28Z");
    server.moveSector({ layer: "meso2", ...location });
    publishHeaders("2026-10-07T06:21:28Z");

    expect(await fetchSectors("2026-10-07T06:16:00Z")).toMatchObject([
        { layer: "meso1", satellite: "east", scanTime: "2026-10-07T06:21:28.000Z" },
        {
            layer: "meso2",
            extent: {
                left: expect.closeTo(x - 0.014, 6),
                top: expect.closeTo(y + 0.014, 6)
            }
        }
    ]);
});

test.each([
    ["the previous hour", "2027-01-01T00:00:28Z", "2026-12-31T23:59:28.000Z"],
    ["the next hour", "2026-12-31T23:40:00Z", "2027-01-01T00:04:28.000Z"]
])("finds the newest scan in %s", async (description, referenceTime, scanTime) => {
    publishHeaders("2026-12-31T23:58:28Z");
    publishHeaders(scanTime);
    expect(await fetchSectors(referenceTime)).toMatchObject([{ scanTime }, { scanTime }]);
});

test("leaves out a sector whose scans stopped before the reference time", async () => {
    publishHeaders("2026-10-07T06:01:28Z");
    server.publishHeader({ layer: "meso2", scanTime: "2026-10-07T06:20:28Z" });
    expect(await fetchSectors("2026-10-07T06:16:00Z")).toMatchObject([
        { layer: "meso2" }
    ]);
});

test("returns one sector when the other's header is unreadable", async () => {
    publishHeaders("2026-10-07T06:20:28Z");
    server.injectFault({ type: "truncated", pattern: /CMIPM1.*\.nc/ });
    expect(await fetchSectors("2026-10-07T06:16:00Z")).toMatchObject([
        { layer: "meso2" }
    ]);
});

test("rejects when the archive fails for both sectors", async () => {
    server.injectFault({ type: 500, count: Infinity });
    await expect(fetchSectors("2026-10-07T06:16:00Z")).rejects.toThrow("500");
});

test("sees the scans that appeared since the previous call", async () => {
    await fetchSectors("2026-10-07T06:16:00Z");
    publishHeaders("2026-10-07T06:20:28Z");
    expect(await fetchSectors("2026-10-07T06:16:00Z")).toHaveLength(2);
});
