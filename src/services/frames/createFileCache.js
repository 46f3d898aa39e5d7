import { nanoid } from "@reduxjs/toolkit";

const PARTIAL_EXTENSION = "partial";

/**
 * A directory of files named `<key>.<extension>`, limited to `maxByteCount` by deleting
 * the least recently used. A file appears only when it is complete.
 */
export const createFileCache = ({ fileSystem, directory, maxByteCount }) => {
    // Insertion order is the order of use, oldest first.
    const entries = new Map();
    let retainedUris = new Set();
    let indexPromise = null;

    const readIndex = async () => {
        await fileSystem.makeDirectory(directory);
        const files = await fileSystem.listFiles(directory);
        files.sort((first, second) => first.modifiedAt - second.modifiedAt);
        for (const { name, uri, byteCount } of files) {
            const [key, extension] = name.split(".");
            if (extension === PARTIAL_EXTENSION) await fileSystem.remove(uri);
            else entries.set(key, { uri, byteCount });
        }
    };

    const waitForIndex = () => {
        indexPromise ??= readIndex().catch((error) => {
            indexPromise = null;
            throw error;
        });
        return indexPromise;
    };

    const removeFile = async (key) => {
        const entry = entries.get(key);
        entries.delete(key);
        if (entry) await fileSystem.remove(entry.uri);
    };

    const evictFiles = async (newKey) => {
        let totalByteCount = 0;
        entries.forEach(({ byteCount }) => (totalByteCount += byteCount));

        const evictedKeys = [];
        for (const [key, { uri, byteCount }] of entries) {
            if (totalByteCount <= maxByteCount) break;
            if (key === newKey || retainedUris.has(uri)) continue;
            totalByteCount -= byteCount;
            evictedKeys.push(key);
        }
        await Promise.all(evictedKeys.map(removeFile));
    };

    /** Returns the file's URI and marks it as used, or returns null. */
    const findFile = async (key) => {
        await waitForIndex();
        const entry = entries.get(key);
        if (!entry) return null;

        entries.delete(key);
        entries.set(key, entry);
        // The system may empty the cache directory at any time.
        if (await fileSystem.exists(entry.uri)) return entry.uri;
        entries.delete(key);
        return null;
    };

    /** `writeFile(uri)` writes the content and resolves with its byte count. */
    const addFile = async ({ key, extension, writeFile }) => {
        await waitForIndex();
        await fileSystem.makeDirectory(directory);
        const partialUri = `${directory}/${nanoid()}.${PARTIAL_EXTENSION}`;
        const uri = `${directory}/${key}.${extension}`;
        try {
            const byteCount = await writeFile(partialUri);
            await fileSystem.move(partialUri, uri);
            entries.set(key, { uri, byteCount });
        } catch (error) {
            await fileSystem.remove(partialUri);
            throw error;
        }
        await evictFiles(key);
        return uri;
    };

    /** Replaces the set of files that eviction must skip. */
    const retainFiles = (uris) => {
        retainedUris = new Set(uris);
    };

    return { waitForIndex, findFile, addFile, removeFile, retainFiles };
};
