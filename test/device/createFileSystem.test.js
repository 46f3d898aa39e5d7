import { Asset } from "expo-asset";
import { File } from "expo-file-system";

import { createFileSystem } from "@/services/device/createFileSystem";

import { describeFileSystemContract } from "../support/describeFileSystemContract";

// expo-file-system's JavaScript runs here over the in-memory native module that it ships.
describeFileSystemContract(createFileSystem);

afterEach(() => jest.restoreAllMocks());

test("writeBytes rejects when only some bytes were written", async () => {
    const fileSystem = createFileSystem();
    const uri = `${fileSystem.cacheDirectory}/short`;
    await fileSystem.writeBytes(uri, Uint8Array.of(1));
    jest.spyOn(File.prototype, "write").mockImplementation(() => {});

    const write = fileSystem.writeBytes(uri, Uint8Array.of(1, 2, 3));

    await expect(write).rejects.toThrow("Wrote 1 of 3 bytes");
});

test("copyAsset copies the file that expo-asset provides", async () => {
    const fileSystem = createFileSystem();
    const localUri = `${fileSystem.cacheDirectory}/ExponentAsset-1a2b.pbf`;
    const uri = `${fileSystem.documentDirectory}/0-255.pbf`;
    await fileSystem.writeBytes(localUri, Uint8Array.of(7));
    jest.spyOn(Asset, "fromModule").mockReturnValue({
        downloadAsync: async () => ({ localUri })
    });

    await fileSystem.copyAsset(42, uri);

    expect(Asset.fromModule).toHaveBeenCalledWith(42);
    expect([...(await fileSystem.readBytes(uri))]).toEqual([7]);
});
