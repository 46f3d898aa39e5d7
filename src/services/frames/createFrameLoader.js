import pLimit from "p-limit";
import uuid from "react-native-uuid";

import env from "../../../env.js";
import { throwIfAborted } from "../../utils/abort.js";
import { createFileCache } from "./createFileCache.js";
import { downloadImage, getSourceExtension } from "./downloadImage.js";

// While one download waits for its response or stalls, the other two use the link.
const DOWNLOAD_CONCURRENCY = 3;

// Each zoom writes a loop of reprojections. In one cache they would evict the sources,
// which take a download to replace.
const SOURCE_CACHE_RATIO = 2 / 3;

const getCacheKey = (...parts) => uuid.v5(JSON.stringify(parts), uuid.URL);

/** Downloads, reprojects and caches the images of satellite and radar frames. */
export const createFrameLoader = ({ fileSystem, frameRenderer }) => {
    const createCache = (name, ratio) =>
        createFileCache({
            fileSystem,
            directory: `${fileSystem.cacheDirectory}/${name}`,
            maxByteCount: ratio * env.MAX_CACHE_BYTES
        });
    const sourceCache = createCache("frames", SOURCE_CACHE_RATIO);
    const reprojectionCache = createCache("reprojections", 1 - SOURCE_CACHE_RATIO);
    const limitDownload = pLimit(DOWNLOAD_CONCURRENCY);
    const limitRender = pLimit(1);
    const activeDownloads = new Map();

    const findSourceFile = ({ url }) => sourceCache.findFile(getCacheKey(url));

    const hasSourceFile = async (source) => Boolean(await findSourceFile(source));

    const downloadSourceFile = async ({ source, signal, onProgress }) => {
        const download = limitDownload(() =>
            sourceCache.addFile({
                key: getCacheKey(source.url),
                extension: getSourceExtension(source),
                writeFile: (uri) =>
                    downloadImage({ fileSystem, source, uri, signal, onProgress })
            })
        ).finally(() => activeDownloads.delete(source.url));
        activeDownloads.set(source.url, download);
        return download;
    };

    /** Resolves with the cached file of `source`, downloading it if necessary. */
    const loadSourceFile = async ({ source, signal, onProgress }) => {
        const cachedUri = await findSourceFile(source);
        if (cachedUri) return cachedUri;

        const activeDownload = activeDownloads.get(source.url);
        if (!activeDownload) return downloadSourceFile({ source, signal, onProgress });
        // The other caller may abort its download, in which case this one starts again.
        await Promise.allSettled([activeDownload]);
        return loadSourceFile({ source, signal, onProgress });
    };

    const copySourceFile = async ({ destination, ...request }) =>
        fileSystem.copy(await loadSourceFile(request), destination);

    const reprojectSourceFile = async ({ frame, source, sourcePath, plan, signal }) => {
        throwIfAborted(signal);
        const { layer, satellite, extent } = frame;
        const { bounds, width, height } = plan;
        const sourceBytes = await fileSystem.readBytes(sourcePath);
        try {
            return await frameRenderer.reprojectFrame({
                sourceBytes,
                layer,
                satellite,
                extent,
                bounds,
                width,
                height
            });
        } catch (error) {
            // An undecodable file would fail every retry.
            await sourceCache.removeFile(getCacheKey(source.url));
            throw error;
        }
    };

    /** Resolves with the Web Mercator image of `source` that `plan` describes. */
    const loadFrameImage = async ({ frame, source, plan, signal }) => {
        const { bounds, width, height } = plan;
        const key = getCacheKey(source.url, frame.extent, bounds, width, height);
        const sourcePath = await loadSourceFile({ source, signal });

        let localPath = await reprojectionCache.findFile(key);
        if (!localPath) {
            const { bytes, extension } = await limitRender(() =>
                reprojectSourceFile({ frame, source, sourcePath, plan, signal })
            );
            // Leaving the foreground aborts the job, and iOS runs no GPU work in the
            // background: an image that was being drawn then may be blank.
            throwIfAborted(signal);
            const writeFile = async (uri) => {
                await fileSystem.writeBytes(uri, bytes);
                return bytes.length;
            };
            localPath = await reprojectionCache.addFile({ key, extension, writeFile });
        }
        return { ...plan, url: source.url, localPath, sourcePath };
    };

    /** Reads both caches' directories ahead of the first frame, which reports any error. */
    const warmUp = () =>
        Promise.allSettled([
            sourceCache.waitForIndex(),
            reprojectionCache.waitForIndex()
        ]);

    const retainFiles = (uris) => {
        sourceCache.retainFiles(uris);
        reprojectionCache.retainFiles(uris);
    };

    return {
        hasSourceFile,
        loadSourceFile,
        copySourceFile,
        loadFrameImage,
        retainFiles,
        warmUp
    };
};
