import { getScanAngles } from "@/utils/geometry/fixedGrid";
import { getMesoscaleExtent } from "@/utils/layers";
import { formatRadarTime, formatSectorLocation } from "@/utils/loopText";

const formatSectorAt = (center) =>
    formatSectorLocation({
        satellite: "east",
        extent: getMesoscaleExtent(getScanAngles(center, "east"))
    });

test("a sector over land is named after the nearest large city", () => {
    expect(formatSectorAt({ lat: 41.3163, lon: -93.8297 })).toBe("near Des Moines");
});

test("a sector at sea is named by its coordinates", () => {
    expect(formatSectorAt({ lat: 27, lon: -55.5 })).toBe("27.0° N, 55.5° W");
});

test("the radar time has a weekday only when the frame is from another day", () => {
    const radarTime = "2026-10-07T16:04:00";

    expect(formatRadarTime(radarTime, "2026-10-07T16:01:00")).toBe("Radar 4:04 PM");
    expect(formatRadarTime(radarTime, "2026-10-06T16:01:00")).toBe("Radar Wed 4:04 PM");
});
