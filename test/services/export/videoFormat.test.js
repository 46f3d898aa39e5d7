import fc from "fast-check";

import {
    getBitRate,
    getDurationSeconds,
    getSmallerVideoSize,
    getVideoSize
} from "@/services/export/videoFormat";

const viewArbitrary = fc.record({
    width: fc.double({ min: 320, max: 1400, noNaN: true }),
    height: fc.double({ min: 480, max: 1400, noNaN: true }),
    pixelRatio: fc.double({ min: 1, max: 4, noNaN: true })
});

describe("getVideoSize", () => {
    test.each([
        [{ width: 390, height: 844, pixelRatio: 3 }, 1170, 2532],
        [{ width: 393, height: 852, pixelRatio: 3 }, 1178, 2556],
        [{ width: 411.428558, height: 914.285706, pixelRatio: 2.625 }, 1080, 2400],
        [{ width: 1024, height: 1366, pixelRatio: 3 }, 2878, 3840]
    ])("%j gives %i x %i", (view, widthPx, heightPx) => {
        expect(getVideoSize(view)).toEqual({ widthPx, heightPx });
    });

    test("is always even and at most 3840", () => {
        const isValidLength = (length) => length % 2 === 0 && length <= 3840;

        fc.assert(
            fc.property(viewArbitrary, (view) =>
                Object.values(getVideoSize(view)).every(isValidLength)
            ),
            { seed: 1 }
        );
    });
});

describe("getSmallerVideoSize", () => {
    const view = { width: 412, height: 892, pixelRatio: 3.5 };

    test("returns the next smaller size in whole macroblocks", () => {
        expect(getSmallerVideoSize(view, getVideoSize(view))).toEqual({
            widthPx: 1184,
            heightPx: 2560
        });
    });

    test("returns null after the smallest size", () => {
        expect(getSmallerVideoSize(view, { widthPx: 592, heightPx: 1280 })).toBeNull();
    });
});

test.each([
    [{ widthPx: 320, heightPx: 568, fps: 4 }, 2e6],
    [{ widthPx: 1000, heightPx: 2000, fps: 8 }, 8e6],
    [{ widthPx: 2160, heightPx: 3840, fps: 12 }, 24e6]
])("getBitRate of %j is %i", (format, bitRate) => {
    expect(getBitRate(format)).toBe(bitRate);
});

test("getDurationSeconds counts every repeat", () => {
    expect(getDurationSeconds({ frameCount: 12, fps: 8, repeatCount: 3 })).toBe(4.5);
});
