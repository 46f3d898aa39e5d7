import {
    FilterMode,
    ImageFormat,
    MipmapMode,
    Skia,
    TileMode
} from "@shopify/react-native-skia";
import { createWorkletRuntime, runOnRuntimeAsync } from "react-native-worklets";

import { createRenderer } from "./createRenderer.js";

// Skia is a JSI host object, so every runtime that captures it reaches the same API.
const callWithGraphics = (worklet, request) => {
    "worklet";
    const createSurface = (width, height) => Skia.Surface.MakeOffscreen(width, height);
    return worklet(
        { Skia, FilterMode, ImageFormat, MipmapMode, TileMode, createSurface },
        request
    );
};

/** Returns the renderer that draws on a background thread with its own GPU context. */
export const createFrameRenderer = () => {
    const runtime = createWorkletRuntime({ name: "rendering", enableEventLoop: false });
    return createRenderer((worklet, request) =>
        runOnRuntimeAsync(runtime, callWithGraphics, worklet, request)
    );
};
