import {
    captureBaseMap,
    isSnapshotCameraClamped
} from "@/services/export/captureBaseMap";
import { createSnapshotStyle } from "@/utils/mapStyle";

const BASE_MAP = { tilesUrl: "tiles", glyphsUrl: "glyphs" };
const VIEW = {
    lat: 26,
    lon: -85,
    zoom: 5,
    bearing: 0,
    width: 390,
    height: 844,
    pixelRatio: 3
};

const captureView = async (viewChanges) => {
    const createImage = jest
        .fn()
        .mockResolvedValueOnce("data:image/png;base64,AQID")
        .mockResolvedValueOnce("data:image/png;base64,BAU=");
    const baseMap = await captureBaseMap({
        view: { ...VIEW, ...viewChanges },
        baseMap: BASE_MAP,
        mapLibre: { StaticMapImageManager: { createImage } },
        signal: new AbortController().signal
    });
    return { baseMap, requests: createImage.mock.calls.map(([request]) => request) };
};

test.each([
    [{ lat: 37, zoom: 2.2, height: 844 }, false],
    [{ lat: 0, zoom: 1, height: 1024 }, false],
    [{ lat: 0, zoom: 1, height: 1025 }, true],
    [{ lat: 62, zoom: 1, height: 844 }, true],
    [{ lat: -62, zoom: 1, height: 844 }, true],
    [{ lat: 0, zoom: -0.1, height: 300 }, true]
])("isSnapshotCameraClamped(%j) is %s", (view, isClamped) => {
    expect(isSnapshotCameraClamped(view)).toBe(isClamped);
});

test("resolves the decoded bytes of both snapshots", async () => {
    const { baseMap } = await captureView();

    expect(baseMap).toEqual({
        belowBytes: Uint8Array.of(1, 2, 3),
        aboveBytes: Uint8Array.of(4, 5),
        isFlat: false
    });
});

test("requests the style below the imagery, then the style above it", async () => {
    const { requests } = await captureView();

    expect(requests.map((request) => request.mapStyle)).toEqual(
        ["below", "above"].map((part) =>
            createSnapshotStyle({ ...BASE_MAP, part, isFlat: false })
        )
    );
});

test.each([
    ["the view's camera", {}, { center: [-85, 26], zoom: 5, width: 390, height: 844 }],
    ["a positive bearing", { bearing: -40 }, { bearing: 320 }],
    ["a longitude within ±180", { lon: -190 }, { center: [170, 26] }],
    ["a size in whole dp", { width: 411.4, height: 914.9 }, { width: 411, height: 915 }]
])("requests %s", async (_, viewChanges, expectedRequest) => {
    const { requests } = await captureView(viewChanges);

    expect(requests[0]).toMatchObject(expectedRequest);
});

describe("where the camera would be clamped", () => {
    test("requests the whole flat world at the view's zoom", async () => {
        const { baseMap, requests } = await captureView({
            lat: 62,
            zoom: 1,
            bearing: 30
        });

        expect(baseMap.isFlat).toBe(true);
        expect(requests[0]).toMatchObject({
            center: [0, 0],
            zoom: 1,
            bearing: 0,
            width: 1024,
            height: 1024
        });
    });

    test("requests no negative zoom", async () => {
        const { requests } = await captureView({ lat: 80, zoom: -1.5 });

        expect(requests[0]).toMatchObject({ zoom: 0, width: 512, height: 512 });
    });

    test("requests at most 4096 device pixels a side", async () => {
        const { requests } = await captureView({ lat: 84, zoom: 4 });

        expect(requests[0]).toMatchObject({ width: 1365, zoom: Math.log2(1365 / 512) });
    });
});
