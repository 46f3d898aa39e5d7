import fc from "fast-check";

import { getGlobeRect, getRingRect } from "@/services/rendering/screenRects";
import { getPerimeter } from "@/utils/geometry/bounds";
import { projectLocation } from "@/utils/geometry/camera";
import { RADAR_REGIONS } from "@/utils/layers";

import { createView, viewArbitrary } from "../../support/createView";

const createOutput = (view) => ({ view, width: view.width, height: view.height });

test("getGlobeRect is the whole output when the globe fills it", () => {
    const rect = getGlobeRect(createOutput(createView({ zoom: 4 })));

    expect(rect).toEqual({ x: 0, y: 0, width: 390, height: 844 });
});

test("getRingRect leaves out the space above and below a distant region", () => {
    const rect = getRingRect(
        createOutput(createView()),
        getPerimeter(RADAR_REGIONS.conus)
    );

    expect(rect.height).toBeLessThan(422);
});

test("getRingRect contains every visible location inside the ring", () => {
    const { n, s, e, w } = RADAR_REGIONS.conus;
    const locationArbitrary = fc.record({
        lat: fc.integer({ min: s, max: n }),
        lon: fc.integer({ min: w, max: e })
    });
    const property = fc.property(viewArbitrary, locationArbitrary, (view, location) => {
        const [x, y] = projectLocation(view, location) ?? [];
        fc.pre(x >= 0 && x <= view.width && y >= 0 && y <= view.height);

        const rect = getRingRect(createOutput(view), getPerimeter(RADAR_REGIONS.conus));

        expect(Math.min(x - rect.x, rect.x + rect.width - x)).toBeGreaterThanOrEqual(0);
        expect(Math.min(y - rect.y, rect.y + rect.height - y)).toBeGreaterThanOrEqual(0);
    });
    fc.assert(property, { seed: 1 });
});
