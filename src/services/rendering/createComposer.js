import pLimit from "p-limit";

import {
    BACKGROUND_FRAME_OPACITY,
    colors,
    radii,
    spacing,
    typography
} from "../../theme.js";
import { getViewBounds } from "../../utils/geometry/camera.js";
import { toWholeBuffer } from "./imageBytes.js";
import {
    createGlobeScanPass,
    createRadarPass,
    createSnapshotPass,
    createWorldMapPass
} from "./passes.js";
import { isScanOpaque } from "./scanMask.js";
import {
    createTypeface,
    disposeObjects,
    encodeScene,
    flattenPasses
} from "./worklets/composition.js";

const JPEG_QUALITY = 92;

// The caption keeps the proportions that it has on a phone of this width in dp.
const CAPTION_REFERENCE_WIDTH = 390;

const getCaptionStyle = ({ width, height }) => {
    const scale = Math.min(width, height) / CAPTION_REFERENCE_WIDTH;
    const getLineStyle = ({ fontSize, lineHeight }, color) => ({
        fontSize: fontSize * scale,
        lineHeight: lineHeight * scale,
        color
    });
    return {
        title: getLineStyle(typography.label, colors.text),
        subtitle: getLineStyle(typography.caption, colors.overlayText),
        plateColor: colors.overlay,
        radius: radii.control * scale,
        paddingX: spacing.medium * scale,
        paddingY: spacing.small * scale,
        marginX: spacing.gutter * scale,
        // Clears the home bar and the progress bar of a full-screen player.
        marginY: 2 * spacing.large * scale
    };
};

/** Draws what a video's frames share, and resolves with the composer of those frames. */
export const createComposer = async (
    runWorklet,
    { view, widthPx, heightPx, baseMap, background, fontBytes }
) => {
    const output = { view, width: widthPx, height: heightPx };
    const { belowBytes, aboveBytes, isFlat } = baseMap;
    const createBaseMapPass = isFlat ? createWorldMapPass : createSnapshotPass;
    const viewBounds = getViewBounds(view);
    const style = getCaptionStyle(output);
    const size = { width: widthPx, height: heightPx };
    const underlayRequest = {
        ...size,
        color: colors.space,
        passes: [
            createBaseMapPass(belowBytes, output),
            background &&
                createGlobeScanPass(background, output, BACKGROUND_FRAME_OPACITY)
        ].filter(Boolean)
    };
    const overlayRequest = { ...size, passes: [createBaseMapPass(aboveBytes, output)] };

    const scene = {};
    const disposeScene = () => runWorklet(disposeObjects, Object.values(scene));
    try {
        scene.typeface = await runWorklet(createTypeface, toWholeBuffer(fontBytes));
        scene.overlay = await runWorklet(flattenPasses, overlayRequest);
    } catch (error) {
        await disposeScene();
        throw error;
    }

    const encodeFrame = async ({ radar, caption, ...scan }) => {
        // A loop that fills the view needs no underlay, which is most of a job's setup.
        const isUnderlayVisible = !isScanOpaque({ ...scan, bounds: viewBounds });
        if (isUnderlayVisible) {
            scene.underlay ??= await runWorklet(flattenPasses, underlayRequest);
        }
        return runWorklet(encodeScene, {
            underlay: isUnderlayVisible ? scene.underlay : null,
            passes: [
                createGlobeScanPass(scan, output),
                radar && createRadarPass(radar, output)
            ].filter(Boolean),
            overlay: scene.overlay,
            caption: caption ? { ...caption, style, typeface: scene.typeface } : null,
            quality: JPEG_QUALITY
        });
    };

    const limit = pLimit(1);
    let disposal = null;
    return {
        composeFrame: async (frame) => {
            if (disposal) throw new Error("composeFrame was called after dispose");
            return limit(encodeFrame, frame);
        },

        /** Frees the scene after any frame in progress. Further calls do nothing. */
        dispose: () => {
            disposal ??= limit(disposeScene);
            return disposal;
        }
    };
};
