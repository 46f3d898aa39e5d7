import { createFakeFileSystem } from "../../../dev/standIns/createFakeFileSystem";
import { describeFileSystemContract } from "../../support/describeFileSystemContract";

const BYTES = Uint8Array.of(1, 2, 3);
const FILE_URI = "file:///cache/frame";
const FRAME_URL = "http://localhost/frame";

const fetchResponse = async () => new Response("frame");

const createMemoryPersistence = () => {
    const values = new Map();
    return {
        entries: async () => [...values],
        set: async (key, value) => values.set(key, value),
        del: async (key) => values.delete(key)
    };
};

describeFileSystemContract(() => createFakeFileSystem({ fetchResponse }));

test("a write needs its parent directory", async () => {
    const write = createFakeFileSystem().writeBytes("file:///cache/missing/a", BYTES);

    await expect(write).rejects.toMatchObject({ code: "ENOENT" });
});

test("a failed move keeps its source", async () => {
    const fileSystem = createFakeFileSystem();
    await fileSystem.writeBytes(FILE_URI, BYTES);

    await expect(fileSystem.move(FILE_URI, "file:///cache/missing/a")).rejects.toThrow();

    expect(fileSystem.getFileUris()).toEqual([FILE_URI]);
});

test("a bare path is refused", async () => {
    await expect(createFakeFileSystem().exists("/cache")).rejects.toThrow("file:///");
});

test("a percent-encoded URI names the same file as a plain one", async () => {
    const fileSystem = createFakeFileSystem();

    await fileSystem.writeBytes("file:///cache/Roboto%20Regular", BYTES);

    expect(await fileSystem.exists("file:///cache/Roboto Regular")).toBe(true);
});

test("a write to a full disk rejects and leaves an incomplete file", async () => {
    const fileSystem = createFakeFileSystem({ isDiskFull: true });

    await expect(fileSystem.writeBytes(FILE_URI, BYTES)).rejects.toThrow("ENOSPC");

    expect(await fileSystem.readBytes(FILE_URI)).toHaveLength(0);
});

test("failNextCall fails one call", async () => {
    const fileSystem = createFakeFileSystem();

    fileSystem.failNextCall("writeBytes");

    await expect(fileSystem.writeBytes(FILE_URI, BYTES)).rejects.toThrow("EIO");
    await expect(fileSystem.writeBytes(FILE_URI, BYTES)).resolves.toBeUndefined();
});

test("download rejects on status 404 and writes nothing", async () => {
    const fileSystem = createFakeFileSystem({
        fetchResponse: async () => new Response("Not found", { status: 404 })
    });

    await expect(fileSystem.download({ url: FRAME_URL, uri: FILE_URI })).rejects.toThrow(
        "404"
    );

    expect(fileSystem.getFileUris()).toEqual([]);
});

test("download adds up the bytes of each URL", async () => {
    const fileSystem = createFakeFileSystem({ fetchResponse });

    await fileSystem.download({ url: FRAME_URL, uri: FILE_URI });
    await fileSystem.download({ url: FRAME_URL, uri: FILE_URI });

    expect(fileSystem.downloadedByteCounts).toEqual({ [FRAME_URL]: 10 });
});

test("a new instance restores the files of its persistence", async () => {
    const persistence = createMemoryPersistence();
    const fileSystem = createFakeFileSystem({ persistence });
    await fileSystem.writeBytes(`${FILE_URI}.partial`, BYTES);
    await fileSystem.move(`${FILE_URI}.partial`, FILE_URI);

    const files = await createFakeFileSystem({ persistence }).listFiles("file:///cache");

    expect(files).toMatchObject([{ uri: FILE_URI, byteCount: 3 }]);
});
