import pLimit from "p-limit";

import { throwIfAborted } from "@/utils/abort";

import { estimateByteCount } from "./planSources";

const MAX_CONCURRENT_DOWNLOAD_COUNT = 3;

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/**
 * Copies every source into directory, and resolves a Map from URL to file URI. The first
 * failure aborts the other downloads. It settles only when none of them is still writing,
 * so that the caller can remove directory.
 */
export const downloadSources = async ({
    sources,
    directory,
    frameLoader,
    signal,
    onProgress
}) => {
    const failureController = new AbortController();
    const downloadSignal = AbortSignal.any([signal, failureController.signal]);
    const byteCounts = sources.map(estimateByteCount);
    const receivedByteCounts = sources.map(() => 0);
    const filesByUrl = new Map();
    let firstError = null;

    const reportProgress = (index, byteCount) => {
        receivedByteCounts[index] = Math.min(byteCount, byteCounts[index]);
        onProgress(sumValues(receivedByteCounts) / sumValues(byteCounts));
    };

    const downloadSource = async (source, index) => {
        try {
            throwIfAborted(downloadSignal);
            const destination = `${directory}/source-${index}`;
            await frameLoader.copySourceFile({
                source,
                destination,
                signal: downloadSignal,
                onProgress: (byteCount) => reportProgress(index, byteCount)
            });
            filesByUrl.set(source.url, destination);
            reportProgress(index, byteCounts[index]);
        } catch (error) {
            firstError ??= error;
            failureController.abort();
        }
    };

    await pLimit(MAX_CONCURRENT_DOWNLOAD_COUNT).map(sources, downloadSource);
    if (firstError) throw firstError;
    return filesByUrl;
};
