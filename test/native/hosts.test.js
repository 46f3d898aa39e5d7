import { readFileSync, readdirSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY } from "./support/project";

const CREDITS_PATH = "src/components/Settings/credits.js";
const URL_PATTERN = /\b(?:https?|wss?):\/\/[^\s"'`]+/g;
const NETWORK_API_PATTERN =
    /\baxios(\.\w+)?\(|\bfetch\(|new (XMLHttpRequest|WebSocket|EventSource)|downloadFileAsync|URLSession|OkHttp|HttpURLConnection/;
const BROWSER_API_PATTERN = /\b(openBrowserAsync|openURL)\(/;

const listSourcePaths = (directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
        .filter((name) => /\.(js|kt|swift)$/.test(name))
        .map((name) => [directory, ...name.split(path.sep)].join("/"));

const sourcePaths = [
    "index.js",
    "env.js",
    ...["app", "modules", "src"].flatMap(listSourcePaths)
];

const readSource = (sourcePath) =>
    readFileSync(path.join(ROOT_DIRECTORY, sourcePath), "utf8");

const findSources = (pattern) =>
    sourcePaths
        .filter((sourcePath) => readSource(sourcePath).search(pattern) >= 0)
        .sort();

describe("production code", () => {
    test("has URLs only in env.js and the credits", () => {
        expect(findSources(URL_PATTERN)).toEqual(["env.js", CREDITS_PATH]);
    });

    test("has only NOAA and weather service endpoints, all over HTTPS", () => {
        expect(readSource("env.js").match(URL_PATTERN).sort()).toEqual([
            "https://api.weather.gov",
            "https://cdn.star.nesdis.noaa.gov",
            "https://noaa-goes18.s3.amazonaws.com",
            "https://noaa-goes19.s3.amazonaws.com",
            "https://opengeo.ncep.noaa.gov"
        ]);
    });

    test("sends requests only through the HTTP client and the file system", () => {
        expect(findSources(NETWORK_API_PATTERN)).toEqual([
            "src/services/device/createFileSystem.js",
            "src/services/http/createHttpClient.js"
        ]);
    });

    test("opens the browser only from the credits", () => {
        expect(findSources(BROWSER_API_PATTERN)).toEqual([
            "src/components/Settings/CreditsSheet.js"
        ]);
    });
});
