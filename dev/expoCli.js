const { spawn } = require("node:child_process");
const { copyFileSync } = require("node:fs");
const path = require("node:path");

// The browser fetches these at run time, so Metro does not bundle them.
const RUNTIME_FILES = [
    "canvaskit-wasm/bin/full/canvaskit.wasm",
    "maplibre-gl/dist/maplibre-gl-worker.mjs"
];

const copyRuntimeFiles = () => {
    for (const specifier of RUNTIME_FILES) {
        const destination = path.join(__dirname, "public", path.basename(specifier));
        copyFileSync(require.resolve(specifier), destination);
    }
};

/** Runs the Expo CLI on the preview project, offline and without telemetry. */
const spawnExpoCli = (cliArguments, { environment, stdio = "inherit" } = {}) => {
    copyRuntimeFiles();
    return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...cliArguments], {
        cwd: __dirname,
        env: {
            ...process.env,
            EXPO_OFFLINE: "1",
            EXPO_NO_TELEMETRY: "1",
            // Without this, `expo start` downloads React Native DevTools even offline.
            EXPO_UNSTABLE_HEADLESS: "1",
            ...environment
        },
        stdio
    });
};

module.exports = { spawnExpoCli };
