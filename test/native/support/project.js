import { execFileSync } from "node:child_process";
import { mkdtempSync } from "node:fs";
import os from "node:os";
import path from "node:path";

const MAX_OUTPUT_BYTES = 50e6;

export const ROOT_DIRECTORY = path.resolve(__dirname, "../../..");

export const createTemporaryDirectory = () =>
    mkdtempSync(path.join(os.tmpdir(), "skyspool-native-"));

/** Runs one of the expo package's executables offline and returns its standard output. */
export const runExpoTool = ({ tool, args, directory = ROOT_DIRECTORY }) =>
    execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args], {
        cwd: directory,
        env: {
            ...process.env,
            CI: "1",
            EXPO_OFFLINE: "1",
            EXPO_NO_TELEMETRY: "1",
            // Jest's value, "test", would change how Babel compiles the bundle.
            NODE_ENV: "production"
        },
        encoding: "utf8",
        maxBuffer: MAX_OUTPUT_BYTES,
        stdio: "pipe"
    });

export const runAutolinking = (command, platform) =>
    JSON.parse(
        runExpoTool({
            tool: "autolinking",
            args: [command, "--platform", platform, "--json"]
        })
    );
