import pLimit from "p-limit";

import { getFootprintBounds } from "../../utils/geometry/footprint.js";
import { getFixedExtent } from "../../utils/layers.js";
import { createComposer } from "./createComposer.js";
import { createMercatorScanPass } from "./passes.js";
import { isScanOpaque } from "./scanMask.js";
import { encodePass } from "./worklets/drawing.js";

const OPAQUE_ENCODING = {
    extension: "jpg",
    format: "JPEG",
    quality: 92,
    ditherLevels: 0
};

// Quality 100 selects lossless WebP, which Skia encodes faster than PNG or lossy WebP.
// libwebp spends most of that time comparing short repeats in smooth areas. Dither removes
// the repeats, and changes a pixel less than the JPEG encoding does.
const TRANSLUCENT_ENCODING = {
    extension: "webp",
    format: "WEBP",
    quality: 100,
    ditherLevels: 2
};

// A PNG file of one gray pixel
const WARM_UP_IMAGE =
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWNoaGgAAAMEAYEezv+mAAAAAElFTkSuQmCC";

const createWarmUpRequest = () => {
    const scan = { satellite: "east", extent: getFixedExtent("conus", "east") };
    return {
        ...scan,
        layer: "conus",
        sourceBytes: Uint8Array.from(atob(WARM_UP_IMAGE), (text) => text.charCodeAt(0)),
        bounds: getFootprintBounds(scan),
        width: 64,
        height: 64
    };
};

/**
 * Returns a frame renderer. `callWorklet(worklet, request)` must call
 * `worklet(graphics, request)` on the thread that draws, and return its result.
 */
export const createRenderer = (callWorklet) => {
    // A queued call has not copied its file to that thread yet.
    const limit = pLimit(1);
    const runWorklet = (worklet, request) => limit(() => callWorklet(worklet, request));

    const reprojectFrame = async ({ bounds, width, height, ...scan }) => {
        const { extension, format, quality, ditherLevels } = isScanOpaque({
            ...scan,
            bounds
        })
            ? OPAQUE_ENCODING
            : TRANSLUCENT_ENCODING;
        const pass = createMercatorScanPass(scan, {
            bounds,
            width,
            height,
            ditherLevels
        });
        const bytes = await runWorklet(encodePass, {
            pass,
            width,
            height,
            format,
            quality
        });
        return { bytes, extension };
    };

    return {
        reprojectFrame,
        createComposer: (options) => createComposer(runWorklet, options),

        /**
         * Creates the GPU context and compiles the shader ahead of the first frame.
         * Resolves with false on an error, which that frame then reports.
         */
        warmUp: () =>
            reprojectFrame(createWarmUpRequest()).then(
                () => true,
                () => false
            )
    };
};
