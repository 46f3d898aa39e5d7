import env from "../../../env.js";
import { throwIfAborted } from "../../utils/abort.js";
import { hasBytesAt } from "../../utils/bytes.js";

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const PNG_END_CHUNK = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

// A satellite source is a JPEG with a listed byte count; a radar source is a PNG without.
export const getSourceExtension = (source) => (source.byteCount ? "jpg" : "png");

const isCompleteImage = (source, bytes) =>
    getSourceExtension(source) === "jpg"
        ? hasBytesAt(bytes, 0, JPEG_SIGNATURE) && bytes.length === source.byteCount
        : hasBytesAt(bytes, 0, PNG_SIGNATURE) &&
          hasBytesAt(bytes, bytes.length - PNG_END_CHUNK.length, PNG_END_CHUNK);

const downloadWithinLimits = async ({ fileSystem, url, uri, signal, onProgress }) => {
    const controller = new AbortController();
    const abortDownload = () => controller.abort();
    let idleTimer = setTimeout(abortDownload, env.DOWNLOAD_IDLE_TIMEOUT_MS);

    const handleProgress = (byteCount) => {
        if (byteCount > env.MAX_IMAGE_BYTES) abortDownload();
        clearTimeout(idleTimer);
        idleTimer = setTimeout(abortDownload, env.DOWNLOAD_IDLE_TIMEOUT_MS);
        onProgress?.(byteCount);
    };

    signal?.addEventListener("abort", abortDownload);
    try {
        await fileSystem.download({
            url,
            uri,
            signal: controller.signal,
            onProgress: handleProgress
        });
    } finally {
        clearTimeout(idleTimer);
        signal?.removeEventListener("abort", abortDownload);
    }
};

/** Downloads `source` to `uri` and validates it. Resolves with its byte count. */
export const downloadImage = async ({ fileSystem, source, uri, signal, onProgress }) => {
    const { url, byteCount } = source;
    throwIfAborted(signal);
    if (byteCount > env.MAX_IMAGE_BYTES) {
        throw new Error(
            `byteCount ${byteCount} of ${url} exceeds the limit of ${env.MAX_IMAGE_BYTES}`
        );
    }

    await downloadWithinLimits({ fileSystem, url, uri, signal, onProgress });

    const bytes = await fileSystem.readBytes(uri);
    if (!isCompleteImage(source, bytes)) {
        throw new Error(`The ${bytes.length} bytes from ${url} are not a complete image`);
    }
    return bytes.length;
};
