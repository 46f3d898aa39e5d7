import {
    FilterMode,
    ImageFormat,
    MipmapMode,
    Skia,
    TileMode
} from "@shopify/react-native-skia";
import { JsiSkSurface } from "@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface";

import { createRenderer } from "../../src/services/rendering/createRenderer.js";

// On a phone every offscreen surface shares its thread's GPU context. In a browser each
// MakeOffscreen takes a new one, and Chromium drops the oldest, the map's, at about 16.
// These surfaces share one, which takes CanvasKit's API and Skia's unexported wrapper.
const createSurfaceFactory = () => {
    const { CanvasKit } = globalThis;
    let parentSurface = null;
    return (width, height) => {
        parentSurface ??= CanvasKit.MakeWebGLCanvasSurface(new OffscreenCanvas(1, 1));
        const surface = parentSurface.makeSurface({
            ...parentSurface.imageInfo(),
            width,
            height
        });
        return surface && new JsiSkSurface(CanvasKit, surface);
    };
};

/** A browser has no worklet runtime, so this calls the drawing code on the page's thread. */
export const createPreviewRenderer = () => {
    const createSurface = createSurfaceFactory();
    const graphics = {
        Skia,
        FilterMode,
        ImageFormat,
        MipmapMode,
        TileMode,
        createSurface
    };
    return createRenderer(async (worklet, request) => {
        // Lets the page paint and handle input between two queued drawings.
        await new Promise((resolve) => setTimeout(resolve));
        return worklet(graphics, request);
    });
};
