import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";

const getDirectoryUri = (directory) => directory.uri.replace(/\/$/, "");

const findEntry = (uri) =>
    [new File(uri), new Directory(uri)].find((entry) => entry.exists);

const makeDirectory = async (uri) =>
    new Directory(uri).create({ intermediates: true, idempotent: true });

const exists = async (uri) => findEntry(uri) !== undefined;

const listFiles = async (directoryUri) => {
    const directory = new Directory(directoryUri);
    if (!directory.exists) return [];
    return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({
            name: file.name,
            // iOS lists resolved paths (/private/var/...), which differ from the caller's.
            uri: `${directoryUri}/${encodeURI(file.name)}`,
            // Both are null for a file that was removed after the listing.
            byteCount: file.size ?? 0,
            modifiedAt: file.lastModified ?? 0
        }));
};

const readBytes = async (uri) => new File(uri).bytes();

const writeBytes = async (uri, bytes) => {
    const file = new File(uri);
    file.write(bytes);
    // Android ignores a short write, which is how a nearly full disk first fails.
    if (file.size !== bytes.byteLength) {
        throw new Error(`Wrote ${file.size} of ${bytes.byteLength} bytes to ${uri}`);
    }
};

const move = async (from, to) => new File(from).move(new File(to), { overwrite: true });

const copy = async (from, to) => new File(from).copy(new File(to), { overwrite: true });

const remove = async (uri) => findEntry(uri)?.delete();

const copyAsset = async (moduleId, uri) => {
    const asset = await Asset.fromModule(moduleId).downloadAsync();
    await copy(asset.localUri, uri);
};

/** Rejects on a non-2xx status, an abort or a full disk, and may leave a partial file. */
const download = async ({ url, uri, signal, onProgress }) => {
    await File.downloadFileAsync(url, new File(uri), {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten)
    });
};

/** Every path is a file:/// URI without a trailing slash. Parent directories must exist. */
export const createFileSystem = () => ({
    cacheDirectory: getDirectoryUri(Paths.cache),
    documentDirectory: getDirectoryUri(Paths.document),
    makeDirectory,
    exists,
    listFiles,
    readBytes,
    writeBytes,
    move,
    copy,
    remove,
    copyAsset,
    download
});
