const createEncoderError = (code, message) => Object.assign(new Error(message), { code });

const waitForTimeout = (delayMs) =>
    new Promise((resolve) => setTimeout(resolve, delayMs));

const waitForAbort = (signal) =>
    new Promise((resolve) => {
        if (signal.aborted) resolve();
        signal.addEventListener("abort", resolve);
    });

/**
 * Writes a stub file in place of a video. Controls, as options or as fields:
 * - imageDelayMs: the time that each image takes.
 * - maxLongEdge: a larger size rejects with ERR_UNSUPPORTED_SIZE.
 * - errorCode: rejects with this code after the first image.
 * - isStalled: stops after the first image until the call is cancelled.
 *
 * `jobs` holds each call's options, its `status`, and `images`: the bytes of imageUris.
 */
export const createFakeVideoEncoder = ({ fileSystem, ...controls }) => {
    const encodeImages = async (job, { signal, onProgress }) => {
        const { imageUris, outputUri, widthPx, heightPx, fps } = job;
        if (Math.max(widthPx, heightPx) > encoder.maxLongEdge) {
            const message = `${widthPx}x${heightPx} exceeds maxLongEdge ${encoder.maxLongEdge}`;
            throw createEncoderError("ERR_UNSUPPORTED_SIZE", message);
        }

        const stub = { widthPx, heightPx, fps, durationSeconds: imageUris.length / fps };
        await fileSystem.writeBytes(
            outputUri,
            new TextEncoder().encode(JSON.stringify(stub))
        );

        for (const imageUri of imageUris) {
            job.images.push(await fileSystem.readBytes(imageUri));
            onProgress(job.images.length / imageUris.length);
            if (encoder.imageDelayMs > 0) await waitForTimeout(encoder.imageDelayMs);
            if (encoder.isStalled) await waitForAbort(signal);
            if (signal.aborted) throw createEncoderError("ERR_CANCELLED", "Cancelled");
            if (encoder.errorCode) {
                throw createEncoderError(encoder.errorCode, "errorCode is set");
            }
        }
    };

    const encoder = {
        imageDelayMs: 40,
        maxLongEdge: Infinity,
        errorCode: null,
        isStalled: false,
        ...controls,
        jobs: [],

        encodeVideo: async ({ signal, onProgress, ...options }) => {
            const job = { ...options, images: [], status: "encoding" };
            encoder.jobs.push(job);
            try {
                await encodeImages(job, { signal, onProgress });
                job.status = "done";
            } catch (error) {
                job.status = signal.aborted ? "cancelled" : "failed";
                await fileSystem.remove(job.outputUri);
                throw error;
            }
        }
    };
    return encoder;
};
