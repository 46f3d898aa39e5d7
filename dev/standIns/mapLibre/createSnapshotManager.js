import { createGlMap } from "./createGlMap";
import {
    assertNativeLimit,
    assertSnapshotOptions,
    clampSnapshotCamera
} from "./nativeLimits";

const createContainer = (width, height) => {
    const container = document.createElement("div");
    Object.assign(container.style, {
        position: "fixed",
        visibility: "hidden",
        width: `${width}px`,
        height: `${height}px`
    });
    document.body.append(container);
    return container;
};

const assertSourcesCanBeDrawn = (glMap, style) => {
    for (const [id, { type, coordinates }] of Object.entries(style.sources)) {
        assertNativeLimit(
            !glMap.getSource(id).attribution,
            `the attribution of source ${id} is drawn over the snapshot`
        );
        assertNativeLimit(
            type !== "image" ||
                glMap.getBounds().intersects([coordinates[3], coordinates[1]]),
            `a snapshot never completes while image source ${id} is out of view`
        );
    }
};

const renderPngDataUrl = async ({ style, camera, width, height }) => {
    const container = createContainer(width, height);
    let glMap = null;
    try {
        glMap = createGlMap({
            container,
            style,
            interactive: false,
            fadeDuration: 0,
            canvasContextAttributes: { preserveDrawingBuffer: true }
        });
        await new Promise((resolve, reject) => {
            glMap.on("error", ({ error }) => reject(error));
            glMap.once("style.load", () => glMap.jumpTo(camera));
            glMap.once("idle", resolve);
        });
        assertSourcesCanBeDrawn(glMap, style);
        return glMap.getCanvas().toDataURL("image/png");
    } finally {
        glMap?.remove();
        container.remove();
    }
};

// iOS returns a bare path in the document directory, Android a file URL in the cache.
const writeSnapshotFile = async ({ fileSystem, platform, dataUrl }) => {
    const isIos = platform === "ios";
    const directory = isIos ? fileSystem.documentDirectory : fileSystem.cacheDirectory;
    const uri = `${directory}/snapshot-${crypto.randomUUID()}.png`;
    const response = await fetch(dataUrl);
    await fileSystem.writeBytes(uri, new Uint8Array(await response.arrayBuffer()));
    return isIos ? uri.replace("file://", "") : uri;
};

/** The stand-in for StaticMapImageManager, with center-based cameras only. */
export const createSnapshotManager = ({ fileSystem, platform }) => {
    let isStalled = false;

    const createImage = async (options) => {
        if (isStalled) return new Promise(() => {});
        const { mapStyle, center, zoom = 0, bearing = 0, output } = options;
        const style = typeof mapStyle === "string" ? JSON.parse(mapStyle) : mapStyle;
        assertSnapshotOptions({ style, zoom, bearing });

        const width = Math.trunc(options.width);
        const height = Math.trunc(options.height);
        const camera = { ...clampSnapshotCamera({ center, zoom, height }), bearing };
        const dataUrl = await renderPngDataUrl({ style, camera, width, height });
        return output === "base64"
            ? dataUrl
            : writeSnapshotFile({ fileSystem, platform, dataUrl });
    };

    return {
        createImage,
        /** A stalled call never settles, which is how a snapshot fails on Android. */
        setIsStalled: (value) => {
            isStalled = value;
        }
    };
};
