import { validateStyleMin } from "@maplibre/maplibre-gl-style-spec";

import {
    ANCHOR_LAYER_IDS,
    canDrawLabel,
    createMapStyle,
    createSnapshotStyle
} from "@/utils/mapStyle";

const baseMap = {
    tilesUrl: "pmtiles://file:///documents/baseMap/tiles.pmtiles",
    glyphsUrl: "file:///documents/baseMap/{fontstack}/{range}.pbf"
};

const getLayerTypes = (style) => [...new Set(style.layers.map(({ type }) => type))];

describe("createMapStyle", () => {
    const style = createMapStyle(baseMap);
    const layerIds = style.layers.map(({ id }) => id);

    test("conforms to the style specification", () => {
        expect(validateStyleMin(style)).toEqual([]);
    });

    test("uses the globe projection", () => {
        expect(style.projection).toEqual({ type: "globe" });
    });

    test("applies paint changes without a transition", () => {
        expect(style.transition.duration).toBe(0);
    });

    test("refers to no URL but the installed files", () => {
        expect(JSON.stringify(style).match(/[^"]*:\/\/[^"]*/g)).toEqual([
            baseMap.glyphsUrl,
            baseMap.tilesUrl
        ]);
    });

    test("stacks imagery above the land and below the borders and labels", () => {
        const { background, loop, pausedFrame, radar, outlines, pins } = ANCHOR_LAYER_IDS;
        const expectedIds = [
            "ocean",
            "land",
            "lakes",
            background,
            loop,
            pausedFrame,
            radar,
            "states",
            "cities",
            outlines,
            pins
        ];

        expect(layerIds.filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
    });

    test.each(Object.values(ANCHOR_LAYER_IDS))("draws nothing in %s", (id) => {
        expect(style.layers[layerIds.indexOf(id)].layout.visibility).toBe("none");
    });

    test("keeps coasts visible at the negative zoom of a polar view", () => {
        expect(style.layers[layerIds.indexOf("coasts")].minzoom).toBeUndefined();
    });
});

describe("createSnapshotStyle", () => {
    test.each([
        { part: "below", isFlat: false, expectedTypes: ["background", "fill"] },
        { part: "below", isFlat: true, expectedTypes: ["background", "fill"] },
        { part: "above", isFlat: false, expectedTypes: ["line", "symbol"] },
        { part: "above", isFlat: true, expectedTypes: ["line"] }
    ])(
        "draws $expectedTypes for part $part and isFlat $isFlat",
        ({ part, isFlat, expectedTypes }) => {
            expect(
                getLayerTypes(createSnapshotStyle({ ...baseMap, part, isFlat }))
            ).toEqual(expectedTypes);
        }
    );

    test.each([
        [false, "globe"],
        [true, "mercator"]
    ])("with isFlat %s uses the %s projection", (isFlat, type) => {
        expect(
            createSnapshotStyle({ ...baseMap, part: "above", isFlat }).projection
        ).toEqual({ type });
    });

    test("splits the visible layers of the map between its two parts", () => {
        const getLayers = (part) => createSnapshotStyle({ ...baseMap, part }).layers;
        const visibleLayers = createMapStyle(baseMap).layers.filter(
            ({ layout }) => layout?.visibility !== "none"
        );

        expect([...getLayers("below"), ...getLayers("above")]).toEqual(visibleLayers);
    });
});

describe("canDrawLabel", () => {
    test.each([
        "Farm 78°",
        "Mom’s – 12°",
        "• São Paulo",
        "Łódź",
        "Hà Nội",
        "Αθήνα",
        "Київ"
    ])("accepts %s", (text) => {
        expect(canDrawLabel(text)).toBe(true);
    });

    test.each(["東京", "Home 🏠", "القاهرة", "Farm™", "Line\nbreak"])(
        "rejects %j",
        (text) => {
            expect(canDrawLabel(text)).toBe(false);
        }
    );

    test("rejects a character that is in a shipped range but not in the font", () => {
        expect(canDrawLabel("ɐ")).toBe(false);
    });
});
