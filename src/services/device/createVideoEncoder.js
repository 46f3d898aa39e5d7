import VideoEncoder from "../../../modules/video-encoder";

export const createVideoEncoder = () => ({
    /** See modules/video-encoder/index.js for the options and the error codes. */
    encodeVideo: async ({ signal, onProgress, ...options }) => {
        if (signal.aborted) throw new Error("encodeVideo received an aborted signal");

        const cancelEncoding = () => VideoEncoder.cancelEncoding();
        const subscription = VideoEncoder.addListener("onProgress", ({ progress }) =>
            onProgress(progress)
        );
        signal.addEventListener("abort", cancelEncoding);
        try {
            await VideoEncoder.encodeVideo(options);
        } finally {
            signal.removeEventListener("abort", cancelEncoding);
            subscription.remove();
        }
    }
});
