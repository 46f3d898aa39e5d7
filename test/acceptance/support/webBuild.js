const { once } = require("node:events");
const { existsSync } = require("node:fs");
const { createServer } = require("node:http");
const path = require("node:path");
const serveHandler = require("serve-handler");

const { spawnExpoCli } = require("../../../dev/expoCli");

const BUILD_DIRECTORY = path.resolve(__dirname, "../../../dev/dist");

const exportMissingBuild = async () => {
    if (process.env.PREVIEW_URL) return;
    if (existsSync(path.join(BUILD_DIRECTORY, "index.html"))) return;

    const expoProcess = spawnExpoCli(
        ["export", "--platform", "web", "--no-minify", "--max-workers", "2"],
        { stdio: ["ignore", "pipe", "pipe"], environment: { NODE_ENV: "production" } }
    );
    let output = "";
    for (const stream of [expoProcess.stdout, expoProcess.stderr]) {
        stream.on("data", (chunk) => (output += chunk));
    }
    const [exitCode] = await once(expoProcess, "close");
    if (exitCode !== 0)
        throw new Error(`expo export exited with ${exitCode}:\n${output}`);
};

/** Serves the web build on loopback, unless PREVIEW_URL names a running preview. */
const serveBuild = async () => {
    if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close: () => {} };

    await exportMissingBuild();
    const server = createServer((request, response) =>
        serveHandler(request, response, {
            public: BUILD_DIRECTORY,
            rewrites: [{ source: "**", destination: "/index.html" }]
        })
    );
    await once(server.listen(0, "127.0.0.1"), "listening");
    return {
        url: `http://127.0.0.1:${server.address().port}`,
        close: () => server.close().closeAllConnections()
    };
};

module.exports = { BUILD_DIRECTORY, exportMissingBuild, serveBuild };
