import { startReplayServer } from "../../dev/replayServer.js";
import { createHttpClient } from "../../src/services/http/createHttpClient.js";
import { createImageryService } from "../../src/services/imagery/createImageryService.js";

/** Resolves a replay server, and a real imagery service without retries that uses it. */
export const startImageryReplay = async (options) => {
    const server = await startReplayServer(options);
    const service = createImageryService({
        imageryBaseUrl: server.url,
        eastArchiveUrl: server.url,
        westArchiveUrl: server.url,
        radarBaseUrl: server.url,
        httpClient: createHttpClient()
    });
    return { server, service };
};
