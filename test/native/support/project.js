import { execFileSync } from "node:child_process";
import { mkdtempSync } from "node:fs";
import os from "node:os";
import path from "node:path";

const MAX_OUTPUT_BYTES = 50e6;

export const ROOT_DIRECTORY = path.resolve(__dirname, "../../..");

export const createTemporaryDirectory = () =>
    mkdtempSync(path.join(os.tmpdir(), "skyspool-native-"));

/** Runs one of the expo package's executables offline and returns its standard output. */
export const runExpoTool = ({ tool, args, directory = ROOT_DIRECTORY }) => {
    // Jest's NODE_ENV of "test" would change how Babel compiles the bundle.
    const { NODE_ENV, ...environment } = process.env;
    return execFileSync(
        process.execPath,
        [require.resolve(`expo/bin/${tool}`), ...args],
        {
            cwd: directory,
            env: { ...environment, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
            encoding: "utf8",
            maxBuffer: MAX_OUTPUT_BYTES,
            stdio: "pipe"
        }
    );
};

export const runAutolinking = (command, platform) =>
    JSON.parse(
        runExpoTool({
            tool: "autolinking",
            args: [command, "--platform", platform, "--json"]
        })
    );
