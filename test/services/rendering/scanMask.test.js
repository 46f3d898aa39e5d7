import { isScanOpaque } from "@/services/rendering/scanMask";
import { getFixedExtent } from "@/utils/layers";

test.each([
    ["Kansas", "conus", { n: 40, s: 37, e: -95, w: -102 }, true],
    ["the northern edge", "conus", { n: 55, s: 48, e: -90, w: -95 }, false],
    ["the caption", "conus", { n: 18, s: 15.5, e: -75, w: -80 }, false],
    ["the logo", "conus", { n: 24, s: 19.5, e: -105, w: -111 }, false],
    ["the tropics", "east_full", { n: 30, s: -30, e: -40, w: -110 }, true],
    ["the limb", "east_full", { n: 10, s: 0, e: -4, w: -20 }, false],
    ["the far side", "east_full", { n: 10, s: 0, e: 110, w: 100 }, false]
])("isScanOpaque over %s in %s", (_, layer, bounds, expected) => {
    const extent = getFixedExtent(layer, "east");

    expect(isScanOpaque({ layer, satellite: "east", extent, bounds })).toBe(expected);
});
