import {
    assertCameraCenter,
    assertImageCoordinates,
    assertMapProps,
    assertMaxZoom,
    assertSnapshotOptions,
    assertStyle,
    clampSnapshotCamera
} from "../../../../dev/standIns/mapLibre/nativeLimits";

const EMPTY_STYLE = { sources: {}, layers: [] };

const createCoordinates = (west, east) => [
    [west, 50],
    [east, 50],
    [east, 10],
    [west, 10]
];

describe("assertCameraCenter", () => {
    test("accepts the antimeridian", () => {
        expect(() => assertCameraCenter([-180, 0])).not.toThrow();
    });

    test("refuses a longitude past the antimeridian", () => {
        expect(() => assertCameraCenter([215, 0])).toThrow("±180");
    });
});

describe("assertImageCoordinates", () => {
    test("accepts an image that runs past the antimeridian", () => {
        expect(() => assertImageCoordinates(createCoordinates(-212, -62))).not.toThrow();
    });

    test("refuses an image whose center is past the antimeridian", () => {
        expect(() => assertImageCoordinates(createCoordinates(-212, -170))).toThrow(
            "±180"
        );
    });

    test("refuses NaN", () => {
        expect(() => assertImageCoordinates(createCoordinates(NaN, 0))).toThrow("finite");
    });
});

test("assertMaxZoom refuses a missing maxZoom", () => {
    expect(() => assertMaxZoom(undefined)).toThrow("maxZoom");
});

test.each([
    ["androidView", {}],
    ["onDidFinishLoadingMap", { androidView: "texture", onDidFinishLoadingMap: () => {} }]
])("assertMapProps checks %s", (propName, props) => {
    expect(() => assertMapProps(props)).toThrow(propName);
});

test.each([
    ["a sky", { sky: {} }],
    ["remote glyphs", { glyphs: "http://localhost/{fontstack}/{range}.pbf" }],
    ["a remote archive", { sources: { base: { url: "pmtiles://http://localhost/a" } } }]
])("assertStyle refuses %s", (description, style) => {
    expect(() => assertStyle({ ...EMPTY_STYLE, ...style })).toThrow("would fail");
});

describe("assertSnapshotOptions", () => {
    const sources = { frame: { type: "image" } };
    const hiddenLayer = { source: "frame", layout: { visibility: "none" } };

    test.each([
        ["a negative zoom", { zoom: -1 }],
        ["a negative bearing", { bearing: -25 }],
        ["an image without a layer", { style: { sources, layers: [] } }],
        ["a hidden image", { style: { sources, layers: [hiddenLayer] } }],
        [
            "an attribution",
            { style: { sources: { base: { attribution: "A" } }, layers: [] } }
        ]
    ])("refuses %s", (description, options) => {
        expect(() =>
            assertSnapshotOptions({ style: EMPTY_STYLE, zoom: 1, bearing: 0, ...options })
        ).toThrow("would fail");
    });
});

describe("clampSnapshotCamera", () => {
    test("moves 62° to the 30° that the native renderer draws at zoom 1", () => {
        const { center } = clampSnapshotCamera({ center: [0, 62], zoom: 1, height: 844 });

        expect(center[1]).toBeCloseTo(30, 0);
    });

    test("zooms in until the flat world fills the height", () => {
        const camera = clampSnapshotCamera({ center: [0, 0], zoom: 0, height: 1024 });

        expect(camera.zoom).toBe(1);
    });

    test("keeps a camera within Mercator's limits", () => {
        const camera = { center: [-96, 37], zoom: 3 };

        expect(clampSnapshotCamera({ ...camera, height: 844 })).toEqual(camera);
    });
});
