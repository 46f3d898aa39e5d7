import { getScanAngles, getScanLocation } from "@/utils/geometry/fixedGrid";

test("getScanAngles reproduces the check value of the GOES-R product guide", () => {
    const { x, y } = getScanAngles({ lat: 33.846162, lon: -84.690932 }, "east");

    expect(x).toBeCloseTo(-0.024052, 6);
    expect(y).toBeCloseTo(0.09534, 6);
});

test("getScanAngles returns null beyond the limb", () => {
    expect(getScanAngles({ lat: 0, lon: 100 }, "east")).toBeNull();
});

test("getScanLocation inverts the check value", () => {
    const { lat, lon } = getScanLocation({ x: -0.024052, y: 0.09534 }, "east");

    expect(lat).toBeCloseTo(33.846162, 4);
    expect(lon).toBeCloseTo(-84.690932, 4);
});

test("getScanLocation returns null for a point in space", () => {
    expect(getScanLocation({ x: -0.10136, y: 0.12824 }, "east")).toBeNull();
});
