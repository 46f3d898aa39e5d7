import fc from "fast-check";

import { getSourcePosition, getSourceRegion } from "@/services/rendering/sourceRegion";
import { getFixedExtent } from "@/utils/layers";

const FULL_DISK = { satellite: "east", extent: getFixedExtent("east_full", "east") };

test("a state needs a small region of a full disk", () => {
    const region = getSourceRegion(FULL_DISK, { n: 40, s: 37, e: -95, w: -102 });

    expect(region.right - region.left).toBeLessThan(0.1);
    expect(region.bottom - region.top).toBeLessThan(0.1);
});

test("bounds that reach past the fade need the whole image", () => {
    expect(getSourceRegion(FULL_DISK, { n: 10, s: 0, e: 20, w: -10 })).toBeNull();
});

test("bounds that miss the sector give a region that is not empty", () => {
    const scan = { satellite: "east", extent: getFixedExtent("conus", "east") };

    const region = getSourceRegion(scan, { n: -20, s: -30, e: -50, w: -60 });

    expect(region.bottom).toBeGreaterThan(region.top);
});

test("the region contains every location in the bounds", () => {
    const createTriple = (min, max) =>
        fc
            .array(fc.integer({ min, max }), { minLength: 3, maxLength: 3 })
            .map((values) => values.sort((a, b) => a - b));
    const lats = createTriple(-70, 70);
    const lons = createTriple(-145, -5);
    const property = fc.property(lats, lons, ([s, lat, n], [w, lon, e]) => {
        const region = getSourceRegion(FULL_DISK, { n, s, e, w });
        fc.pre(region !== null);

        const [x, y] = getSourcePosition(FULL_DISK, { lat, lon });

        expect(Math.min(x - region.left, region.right - x)).toBeGreaterThan(0);
        expect(Math.min(y - region.top, region.bottom - y)).toBeGreaterThan(0);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
});
