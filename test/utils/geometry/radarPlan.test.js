import fc from "fast-check";

import {
    getRadarRegion,
    isInRadarCoverage,
    planRadarImage
} from "@/utils/geometry/radarPlan";
import { RADAR_REGIONS } from "@/utils/layers";

import { createView, viewArbitrary } from "../../support/createView";

const MAX_PIXEL_COUNT = 6e5;

const planView = (view, region = "conus") =>
    planRadarImage({ region, view, maxPixelCount: MAX_PIXEL_COUNT });

const assertForAnyPlan = (check) => {
    const regionArbitrary = fc.constantFrom(...Object.keys(RADAR_REGIONS));
    const property = fc.property(viewArbitrary, regionArbitrary, (view, region) =>
        check(planView(view, region))
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
};

test.each([
    ["Kansas", 38, -98, "conus"],
    ["Key West", 24.55, -81.8, "conus"],
    ["Cuba", 21.5, -79, "conus"],
    ["Anchorage", 61.2, -149.9, "alaska"],
    ["Attu", 52.9, 173, "alaska"],
    ["Honolulu", 21.3, -157.9, "hawaii"],
    ["San Juan", 18.5, -66.1, "carib"],
    ["Manila", 14.6, 121, "guam"]
])("getRadarRegion for %s", (_, lat, lon, expected) => {
    expect(getRadarRegion({ lat, lon })).toBe(expected);
});

test.each([
    ["Guam", 13.4, 144.8, true],
    ["Paris", 48.9, 2.3, false]
])("isInRadarCoverage for %s", (_, lat, lon, expected) => {
    expect(isInRadarCoverage({ lat, lon })).toBe(expected);
});

describe("planRadarImage", () => {
    test("puts every edge on the 5° grid", () =>
        assertForAnyPlan(({ bounds }) => {
            expect(Object.values(bounds).filter((edge) => edge % 5 !== 0)).toEqual([]);
        }));

    test("stays within the pixel limit", () =>
        assertForAnyPlan(({ width, height }) => {
            expect(width * height).toBeGreaterThan(0);
            expect(width * height).toBeLessThanOrEqual(MAX_PIXEL_COUNT);
        }));

    test("is equal for nearby views", () => {
        const nearbyView = createView({ lat: 37.2, lon: -98, zoom: 8.5, bearing: 40 });

        expect(planView(nearbyView)).toEqual(planView(createView({ lon: -97, zoom: 8 })));
    });

    test("requests the mosaic's own resolution when zoomed in", () => {
        const { bounds, width } = planView(createView({ zoom: 9 }));

        expect(bounds).toEqual({ n: 40, s: 35, e: -95, w: -100 });
        expect(width).toBeCloseTo(500, -1);
    });

    test("covers the whole region when the view misses it", () => {
        const { bounds } = planView(createView({ zoom: 6 }), "hawaii");

        expect(bounds).toEqual({ n: 30, s: 15, e: -150, w: -165 });
    });
});
