import env from "@/env";
import { planImage, selectSource } from "@/utils/geometry/imagePlan";
import { planRadarImage } from "@/utils/geometry/radarPlan";
import { LAYERS } from "@/utils/layers";

// The radar server announces no size in advance.
const ESTIMATED_RADAR_BYTE_COUNT = 200e3;

const selectFrameSource = ({ frame, view, maxSourceWidth }) => {
    const { sourceWidth } = planImage({
        satellite: frame.satellite,
        extent: frame.extent,
        view,
        maxPixelCount: env.MAX_TEXTURE_SIZE ** 2,
        maxSourceWidth,
        marginRatio: 0
    });
    return selectSource(frame.sizes, sourceWidth, maxSourceWidth);
};

const planRadar = ({ frame, radar, view, imageryService }) => {
    if (!radar || !frame.radarImage) return null;
    const { scanTime, url: cachedUrl, bounds, expiresAt } = frame.radarImage;

    // For a scan that it no longer lists, the server returns an empty image, which would
    // look like no rain.
    if (Date.now() >= expiresAt) {
        return { source: { url: cachedUrl }, bounds, opacity: radar.opacity };
    }

    const plan = planRadarImage({
        region: radar.region,
        view,
        maxPixelCount: env.PAUSED_FRAME_PIXEL_COUNT
    });
    const url = imageryService.getRadarImageUrl({
        region: radar.region,
        scanTime,
        ...plan
    });
    return { source: { url }, bounds: plan.bounds, opacity: radar.opacity };
};

/**
 * Chooses the source files of an export. `sources` lists each URL once, because
 * consecutive frames can share a radar scan.
 */
export const planSources = ({ snapshot, imageryService }) => {
    const { view, radar, backgroundFrame } = snapshot;

    const frames = snapshot.frames.map((frame) => ({
        frame,
        source: selectFrameSource({
            frame,
            view,
            maxSourceWidth: LAYERS[frame.layer].fullWidth
        }),
        radar: planRadar({ frame, radar, view, imageryService })
    }));

    // The background is dimmed and stays decoded for the whole job, so it stays small.
    const background = backgroundFrame && {
        frame: backgroundFrame,
        source: selectFrameSource({
            frame: backgroundFrame,
            view,
            maxSourceWidth: LAYERS[backgroundFrame.layer].playingWidth
        })
    };

    const allSources = [
        ...frames.flatMap((entry) => [entry.source, entry.radar?.source]),
        background?.source
    ].filter(Boolean);
    const sourcesByUrl = new Map(allSources.map((source) => [source.url, source]));

    return { frames, background, sources: [...sourcesByUrl.values()] };
};

export const estimateByteCount = (source) =>
    source.byteCount ?? ESTIMATED_RADAR_BYTE_COUNT;

/** Resolves the number of bytes that an export of snapshot has to download. */
export const estimateDownloadByteCount = async ({ snapshot, services }) => {
    const { imageryService, frameLoader } = services;
    const byteCounts = await Promise.all(
        planSources({ snapshot, imageryService }).sources.map(async (source) =>
            (await frameLoader.hasSourceFile(source)) ? 0 : estimateByteCount(source)
        )
    );
    return byteCounts.reduce((sum, byteCount) => sum + byteCount, 0);
};
