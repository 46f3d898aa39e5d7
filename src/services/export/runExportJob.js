import { fromByteArray } from "base64-js";

import { throwIfAborted } from "@/utils/abort";

import { captureBaseMap } from "./captureBaseMap";
import { composeFrames } from "./composeFrames";
import { downloadSources } from "./downloadSources";
import { ExportError } from "./exportErrors";
import { formatVideoFileName, removeDirectory } from "./exportFiles";
import { planSources } from "./planSources";
import { getBitRate, getSmallerVideoSize, getVideoSize } from "./videoFormat";

// `start` and `end` are the stage's part of the job's progress.
const STAGES = {
    downloading: { start: 0, end: 0.35, errorReason: "download" },
    capturing: { start: 0.35, end: 0.4, errorReason: "baseMap" },
    composing: { start: 0.4, end: 0.85, errorReason: "composition" },
    encoding: { start: 0.85, end: 1, errorReason: "encoding" }
};

const runStage = async ({ signal, onProgress }, stage, runTask) => {
    const { start, end, errorReason } = STAGES[stage];
    const reportProgress = (fraction) =>
        onProgress({ stage, progress: start + (end - start) * fraction });

    throwIfAborted(signal);
    reportProgress(0);
    try {
        return await runTask(reportProgress);
    } catch (error) {
        throw new ExportError(errorReason, error);
    }
};

const prepareInputs = async (job, directory) => {
    const { snapshot, signal } = job;
    const { imageryService, frameLoader, mapLibre } = job.services;
    const plan = planSources({ snapshot, imageryService });
    const { sources } = plan;

    const filesByUrl = await runStage(job, "downloading", (onProgress) =>
        downloadSources({ sources, directory, frameLoader, signal, onProgress })
    );
    const baseMap = await runStage(job, "capturing", () =>
        captureBaseMap({ ...snapshot, mapLibre, signal })
    );
    return { plan, filesByUrl, baseMap, directory };
};

/** Resolves the URIs of the encoded images. Calls itself if the encoder rejects size. */
const renderVideo = async (job, { inputs, size, outputUri }) => {
    const { snapshot, services, signal } = job;
    const { fps, repeatCount, hasCaption } = job.options;

    const imageUris = await runStage(job, "composing", (onProgress) =>
        composeFrames({
            ...inputs,
            snapshot,
            size,
            hasCaption,
            services,
            signal,
            onProgress
        })
    );
    try {
        await runStage(job, "encoding", (onProgress) =>
            services.videoEncoder.encodeVideo({
                imageUris: Array(repeatCount).fill(imageUris).flat(),
                outputUri,
                ...size,
                fps,
                bitRate: getBitRate({ ...size, fps }),
                signal,
                onProgress
            })
        );
        return imageUris;
    } catch (error) {
        const smallerSize = getSmallerVideoSize(snapshot.view, size);
        if (error.cause?.code !== "ERR_UNSUPPORTED_SIZE" || !smallerSize) throw error;
        job.onSizeReduced(smallerSize);
        return renderVideo(job, { inputs, size: smallerSize, outputUri });
    }
};

/**
 * Turns job.snapshot into an MP4 in job.directory. On success the video is the only file
 * there; on failure or abort the directory is gone before the promise rejects.
 *
 * job: { snapshot, options: { fps, repeatCount, hasCaption }, directory, services, signal,
 * onProgress({ stage, progress }), onSizeReduced({ widthPx, heightPx }) }
 */
export const runExportJob = async (job) => {
    const { snapshot, directory } = job;
    const { fileSystem } = job.services;
    const workDirectory = `${directory}/work`;
    const fileName = formatVideoFileName(snapshot.frames.at(-1).scanTime);
    const outputUri = `${directory}/${fileName}`;

    try {
        await fileSystem.makeDirectory(workDirectory);
        const imageUris = await renderVideo(job, {
            inputs: await prepareInputs(job, workDirectory),
            size: getVideoSize(snapshot.view),
            outputUri
        });
        const posterBytes = await fileSystem.readBytes(imageUris[0]);
        await removeDirectory(fileSystem, workDirectory);
        const files = await fileSystem.listFiles(directory);
        throwIfAborted(job.signal);
        return {
            outputPath: outputUri,
            byteCount: files.find(({ name }) => name === fileName).byteCount,
            posterUri: `data:image/jpeg;base64,${fromByteArray(posterBytes)}`
        };
    } catch (error) {
        await removeDirectory(fileSystem, directory);
        throw error;
    }
};
