import { once } from "node:events";

import { spawnExpoCli } from "./expoCli.js";

const DEFAULT_PORT = "8081";

const startReplay = async (replayArguments) => {
    // Imported on demand, because the server loads native image libraries.
    const { parseReplayArguments } = await import("./replay/parseReplayArguments.js");
    const { startReplayServer } = await import("./replayServer.js");

    const options = parseReplayArguments(replayArguments);
    const port = Number(process.env.REPLAY_PORT ?? 0);
    const server = await startReplayServer({ ...options, port });
    console.log(`Replaying ${options.directory} at ${server.url}`);
    return server;
};

const [mode, ...replayArguments] = process.argv.slice(2);
const replayServer = mode === "replay" ? await startReplay(replayArguments) : null;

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
