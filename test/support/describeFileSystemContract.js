const BYTES = Uint8Array.of(1, 2, 3);

/** The behavior that the production file system and its stand-in share. */
export const describeFileSystemContract = (createFileSystem) =>
    describe("file system contract", () => {
        let fileSystem;
        let directory;

        const readArray = async (uri) => [...(await fileSystem.readBytes(uri))];

        beforeEach(async () => {
            fileSystem = createFileSystem();
            directory = `${fileSystem.cacheDirectory}/contract/frames`;
            await fileSystem.remove(directory);
            await fileSystem.makeDirectory(directory);
            await fileSystem.writeBytes(`${directory}/a`, BYTES);
        });

        test.each(["cacheDirectory", "documentDirectory"])(
            "%s is a file URI without a trailing slash",
            (name) => {
                expect(fileSystem[name]).toMatch(/^file:\/\/\/.*[^/]$/);
            }
        );

        test("readBytes returns what was written", async () => {
            expect(await readArray(`${directory}/a`)).toEqual([1, 2, 3]);
        });

        test("readBytes rejects for a missing file", async () => {
            await expect(fileSystem.readBytes(`${directory}/b`)).rejects.toThrow();
        });

        test("makeDirectory keeps the content of an existing directory", async () => {
            await fileSystem.makeDirectory(directory);

            expect(await fileSystem.exists(`${directory}/a`)).toBe(true);
        });

        test("exists is true for a directory", async () => {
            expect(await fileSystem.exists(directory)).toBe(true);
        });

        test("listFiles describes files and omits directories", async () => {
            await fileSystem.makeDirectory(`${directory}/nested`);
            await fileSystem.writeBytes(`${directory}/nested/b`, BYTES);

            expect(await fileSystem.listFiles(directory)).toEqual([
                {
                    name: "a",
                    uri: `${directory}/a`,
                    byteCount: 3,
                    modifiedAt: expect.any(Number)
                }
            ]);
        });

        test("listFiles is empty for a missing directory", async () => {
            expect(await fileSystem.listFiles(`${directory}/missing`)).toEqual([]);
        });

        test.each([
            ["move", false],
            ["copy", true]
        ])("%s overwrites its destination", async (methodName, isSourceKept) => {
            await fileSystem.writeBytes(`${directory}/b`, Uint8Array.of(9));

            await fileSystem[methodName](`${directory}/a`, `${directory}/b`);

            expect(await readArray(`${directory}/b`)).toEqual([1, 2, 3]);
            expect(await fileSystem.exists(`${directory}/a`)).toBe(isSourceKept);
        });

        test("remove deletes a directory with its content", async () => {
            await fileSystem.remove(directory);

            expect(await fileSystem.exists(`${directory}/a`)).toBe(false);
        });

        test("remove keeps a file whose name only starts the same", async () => {
            await fileSystem.writeBytes(`${directory}/ab`, BYTES);

            await fileSystem.remove(`${directory}/a`);

            expect(await fileSystem.exists(`${directory}/ab`)).toBe(true);
        });

        test("remove accepts a missing path", async () => {
            await expect(fileSystem.remove(`${directory}/b`)).resolves.toBeUndefined();
        });

        test("download replaces the file and reports its byte count", async () => {
            const uri = `${directory}/a`;
            const onProgress = jest.fn();

            await fileSystem.download({ url: "http://localhost/frame", uri, onProgress });

            const bytes = await readArray(uri);
            expect(bytes).not.toEqual([1, 2, 3]);
            expect(onProgress).toHaveBeenLastCalledWith(bytes.length);
        });

        test("download rejects when it is aborted midway", async () => {
            const controller = new AbortController();

            const download = fileSystem.download({
                url: "http://localhost/frame",
                uri: `${directory}/b`,
                signal: controller.signal,
                onProgress: () => controller.abort()
            });

            await expect(download).rejects.toMatchObject({ name: "AbortError" });
        });
    });
