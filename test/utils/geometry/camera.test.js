import fc from "fast-check";

import { containsBounds } from "@/utils/geometry/bounds";
import {
    getCameraForExtent,
    getViewBounds,
    projectLocation,
    unprojectPoint
} from "@/utils/geometry/camera";
import { getFootprintRing } from "@/utils/geometry/footprint";
import { getMesoscaleExtent } from "@/utils/layers";

import { createView, viewArbitrary } from "../../support/createView";

describe("projectLocation", () => {
    test("puts the camera's location at the view's center", () => {
        const [x, y] = projectLocation(createView(), { lat: 38, lon: -96 });

        expect(x).toBeCloseTo(195);
        expect(y).toBeCloseTo(422);
    });

    test("has Web Mercator's scale at the center", () => {
        const [x] = projectLocation(createView({ zoom: 10 }), { lat: 38, lon: -95.99 });

        expect(x - 195).toBeCloseTo((512 * 2 ** 10 * 0.01) / 360, 2);
    });

    test("puts east at the top at bearing 90", () => {
        const view = createView({ lat: 0, bearing: 90 });

        const [x, y] = projectLocation(view, { lat: 0, lon: -90 });

        expect(x).toBeCloseTo(195);
        expect(y).toBeLessThan(422);
    });

    test("returns null behind the globe", () => {
        expect(projectLocation(createView(), { lat: -38, lon: 84 })).toBeNull();
    });
});

describe("unprojectPoint", () => {
    test("returns null in space", () => {
        expect(unprojectPoint(createView({ zoom: 0 }), [0, 0])).toBeNull();
    });

    test("inverts projectLocation", () => {
        const property = fc.property(
            viewArbitrary,
            fc.nat(390),
            fc.nat(844),
            (view, x, y) => {
                const location = unprojectPoint(view, [x, y]);
                fc.pre(location !== null);

                const point = projectLocation(view, location);

                expect(Math.hypot(point[0] - x, point[1] - y)).toBeLessThan(0.01);
            }
        );
        fc.assert(property, { seed: 1 });
    });
});

describe("getViewBounds", () => {
    test("contains what the corners show", () => {
        const view = createView({ zoom: 5, bearing: 30 });
        const { lat, lon } = unprojectPoint(view, [0, 844]);

        const bounds = getViewBounds(view);

        expect(containsBounds(bounds, { n: lat, s: lat, e: lon, w: lon })).toBe(true);
    });

    test("runs past 180° across the antimeridian", () => {
        const { e, w } = getViewBounds(createView({ lat: 0, lon: 179, zoom: 4 }));

        expect(e).toBeGreaterThan(180);
        expect((e + w) / 2).toBeCloseTo(179);
    });

    test("spans every longitude while a pole is in view", () => {
        const bounds = getViewBounds(createView({ lat: -70, zoom: 1 }));

        expect(bounds).toMatchObject({ s: -90, e: 180, w: -180 });
    });
});

test.each([0, 50])(
    "getCameraForExtent fills the view's width at bearing %s",
    (bearing) => {
        const scan = {
            satellite: "east",
            extent: getMesoscaleExtent({ x: -0.04, y: 0.11 })
        };
        const view = createView({ bearing });

        const fittedView = { ...view, ...getCameraForExtent({ ...scan, view }) };

        const offsets = getFootprintRing(scan).map(([lon, lat]) =>
            Math.abs(projectLocation(fittedView, { lat, lon })[0] - 195)
        );
        expect(Math.max(...offsets)).toBeGreaterThan(170);
        expect(Math.max(...offsets)).toBeLessThan(195);
    }
);
