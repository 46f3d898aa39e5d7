import env from "@/env";
import { clampValue } from "@/utils/geometry/math";

export const MIN_FRAME_COUNT = 2;

// Long edges that H.264 encoders commonly accept, for when the full size is rejected.
// Some encoders also accept whole macroblocks only.
const FALLBACK_LONG_EDGES = [2560, 1920, 1280];
const MACROBLOCK_SIZE = 16;

// Consecutive scans differ far more than consecutive camera frames, so the rate per pixel
// is several times that of ordinary video.
const BITS_PER_PIXEL = 0.5;
const MIN_BIT_RATE = 2e6;
const MAX_BIT_RATE = 24e6;

const scaleView = (view, maxLongEdge) => {
    const longEdge = Math.max(view.width, view.height);
    const scale = Math.min(view.pixelRatio, maxLongEdge / longEdge);
    return [Math.round(view.width * scale), Math.round(view.height * scale)];
};

/** Returns viewport × scale with even dimensions and a long edge within the limit. */
export const getVideoSize = (view) => {
    const [widthPx, heightPx] = scaleView(view, env.MAX_VIDEO_SIZE).map(
        (length) => length - (length % 2)
    );
    return { widthPx, heightPx };
};

/** Returns the next size to try after rejectedSize, or null when none is left. */
export const getSmallerVideoSize = (view, rejectedSize) => {
    const rejectedLongEdge = Math.max(rejectedSize.widthPx, rejectedSize.heightPx);
    const longEdge = FALLBACK_LONG_EDGES.find((edge) => edge < rejectedLongEdge);
    if (!longEdge) return null;

    const [widthPx, heightPx] = scaleView(view, longEdge).map(
        (length) => MACROBLOCK_SIZE * Math.round(length / MACROBLOCK_SIZE)
    );
    return { widthPx, heightPx };
};

export const getBitRate = ({ widthPx, heightPx, fps }) => {
    const bitRate = Math.round(widthPx * heightPx * fps * BITS_PER_PIXEL);
    return clampValue(bitRate, MIN_BIT_RATE, MAX_BIT_RATE);
};

export const getDurationSeconds = ({ frameCount, fps, repeatCount }) =>
    (frameCount * repeatCount) / fps;
