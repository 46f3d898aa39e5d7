import { once } from "node:events";
import { createServer } from "node:http";

/**
 * Starts a loopback server. `getResponse(url, origin)` returns { status, contentType,
 * body, headers }, or null to leave the request unanswered.
 */
export const startWeatherServer = async (getResponse) => {
    const requests = [];
    const server = createServer((request, response) => {
        const url = new URL(request.url, origin);
        requests.push({
            path: url.pathname,
            query: url.search,
            headers: request.headers
        });
        const result = getResponse(url, origin);
        if (!result) return;
        response.writeHead(result.status, {
            "Content-Type": result.contentType ?? "application/geo+json",
            "Access-Control-Allow-Origin": "*",
            ...result.headers
        });
        response.end(result.body);
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    const origin = `http://127.0.0.1:${server.address().port}`;

    return { origin, requests, close: () => server.close().closeAllConnections() };
};
