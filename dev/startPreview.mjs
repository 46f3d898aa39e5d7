import { once } from "node:events";
import { statSync } from "node:fs";
import path from "node:path";

import { spawnExpoCli } from "./expoCli.js";

const DEFAULT_PORT = "8081";

const startReplay = async (directory) => {
    if (!directory || !statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
        console.error("Usage: npm run dev:replay -- <existing directory of frames>");
        process.exit(1);
    }
    const { startReplayServer } = await import("./replayServer.js");
    const server = await startReplayServer({
        directory: path.resolve(directory),
        port: Number(process.env.REPLAY_PORT ?? 0)
    });
    console.log(`Replaying ${directory} at ${server.url}`);
    return server;
};

const [mode, directory] = process.argv.slice(2);
const replayServer = mode === "replay" ? await startReplay(directory) : null;

const expoProcess = spawnExpoCli(
    ["start", "--web", "--port", process.env.PORT ?? DEFAULT_PORT],
    {
        environment: {
            EXPO_PUBLIC_PREVIEW_MODE: mode,
            EXPO_PUBLIC_REPLAY_URL: replayServer?.url ?? ""
        }
    }
);
for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => expoProcess.kill(signal));
}

const [exitCode] = await once(expoProcess, "exit");
await replayServer?.close();
process.exitCode = exitCode ?? 0;
