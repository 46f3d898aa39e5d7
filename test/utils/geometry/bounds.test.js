import {
    clampLocation,
    containsBounds,
    getEnclosingBounds
} from "@/utils/geometry/bounds";

const PACIFIC = { n: 50, s: 10, e: -150, w: -200 };

test("getEnclosingBounds moves the center to within ±180°", () => {
    const bounds = getEnclosingBounds([
        { lat: 0, lon: -200 },
        { lat: 10, lon: -170 }
    ]);

    expect(bounds).toEqual({ n: 10, s: 0, e: 190, w: 160 });
});

test("clampLocation finds the nearer side across the antimeridian", () => {
    expect(clampLocation({ lat: 60, lon: 150 }, PACIFIC)).toEqual({ lat: 50, lon: -200 });
});

test("containsBounds compares across the antimeridian", () => {
    expect(containsBounds(PACIFIC, { n: 20, s: 15, e: 185, w: 170 })).toBe(true);
});

test("containsBounds is false for a partial overlap", () => {
    expect(containsBounds(PACIFIC, { n: 20, s: 15, e: 170, w: 155 })).toBe(false);
});
