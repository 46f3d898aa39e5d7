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

const renderPng = async ({ style, camera, width, height }) => {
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
        const blob = await new Promise((resolve) => glMap.getCanvas().toBlob(resolve));
        return new Uint8Array(await blob.arrayBuffer());
    } finally {
        glMap?.remove();
        container.remove();
    }
};

/**
 * The stand-in for StaticMapImageManager. With `platform: "ios"` it resolves with a bare
 * path in the document directory, and otherwise with a file URL in the cache.
 */
export const createSnapshotManager = ({ fileSystem, platform }) => {
    const createImage = async (options) => {
        const { mapStyle, center, zoom = 0, bearing = 0, output } = options;
        if (output !== "file" || !center) {
            throw new Error('The snapshot stand-in needs center and output "file"');
        }
        const style = typeof mapStyle === "string" ? JSON.parse(mapStyle) : mapStyle;
        assertSnapshotOptions({ style, zoom, bearing });

        const width = Math.trunc(options.width);
        const height = Math.trunc(options.height);
        const camera = { ...clampSnapshotCamera({ center, zoom, height }), bearing };
        const bytes = await renderPng({ style, camera, width, height });

        const isIos = platform === "ios";
        const directory = isIos
            ? fileSystem.documentDirectory
            : fileSystem.cacheDirectory;
        const uri = `${directory}/snapshot-${crypto.randomUUID()}.png`;
        await fileSystem.writeBytes(uri, bytes);
        return isIos ? uri.replace("file://", "") : uri;
    };

    return { createImage };
};
