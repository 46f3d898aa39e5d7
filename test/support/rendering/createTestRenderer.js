import * as skiaModule from "@shopify/react-native-skia/lib/commonjs/headless";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb";

import { createRenderer } from "@/services/rendering/createRenderer";

/** Returns the drawing code's `graphics` argument, backed by CanvasKit on the CPU. */
export const loadGraphics = async () => {
    await LoadSkiaWeb();
    const { FilterMode, ImageFormat, MipmapMode, TileMode, getSkiaExports } = skiaModule;
    const { Skia } = getSkiaExports();
    const createSurface = (width, height) => Skia.Surface.Make(width, height);
    return { Skia, FilterMode, ImageFormat, MipmapMode, TileMode, createSurface };
};

export const createTestRenderer = (graphicsPromise = loadGraphics()) =>
    createRenderer(async (worklet, request) => worklet(await graphicsPromise, request));
