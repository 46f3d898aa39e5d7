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
import { createScene, disposeScene, encodeScene } from "./worklets/composition.js";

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
    const scene = await runWorklet(createScene, {
        width: widthPx,
        height: heightPx,
        spaceColor: colors.space,
        underlayPasses: [
            createBaseMapPass(belowBytes, output),
            background &&
                createGlobeScanPass(background, output, BACKGROUND_FRAME_OPACITY)
        ].filter(Boolean),
        overlayPasses: [createBaseMapPass(aboveBytes, output)],
        fontBytes: toWholeBuffer(fontBytes)
    });

    let disposal = null;
    return {
        composeFrame: async ({ radar, caption, ...scan }) => {
            if (disposal) throw new Error("composeFrame was called after dispose");
            return runWorklet(encodeScene, {
                scene,
                isUnderlayVisible: !isScanOpaque({ ...scan, bounds: viewBounds }),
                passes: [
                    createGlobeScanPass(scan, output),
                    radar && createRadarPass(radar, output)
                ].filter(Boolean),
                caption: caption ? { ...caption, style } : null,
                quality: JPEG_QUALITY
            });
        },

        /** Frees the scene after any frame in progress. Further calls do nothing. */
        dispose: () => {
            disposal ??= runWorklet(disposeScene, scene);
            return disposal;
        }
    };
};
