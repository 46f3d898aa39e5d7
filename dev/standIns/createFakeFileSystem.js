import * as indexedDbStore from "idb-keyval";

const CACHE_DIRECTORY = "file:///cache";
const DOCUMENT_DIRECTORY = "file:///documents";
const DIRECTORY_ENTRY = { isDirectory: true };

const createFileError = (code, uri) =>
    Object.assign(new Error(`${code}: ${uri}`), { code });

// As in a real file URI, "a%20b" and "a b" name the same file.
const normalizeUri = (uri) => {
    if (!uri.startsWith("file:///") || uri.endsWith("/")) {
        throw new Error(`Expected a file:/// URI without a trailing slash: ${uri}`);
    }
    return decodeURIComponent(uri);
};

const getParentKey = (key) => key.slice(0, key.lastIndexOf("/"));

// In Expo's web build an asset module is its URL, or an object with one.
const fetchAsset = async (asset) => {
    const response = await fetch(asset.uri ?? asset);
    if (!response.ok)
        throw new Error(`Asset ${response.url} has status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
};

const readBody = async (response, onChunk) => {
    const chunks = [];
    const reader = response.body?.getReader();
    for (let next = await reader?.read(); next?.value; next = await reader.read()) {
        chunks.push(next.value);
        onChunk(next.value.length);
    }
    return new Uint8Array(await new Blob(chunks).arrayBuffer());
};

/**
 * An in-memory file system that fails where expo-file-system does.
 *
 * `persistence` has idb-keyval's `entries`, `set` and `del`, and defaults to IndexedDB
 * where that exists. `fetchResponse` serves downloads, and `readAsset(moduleId)` resolves with
 * the bytes of a bundled asset.
 */
export const createFakeFileSystem = ({
    persistence = globalThis.indexedDB ? indexedDbStore : null,
    fetchResponse = (url, init) => fetch(url, init),
    readAsset = fetchAsset,
    isDiskFull = false
} = {}) => {
    const entries = new Map([
        [CACHE_DIRECTORY, DIRECTORY_ENTRY],
        [DOCUMENT_DIRECTORY, DIRECTORY_ENTRY]
    ]);
    const downloadedByteCounts = {};
    const pendingFaults = new Map();

    const restoration = persistence?.entries().then((storedEntries) => {
        storedEntries.forEach(([key, entry]) => entries.set(key, entry));
    });

    const setEntry = (key, entry) => {
        entries.set(key, entry);
        return persistence?.set(key, entry);
    };

    const deleteEntry = (key) => {
        entries.delete(key);
        return persistence?.del(key);
    };

    const getFile = (uri) => {
        const entry = entries.get(normalizeUri(uri));
        if (!entry) throw createFileError("ENOENT", uri);
        if (entry.isDirectory) throw createFileError("EISDIR", uri);
        return entry;
    };

    const setFile = (uri, file) => {
        const key = normalizeUri(uri);
        if (!entries.get(getParentKey(key))?.isDirectory) {
            throw createFileError("ENOENT", uri);
        }
        if (entries.get(key)?.isDirectory) throw createFileError("EISDIR", uri);
        return setEntry(key, file);
    };

    // A write to a full disk leaves an incomplete file behind, as it does on a phone.
    const writeFile = async (uri, bytes) => {
        const hasSpace = !isDiskFull;
        await setFile(uri, {
            bytes: bytes.slice(0, hasSpace ? bytes.length : 0),
            modifiedAt: Date.now()
        });
        if (!hasSpace) throw createFileError("ENOSPC", uri);
    };

    const makeDirectory = async (uri) => {
        const missingKeys = [];
        let key = normalizeUri(uri);
        for (; !entries.has(key); key = getParentKey(key)) {
            if (key === "file://") throw createFileError("EACCES", uri);
            missingKeys.push(key);
        }
        if (!entries.get(key).isDirectory) throw createFileError("ENOTDIR", uri);
        await Promise.all(missingKeys.map((item) => setEntry(item, DIRECTORY_ENTRY)));
    };

    const listFiles = (directory) => {
        const directoryKey = normalizeUri(directory);
        return [...entries]
            .filter(
                ([key, entry]) => !entry.isDirectory && getParentKey(key) === directoryKey
            )
            .map(([key, { bytes, modifiedAt }]) => {
                const name = key.slice(directoryKey.length + 1);
                const uri = `${directory}/${encodeURI(name)}`;
                return { name, uri, byteCount: bytes.length, modifiedAt };
            });
    };

    const move = async (from, to) => {
        await Promise.all([setFile(to, getFile(from)), deleteEntry(normalizeUri(from))]);
    };

    const remove = async (uri) => {
        const rootKey = normalizeUri(uri);
        const keys = [...entries.keys()].filter(
            (key) => key === rootKey || key.startsWith(`${rootKey}/`)
        );
        await Promise.all(keys.map(deleteEntry));
    };

    const download = async ({ url, uri, signal, onProgress }) => {
        const response = await fetchResponse(url, { signal });
        if (!response.ok) {
            throw new Error(`Download of ${url} failed with status ${response.status}`);
        }
        // Android streams into the destination, so a failed download leaves a file.
        await writeFile(uri, new Uint8Array());
        let byteCount = 0;
        const bytes = await readBody(response, (chunkByteCount) => {
            byteCount += chunkByteCount;
            downloadedByteCounts[url] = (downloadedByteCounts[url] ?? 0) + chunkByteCount;
            onProgress?.(byteCount);
        });
        signal?.throwIfAborted();
        await writeFile(uri, bytes);
    };

    const operations = {
        makeDirectory,
        exists: (uri) => entries.has(normalizeUri(uri)),
        listFiles,
        readBytes: (uri) => getFile(uri).bytes.slice(),
        writeBytes: (uri, bytes) => writeFile(uri, new Uint8Array(bytes)),
        move,
        copy: (from, to) => writeFile(to, getFile(from).bytes),
        remove,
        copyAsset: async (moduleId, uri) =>
            writeFile(uri, new Uint8Array(await readAsset(moduleId))),
        download
    };

    const createMethod =
        (name) =>
        async (...parameters) => {
            await restoration;
            const faultCode = pendingFaults.get(name);
            pendingFaults.delete(name);
            if (faultCode) throw createFileError(faultCode, `injected fault in ${name}`);
            return operations[name](...parameters);
        };

    return {
        cacheDirectory: CACHE_DIRECTORY,
        documentDirectory: DOCUMENT_DIRECTORY,
        ...Object.fromEntries(
            Object.keys(operations).map((name) => [name, createMethod(name)])
        ),

        // Controls for tests
        downloadedByteCounts,
        getFileUris: () =>
            [...entries.keys()].filter((key) => !entries.get(key).isDirectory),
        setIsDiskFull: (value) => {
            isDiskFull = value;
        },
        failNextCall: (methodName, code = "EIO") => {
            pendingFaults.set(methodName, code);
        }
    };
};
