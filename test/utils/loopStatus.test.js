import { getLoopStatus } from "@/utils/loopStatus";

const SCAN_TIME = "2026-10-07T12:00:00Z";

const getStatusAtAge = (layer, ageSeconds, status = "ready") =>
    getLoopStatus(
        { layer, status, frames: [{ scanTime: SCAN_TIME, status: "loaded" }] },
        Date.parse(SCAN_TIME) + ageSeconds * 1000
    );

test.each([
    ["meso1", 180],
    ["radar", 360],
    ["conus", 900],
    ["west_full", 1800]
])("%s becomes stale after %i s", (layer, thresholdSeconds) => {
    expect(getStatusAtAge(layer, thresholdSeconds)).toBe("ready");
    expect(getStatusAtAge(layer, thresholdSeconds + 1)).toBe("stale");
});

test("error takes precedence over stale", () => {
    expect(getStatusAtAge("conus", 9000, "error")).toBe("error");
});
