import { execFileSync } from "node:child_process";
import { readFileSync, readdirSync } from "node:fs";
import path from "node:path";
import { setFlagsFromString } from "node:v8";
import { Language, Parser } from "web-tree-sitter";

import { ROOT_DIRECTORY } from "./support/project";

const MODULE_DIRECTORY = path.join(ROOT_DIRECTORY, "modules/video-encoder");

const OPTION_NAMES = ["imageUris", "outputUri", "widthPx", "heightPx", "fps", "bitRate"];
const INTERFACE_STRINGS = [
    "VideoEncoder",
    "encodeVideo",
    "cancelEncoding",
    "onProgress",
    "ERR_UNSUPPORTED_SIZE",
    "ERR_STORAGE_FULL",
    "ERR_CANCELLED",
    "ERR_ENCODING_FAILED"
];

const readSource = (fileName) =>
    readFileSync(path.join(MODULE_DIRECTORY, fileName), "utf8");

const listSourceFiles = (extension) =>
    readdirSync(MODULE_DIRECTORY, { recursive: true }).filter((fileName) =>
        fileName.endsWith(extension)
    );

const createParser = async (language) => {
    const grammarPath = require.resolve(
        `tree-sitter-wasms/out/tree-sitter-${language}.wasm`
    );
    await Parser.init();
    return new Parser().setLanguage(await Language.load(readFileSync(grammarPath)));
};

const resolveLinkedModules = (platform) => {
    const output = execFileSync(
        "npx",
        ["expo-modules-autolinking", "resolve", "--platform", platform, "--json"],
        { cwd: ROOT_DIRECTORY, encoding: "utf8" }
    );
    return JSON.parse(output).modules;
};

// V8's optimizing compiler spends seconds on the Swift grammar, which runs only briefly.
setFlagsFromString("--liftoff-only");

describe.each([
    { language: "swift", extension: ".swift", platform: "apple" },
    { language: "kotlin", extension: ".kt", platform: "android" }
])("the $language encoder", ({ language, extension, platform }) => {
    const fileNames = listSourceFiles(extension);
    const allSources = fileNames.map(readSource).join("\n");
    let parser;

    beforeAll(async () => {
        parser = await createParser(language);
    });

    test.each(fileNames)("%s has no syntax error", (fileName) => {
        expect(parser.parse(readSource(fileName)).rootNode.hasError).toBe(false);
    });

    test("the parser reports a missing brace", () => {
        const source = readSource(fileNames.find((name) => name.includes("Module")));

        expect(parser.parse(source.replace("{", "")).rootNode.hasError).toBe(true);
    });

    test("declares the options that JavaScript passes", () => {
        const fields = [...allSources.matchAll(/@Field va[lr] (\w+)/g)];

        expect(fields.map(([, name]) => name)).toEqual(OPTION_NAMES);
    });

    test.each(INTERFACE_STRINGS)("uses the name %s", (name) => {
        expect(allSources).toContain(`"${name}"`);
    });

    test("is found by Expo's autolinking", () => {
        const linkedModule = resolveLinkedModules(platform).find(
            ({ packageName }) => packageName === "video-encoder"
        );

        expect(JSON.stringify(linkedModule)).toContain("VideoEncoderModule");
    });
});
