import { getScanAngles } from "@/utils/geometry/fixedGrid";
import {
    getFootprintBounds,
    getFootprintRing,
    getNadirAngle,
    isLocationInExtent
} from "@/utils/geometry/footprint";
import { getFixedExtent, getMesoscaleExtent } from "@/utils/layers";

const getScan = (layer, satellite) => ({
    satellite,
    extent: getFixedExtent(layer, satellite)
});

describe("getFootprintRing", () => {
    test("is closed", () => {
        const ring = getFootprintRing(getScan("conus", "east"));

        expect(ring.at(-1)).toEqual(ring[0]);
    });

    test("follows a mesoscale sector's edges", () => {
        const extent = getMesoscaleExtent({ x: -0.04, y: 0.11 });

        for (const [lon, lat] of getFootprintRing({ satellite: "east", extent })) {
            const { x, y } = getScanAngles({ lat, lon }, "east");
            expect(Math.max(Math.abs(x + 0.04), Math.abs(y - 0.11))).toBeCloseTo(
                0.014,
                6
            );
        }
    });

    test.each(["conus", "west_full"])("has continuous longitudes in West %s", (layer) => {
        const lons = getFootprintRing(getScan(layer, "west")).map(([lon]) => lon);

        const steps = lons.slice(1).map((lon, index) => Math.abs(lon - lons[index]));
        expect(Math.min(...lons)).toBeLessThan(-180);
        expect(Math.max(...steps)).toBeLessThan(30);
    });

    test("ends at the fade where a corner is in space", () => {
        const angles = getFootprintRing(getScan("conus", "east")).map(([lon, lat]) =>
            getNadirAngle({ lat, lon }, "east")
        );

        expect(Math.max(...angles)).toBeCloseTo(75, 0);
    });
});

test("getFootprintBounds reaches 75° from the satellite on a full disk", () => {
    const { n, s, e, w } = getFootprintBounds(getScan("west_full", "west"));

    expect([n, s, e, w].map(Math.round)).toEqual([75, -75, -62, -212]);
});

test.each([
    ["Kansas", "conus", "east", 38, -98, true],
    ["Kansas", "conus", "west", 38, -98, false],
    ["Honolulu", "conus", "west", 21.3, -157.9, true],
    ["Anchorage", "conus", "west", 61.2, -149.9, false],
    ["Auckland", "west_full", "west", -36.8, 174.8, true],
    ["Guam", "west_full", "west", 13.4, 144.8, false],
    ["Delhi", "east_full", "east", 28.6, 77.2, false]
])("isLocationInExtent for %s in %s %s", (_, layer, satellite, lat, lon, expected) => {
    expect(isLocationInExtent({ ...getScan(layer, satellite), lat, lon })).toBe(expected);
});
