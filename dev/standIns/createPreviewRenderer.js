import {
    ClipOp,
    FilterMode,
    ImageFormat,
    MipmapMode,
    Skia,
    TileMode
} from "@shopify/react-native-skia";

import env from "../../env.js";
import { createRenderer } from "../../src/services/rendering/createRenderer.js";

// Each MakeOffscreen takes a WebGL context, and Chromium drops the oldest one, the map's,
// at about 16. Every drawing therefore uses the top left corner of one surface.
const createSurfaceFactory = () => {
    let surface = null;
    return (width, height) => {
        surface ??= Skia.Surface.MakeOffscreen(
            env.MAX_TEXTURE_SIZE,
            env.MAX_TEXTURE_SIZE
        );
        const canvas = surface.getCanvas();
        const saveCount = canvas.save();
        canvas.clipRect({ x: 0, y: 0, width, height }, ClipOp.Intersect, false);
        return {
            getCanvas: () => canvas,
            flush: () => surface.flush(),
            makeImageSnapshot: (rect) => surface.makeImageSnapshot(rect),
            dispose: () => canvas.restoreToCount(saveCount)
        };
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
