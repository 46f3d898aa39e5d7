import { readdirSync } from "node:fs";
import path from "node:path";

import { installBaseMap } from "@/services/baseMap/installBaseMap";
import { MAP_FONT } from "@/utils/mapStyle";

import { createFakeFileSystem } from "../../dev/standIns/createFakeFileSystem";

const GLYPH_FILE_NAMES = readdirSync(path.join(__dirname, "../../assets/baseMap/glyphs"));
const ASSET_BYTES = Uint8Array.of(1, 2, 3);

const createFileSystem = () =>
    createFakeFileSystem({ readAsset: async () => ASSET_BYTES });

const getTilesUri = ({ tilesUrl }) => tilesUrl.replace("pmtiles://", "");

const getExpectedUris = (baseMap) =>
    [
        getTilesUri(baseMap),
        ...GLYPH_FILE_NAMES.map((fileName) =>
            baseMap.glyphsUrl
                .replace("{fontstack}", MAP_FONT[0])
                .replace("{range}.pbf", fileName)
        )
    ].sort();

describe("installBaseMap", () => {
    test("returns a tiles URL in the form that MapLibre Native reads", async () => {
        const { tilesUrl } = await installBaseMap({ fileSystem: createFileSystem() });

        expect(tilesUrl).toMatch(/^pmtiles:\/\/file:\/\/\/.+\.pmtiles$/);
    });

    test("copies the archive and every glyph range to the returned URLs", async () => {
        const fileSystem = createFileSystem();

        const baseMap = await installBaseMap({ fileSystem });

        expect(fileSystem.getFileUris().sort()).toEqual(getExpectedUris(baseMap));
    });

    test("copies nothing on a later launch", async () => {
        const fileSystem = createFileSystem();
        await installBaseMap({ fileSystem });
        const copyAsset = jest.spyOn(fileSystem, "copyAsset");

        await installBaseMap({ fileSystem });

        expect(copyAsset).not.toHaveBeenCalled();
    });

    test("removes the files of an earlier version", async () => {
        const fileSystem = createFileSystem();
        const directory = `${fileSystem.documentDirectory}/baseMap`;
        await fileSystem.makeDirectory(directory);
        await fileSystem.writeBytes(`${directory}/earlier.pmtiles`, ASSET_BYTES);

        const baseMap = await installBaseMap({ fileSystem });

        expect(fileSystem.getFileUris().sort()).toEqual(getExpectedUris(baseMap));
    });

    test("rejects when the disk is full", async () => {
        const fileSystem = createFileSystem();
        fileSystem.setIsDiskFull(true);

        await expect(installBaseMap({ fileSystem })).rejects.toThrow("ENOSPC");
    });

    test.each([0, GLYPH_FILE_NAMES.length])(
        "repairs an installation that stopped in the middle of file %i",
        async (interruptedIndex) => {
            const fileSystem = createFileSystem();
            let copyCount = 0;
            const copyAsset = (asset, uri) => {
                fileSystem.setIsDiskFull(copyCount++ === interruptedIndex);
                return fileSystem.copyAsset(asset, uri);
            };
            await expect(
                installBaseMap({ fileSystem: { ...fileSystem, copyAsset } })
            ).rejects.toThrow();
            fileSystem.setIsDiskFull(false);

            const uris = getExpectedUris(await installBaseMap({ fileSystem }));

            expect(
                await Promise.all(uris.map((uri) => fileSystem.readBytes(uri)))
            ).toEqual(uris.map(() => ASSET_BYTES));
        }
    );
});
