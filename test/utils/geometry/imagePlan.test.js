import fc from "fast-check";

import { containsBounds } from "@/utils/geometry/bounds";
import { unprojectPoint } from "@/utils/geometry/camera";
import { getFootprintBounds, isLocationInExtent } from "@/utils/geometry/footprint";
import { isPlanReusable, planImage, selectSource } from "@/utils/geometry/imagePlan";
import { divideRange } from "@/utils/geometry/math";
import { LAYERS, getFixedExtent, getMesoscaleExtent } from "@/utils/layers";

import { createView, viewArbitrary } from "../../support/createView";

const CONUS_SIZES = [625, 1250, 2500, 5000].map((width) => ({ width }));

const createRequest = ({ layer = "conus", satellite = "east", ...overrides } = {}) => ({
    layer,
    satellite,
    extent: getFixedExtent(layer, satellite) ?? getMesoscaleExtent({ x: -0.04, y: 0.1 }),
    view: createView(),
    maxPixelCount: 1.5e6,
    maxSourceWidth: LAYERS[layer].playingWidth,
    ...overrides
});

const requestArbitrary = fc
    .tuple(
        fc.constantFrom(
            { layer: "conus", satellite: "east" },
            { layer: "conus", satellite: "west" },
            { layer: "east_full", satellite: "east" },
            { layer: "west_full", satellite: "west" },
            { layer: "meso1", satellite: "east" }
        ),
        viewArbitrary,
        fc.constantFrom(3e5, 1.5e6, Infinity)
    )
    .map(([scan, view, maxPixelCount]) =>
        createRequest({ ...scan, view, maxPixelCount })
    );

const assertForAnyRequest = (check) =>
    fc.assert(fc.property(requestArbitrary, check), { seed: 1, numRuns: 500 });

describe("planImage", () => {
    test("stays within the pixel, texture and source limits", () =>
        assertForAnyRequest((request) => {
            const { width, height, sourceWidth } = planImage(request);

            expect(width * height).toBeLessThanOrEqual(request.maxPixelCount);
            expect(Math.min(width, height)).toBeGreaterThanOrEqual(1);
            expect(Math.max(width, height)).toBeLessThanOrEqual(4096);
            expect(sourceWidth).toBeLessThanOrEqual(request.maxSourceWidth);
        }));

    test("centers its bounds within ±180°", () =>
        assertForAnyRequest((request) => {
            const { e, w } = planImage(request).bounds;

            expect(e).toBeGreaterThan(w);
            expect(Math.abs(e + w) / 2).toBeLessThanOrEqual(180);
        }));

    test("covers every point of the view that has imagery", () =>
        assertForAnyRequest((request) => {
            const { bounds } = planImage(request);

            const uncovered = divideRange(0, 390, 6)
                .flatMap((x) => divideRange(0, 844, 12).map((y) => [x, y]))
                .map((point) => unprojectPoint(request.view, point))
                .filter(
                    (location) =>
                        location && isLocationInExtent({ ...request, ...location })
                )
                .filter(
                    ({ lat, lon }) =>
                        !containsBounds(bounds, { n: lat, s: lat, e: lon, w: lon })
                );
            expect(uncovered).toEqual([]);
        }));

    test.each([
        ["without a view", null],
        ["when the view misses it", createView({ lat: 48, lon: 2, zoom: 6 })]
    ])("covers the whole footprint %s", (_, view) => {
        const request = createRequest({ view });

        expect(planImage(request).bounds).toEqual(getFootprintBounds(request));
    });

    test("covers only the surroundings of a close view", () => {
        const { bounds } = planImage(createRequest({ view: createView({ zoom: 7 }) }));

        expect(containsBounds({ n: 41, s: 35, e: -94, w: -98 }, bounds)).toBe(true);
    });

    test.each([
        [2.2, 1250],
        [5, 2500]
    ])("at zoom %s a playing CONUS loop uses the %s px source", (zoom, expected) => {
        const { sourceWidth } = planImage(createRequest({ view: createView({ zoom }) }));

        expect(selectSource(CONUS_SIZES, sourceWidth).width).toBe(expected);
    });

    test("does not enlarge the source to the screen's resolution", () => {
        const { width } = planImage(createRequest({ view: createView({ zoom: 8 }) }));

        expect(width).toBeLessThan(400);
    });

    test("does not exceed the screen's resolution for a distant sector", () => {
        const { width } = planImage(createRequest({ layer: "meso1" }));

        expect(width).toBeLessThan(400);
    });
});

describe("selectSource", () => {
    test("returns the smallest sufficient size", () => {
        expect(selectSource(CONUS_SIZES, 1251).width).toBe(2500);
    });

    test("returns the largest size when none is sufficient", () => {
        expect(selectSource(CONUS_SIZES, 6000).width).toBe(5000);
    });

    test("stays within the limit when the sufficient size is missing", () => {
        expect(selectSource([{ width: 1250 }, { width: 5000 }], 2500, 2500).width).toBe(
            1250
        );
    });

    test("returns the smallest size when all exceed the limit", () => {
        expect(selectSource(CONUS_SIZES, 300, 300).width).toBe(625);
    });
});

describe("isPlanReusable", () => {
    const isReusableAfter = (camera, cameraChange, requestChange) => {
        const plan = planImage(createRequest({ view: createView(camera) }));
        const view = createView({ ...camera, ...cameraChange });
        return isPlanReusable({ plan, ...createRequest({ view, ...requestChange }) });
    };

    test("is true for a plan that was just made", () =>
        assertForAnyRequest((request) => {
            expect(isPlanReusable({ plan: planImage(request), ...request })).toBe(true);
        }));

    test.each([
        ["a small pan", { lon: -95.7 }, true],
        ["a small zoom", { zoom: 5.2 }, true],
        ["a pan off the footprint", { lat: 48, lon: 2 }, true],
        ["a pan past the margin", { lon: -92 }, false],
        ["zooming out", { zoom: 4 }, false],
        ["a quarter turn", { bearing: 90 }, false]
    ])("after %s", (_, cameraChange, expected) => {
        expect(isReusableAfter({ zoom: 5 }, cameraChange)).toBe(expected);
    });

    test("is false after zooming in to where a sharper source exists", () => {
        expect(isReusableAfter({}, { zoom: 5 })).toBe(false);
    });

    test("is true after zooming in beyond the source's resolution", () => {
        expect(isReusableAfter({ zoom: 7 }, { zoom: 10 })).toBe(true);
    });

    test("is false after the pixel limit shrinks", () => {
        expect(isReusableAfter({}, {}, { maxPixelCount: 1e6 })).toBe(false);
    });

    test("is true after a small turn of the whole globe", () => {
        const request = createRequest({
            layer: "east_full",
            view: createView({ zoom: 1 })
        });
        const view = createView({ zoom: 1, lat: 33, lon: -91 });

        expect(isPlanReusable({ ...request, plan: planImage(request), view })).toBe(true);
    });
});
