import { existsSync } from "node:fs";
import path from "node:path";

import { serveBuild } from "./webBuild";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome"];
const LOOPBACK_HOSTS = ["127.0.0.1", "localhost"];
const CHROMIUM_ARGUMENTS = [
    "--use-angle=swiftshader",
    "--enable-unsafe-swiftshader",
    "--disable-quic",
    "--no-proxy-server",
    // Blocks every other host, IP addresses and requests from workers included.
    `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOSTS.join(", EXCLUDE ")}`
];

let browser = null;
let server = null;
const openContexts = [];

const findChromium = () => {
    if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
    const executablePath = process.env.PATH.split(path.delimiter)
        .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
        .find(existsSync);
    if (!executablePath) {
        throw new Error("Chromium is not on PATH. Set CHROMIUM_PATH to its executable.");
    }
    return executablePath;
};

const isExternalUrl = (url) =>
    /^https?:/.test(url) && !LOOPBACK_HOSTS.includes(new URL(url).hostname);

/** Opens an empty browser profile. Whatever remains in `errors` fails the test. */
export const openContext = async (contextOptions) => {
    // Loaded here, so that Node-only tests do not pay for it.
    const { chromium } = require("playwright-core");
    server ??= await serveBuild();
    browser ??= await chromium.launch({
        executablePath: findChromium(),
        args: CHROMIUM_ARGUMENTS
    });

    const context = await browser.newContext({ ...contextOptions, baseURL: server.url });
    const errors = [];
    context.on("weberror", (webError) => {
        const { message, stack } = webError.error();
        errors.push(stack?.includes(message) ? stack : message);
    });
    // React only logs an error that an error boundary has caught.
    context.on("console", (message) => {
        const isLoggedError =
            message.type() === "error" && /\w*Error: /.test(message.text());
        if (isLoggedError) errors.push(message.text());
    });
    context.on("response", (response) => {
        const isScript = response.request().resourceType() === "script";
        if (isScript && response.status() >= 400) {
            errors.push(`Script ${response.url()} has status ${response.status()}`);
        }
    });
    context.on("request", (request) => {
        if (isExternalUrl(request.url())) errors.push(`Blocked ${request.url()}`);
    });
    openContexts.push({ context, errors });
    return { context, errors };
};

export const closeContexts = async () => {
    const closingContexts = openContexts.splice(0);
    const errors = closingContexts.flatMap((item) => item.errors);
    await Promise.all(closingContexts.map((item) => item.context.close()));
    if (errors.length > 0) throw new Error(`The page failed:\n${errors.join("\n\n")}`);
};

export const closeBrowser = async () => {
    await browser?.close();
    server?.close();
};
