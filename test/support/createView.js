import fc from "fast-check";

/** Returns the default camera on a 390 x 844 dp phone, with `overrides` applied. */
export const createView = (overrides) => ({
    lat: 38,
    lon: -96,
    zoom: 2.2,
    bearing: 0,
    width: 390,
    height: 844,
    pixelRatio: 3,
    ...overrides
});

const createRangeArbitrary = (min, max) =>
    fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);

export const viewArbitrary = fc
    .record({
        lat: createRangeArbitrary(-85, 85),
        lon: createRangeArbitrary(-180, 180),
        zoom: createRangeArbitrary(-1, 10),
        bearing: createRangeArbitrary(0, 360)
    })
    .map(createView);
