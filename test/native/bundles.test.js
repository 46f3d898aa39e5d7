import { readFileSync, readdirSync, rmSync } from "node:fs";
import path from "node:path";

import packageJson from "../../package.json";
import { ROOT_DIRECTORY, createTemporaryDirectory, runExpoTool } from "./support/project";

// The Hermes compiler has no build for Linux on Arm.
const BYTECODE_ARGUMENTS = process.arch === "arm64" ? ["--no-bytecode"] : [];

let outputDirectory;

const readJson = (filePath) =>
    JSON.parse(readFileSync(path.join(outputDirectory, filePath), "utf8"));

beforeAll(() => {
    outputDirectory = createTemporaryDirectory();
    runExpoTool({
        tool: "cli",
        args: [
            "export",
            "--source-maps",
            "--output-dir",
            outputDirectory,
            ...BYTECODE_ARGUMENTS
        ]
    });
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(["ios", "android"])("the %s bundle", (platform) => {
    let assetExtensions;
    // Relative to the project root, with a leading slash.
    let sourcePaths;

    const findSources = (prefix) =>
        sourcePaths.filter((source) => source.startsWith(prefix));

    beforeAll(() => {
        const { bundle, assets } = readJson("metadata.json").fileMetadata[platform];
        assetExtensions = assets.map(({ ext }) => ext);
        sourcePaths = readJson(`${bundle}.map`).sources;
    });

    test("contains the production entry point and the routes", () => {
        expect(sourcePaths).toEqual(
            expect.arrayContaining([
                "/index.js",
                "/app/_layout.js",
                "/app/(tabs)/index.js"
            ])
        );
    });

    test.each(["dev", "test", "scripts"])("contains nothing from %s/", (directory) => {
        expect(findSources(`/${directory}/`)).toEqual([]);
    });

    test("contains the native MapLibre wrapper", () => {
        expect(findSources("/node_modules/@maplibre/maplibre-react-native/")).not.toEqual(
            []
        );
    });

    test("contains no maplibre-gl or other development dependency", () => {
        const bundledNames = Object.keys(packageJson.devDependencies).filter(
            (name) => findSources(`/node_modules/${name}/`).length > 0
        );

        expect(bundledNames).toEqual([]);
    });

    test("ships the tile archive", () => {
        expect(assetExtensions).toContain("pmtiles");
    });

    test("ships every glyph file", () => {
        const glyphFiles = readdirSync(
            path.join(ROOT_DIRECTORY, "assets/baseMap/glyphs")
        );

        expect(assetExtensions.filter((extension) => extension === "pbf")).toHaveLength(
            glyphFiles.length
        );
    });
});
