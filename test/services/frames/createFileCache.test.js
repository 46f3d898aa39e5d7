import { createFileCache } from "@/services/frames/createFileCache";

import { createFakeFileSystem } from "../../../dev/standIns/createFakeFileSystem";

const createCache = (fileSystem = createFakeFileSystem()) => {
    const directory = `${fileSystem.cacheDirectory}/frames`;
    const cache = createFileCache({ fileSystem, directory, maxByteCount: 30 });
    const writeTenBytes = async (uri) => {
        await fileSystem.writeBytes(uri, new Uint8Array(10));
        return 10;
    };
    const addFiles = async (...keys) => {
        for (const key of keys) {
            await cache.addFile({ key, extension: "jpg", writeFile: writeTenBytes });
        }
    };
    const listNames = async () =>
        (await fileSystem.listFiles(directory)).map((file) => file.name).sort();
    return { cache, fileSystem, directory, addFiles, listNames };
};

test("the least recently used file is evicted past maxByteCount", async () => {
    const { cache, addFiles, listNames } = createCache();
    await addFiles("a", "b", "c");
    await cache.findFile("a");

    await addFiles("d");

    expect(await listNames()).toEqual(["a.jpg", "c.jpg", "d.jpg"]);
});

test("a retained file is not evicted", async () => {
    const { cache, directory, addFiles, listNames } = createCache();
    await addFiles("a", "b", "c");
    cache.retainFiles([`${directory}/a.jpg`]);

    await addFiles("d");

    expect(await listNames()).toEqual(["a.jpg", "c.jpg", "d.jpg"]);
});

test("files from an earlier launch count toward maxByteCount", async () => {
    const { fileSystem, addFiles, listNames } = createCache();
    await addFiles("a", "b", "c");

    await createCache(fileSystem).addFiles("d");

    expect(await listNames()).toHaveLength(3);
});

test("a failed write leaves no file", async () => {
    const { fileSystem, addFiles, listNames } = createCache();
    fileSystem.setIsDiskFull(true);

    await expect(addFiles("a")).rejects.toThrow("ENOSPC");

    expect(await listNames()).toEqual([]);
});

test("a partial file from a killed write is deleted at the next launch", async () => {
    const { cache, fileSystem, directory, listNames } = createCache();
    await fileSystem.makeDirectory(directory);
    await fileSystem.writeBytes(`${directory}/a.partial`, new Uint8Array(4));

    expect(await cache.findFile("a")).toBeNull();
    expect(await listNames()).toEqual([]);
});

test("a file that the system deleted is reported as missing", async () => {
    const { cache, fileSystem, directory, addFiles } = createCache();
    await addFiles("a");

    await fileSystem.remove(directory);

    expect(await cache.findFile("a")).toBeNull();
});
