// What MapLibre Native or its React Native wrapper cannot do, although maplibre-gl can.

const MAX_IMAGE_SIZE = 4096;
const MAX_GLOBE_ZOOM = 10;
const TILE_SIZE = 512;

export const assertNativeLimit = (condition, message) => {
    if (!condition) throw new Error(`MapLibre Native would fail: ${message}`);
};

export const assertFileUrl = (url) =>
    assertNativeLimit(
        typeof url === "string" && url.startsWith("file:///"),
        `url must start with file:/// but is ${String(url).slice(0, 80)}`
    );

export const assertImageSize = (url, { width, height }) =>
    assertNativeLimit(
        Math.max(width, height) <= MAX_IMAGE_SIZE,
        `${url} is ${width} x ${height} px, over ${MAX_IMAGE_SIZE} px a side`
    );

export const assertImageCoordinates = (coordinates) => {
    assertNativeLimit(
        coordinates?.length === 4 && coordinates.flat().every(Number.isFinite),
        `coordinates must be four finite positions but are ${JSON.stringify(coordinates)}`
    );
    const centerLon = (coordinates[0][0] + coordinates[2][0]) / 2;
    assertNativeLimit(
        Math.abs(centerLon) <= 180,
        `the center longitude of coordinates must be within ±180 but is ${centerLon}`
    );
};

export const assertCameraCenter = ([lon]) =>
    assertNativeLimit(
        Math.abs(lon) <= 180,
        `iOS ignores a camera center whose longitude ${lon} is beyond ±180`
    );

export const assertMaxZoom = (maxZoom) =>
    assertNativeLimit(
        maxZoom <= MAX_GLOBE_ZOOM,
        `maxZoom must be at most ${MAX_GLOBE_ZOOM} to keep the globe but is ${maxZoom}`
    );

export const assertMapProps = ({ androidView, onDidFinishLoadingMap }) => {
    assertNativeLimit(
        androidView === "texture",
        'androidView must be "texture": a surface stays black after it was covered'
    );
    assertNativeLimit(
        !onDidFinishLoadingMap,
        "a hidden source blocks onDidFinishLoadingMap; use onDidFinishLoadingStyle"
    );
};

export const assertStyle = (style) => {
    assertNativeLimit(!style.sky, "mapStyle.sky is not drawn");
    if (style.glyphs) assertFileUrl(style.glyphs);
    for (const source of Object.values(style.sources)) {
        const urls = source.url ? [source.url] : (source.tiles ?? []);
        urls.forEach((url) => assertFileUrl(url.replace(/^pmtiles:\/\//, "")));
    }
};

export const assertSnapshotOptions = ({ style, zoom, bearing }) => {
    assertNativeLimit(zoom >= 0, `iOS ignores the negative snapshot zoom ${zoom}`);
    assertNativeLimit(
        bearing >= 0,
        `iOS ignores the negative snapshot bearing ${bearing}`
    );
    for (const [id, source] of Object.entries(style.sources)) {
        assertNativeLimit(
            !source.attribution,
            `the attribution of source ${id} is drawn over the snapshot`
        );
        const isShown = style.layers.some(
            (layer) => layer.source === id && layer.layout?.visibility !== "none"
        );
        assertNativeLimit(
            source.type !== "image" || isShown,
            `a snapshot never completes while image source ${id} has no visible layer`
        );
    }
};

/** Applies Web Mercator's limits: the flat world must fill `height` (in dp). */
export const clampSnapshotCamera = ({ center: [lon, lat], zoom, height }) => {
    const clampedZoom = Math.max(zoom, Math.log2(height / TILE_SIZE));
    const worldSize = TILE_SIZE * 2 ** clampedZoom;
    const maxMercatorY = Math.max(0, Math.PI * (1 - height / worldSize));
    const maxLat = (Math.atan(Math.sinh(maxMercatorY)) * 180) / Math.PI;
    return {
        center: [lon, Math.min(maxLat, Math.max(-maxLat, lat))],
        zoom: clampedZoom
    };
};
