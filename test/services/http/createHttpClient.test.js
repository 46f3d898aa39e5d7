import { once } from "node:events";
import http from "node:http";
import { gzipSync } from "node:zlib";

import { createHttpClient } from "@/services/http/createHttpClient";

let server;
let requests;

const startServer = async (handleRequest) => {
    requests = [];
    server = http.createServer((request, response) => {
        requests.push(request);
        handleRequest(request, response);
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    return `http://127.0.0.1:${server.address().port}/`;
};

const serveBody = (body, headers) =>
    startServer((request, response) => response.writeHead(200, headers).end(body));

const serveStatuses = (statuses) =>
    startServer((request, response) => response.writeHead(statuses.shift()).end("body"));

afterEach(() => {
    server.close();
    server.closeAllConnections();
});

test("returns a text body unparsed", async () => {
    const url = await serveBody('{"a":1}');
    const result = await createHttpClient().fetchResource({ url });
    expect(result).toEqual({ data: '{"a":1}', finalUrl: url });
});

test("parses a JSON body", async () => {
    const url = await serveBody('{"a":1}');
    const { data } = await createHttpClient().fetchResource({
        url,
        responseType: "json"
    });
    expect(data).toEqual({ a: 1 });
});

test.each(["<html></html>", '{"a":', ""])("rejects %j as JSON", async (body) => {
    const url = await serveBody(body);
    const request = createHttpClient().fetchResource({ url, responseType: "json" });
    await expect(request).rejects.toThrow("is not JSON");
});

test("sends the client's and the request's headers", async () => {
    const url = await serveBody("");
    const client = createHttpClient({ headers: { "User-Agent": "Test" } });
    await client.fetchResource({ url, headers: { Range: "bytes=0-9" } });
    expect(requests[0].headers).toMatchObject({
        "user-agent": "Test",
        range: "bytes=0-9"
    });
});

test("reports the URL after a redirect", async () => {
    const url = await startServer((request, response) =>
        response.writeHead(request.url === "/" ? 301 : 200, { Location: "/new/" }).end()
    );
    const { finalUrl } = await createHttpClient().fetchResource({ url });
    expect(finalUrl).toBe(`${url}new/`);
});

test("applies maxByteCount to the decompressed body, without a retry", async () => {
    const url = await serveBody(gzipSync("a".repeat(5000)), {
        "Content-Encoding": "gzip"
    });
    const client = createHttpClient({ retryCount: 2 });
    await expect(client.fetchResource({ url, maxByteCount: 1000 })).rejects.toThrow(
        "1000"
    );
    expect(requests).toHaveLength(1);
});

test("retries after a server error", async () => {
    const url = await serveStatuses([503, 200]);
    const { data } = await createHttpClient({ retryCount: 1 }).fetchResource({ url });
    expect(data).toBe("body");
});

test("retries after a dropped connection", async () => {
    const url = await startServer((request, response) =>
        requests.length === 1 ? response.destroy() : response.end("body")
    );
    const { data } = await createHttpClient({ retryCount: 1 }).fetchResource({ url });
    expect(data).toBe("body");
});

test("retries after a connection that drops during the body", async () => {
    const url = await startServer((request, response) =>
        requests.length === 1
            ? response.write("bo", () => response.destroy())
            : response.end("body")
    );
    const { data } = await createHttpClient({ retryCount: 1 }).fetchResource({ url });
    expect(data).toBe("body");
});

test("rejects a 404 with its status, without a retry", async () => {
    const url = await serveStatuses([404, 200]);
    const request = createHttpClient({ retryCount: 1 }).fetchResource({ url });
    await expect(request).rejects.toMatchObject({ response: { status: 404 } });
});

test("times out a body that keeps arriving", async () => {
    const url = await startServer((request, response) => {
        const timer = setInterval(() => response.write("a"), 5);
        response.on("close", () => clearInterval(timer));
    });
    const request = createHttpClient({ timeoutMs: 100 }).fetchResource({ url });
    await expect(request).rejects.toMatchObject({ code: "ECONNABORTED" });
});

test("cancels a request when its signal aborts", async () => {
    const controller = new AbortController();
    const url = await startServer(() => controller.abort());
    const request = createHttpClient().fetchResource({ url, signal: controller.signal });
    await expect(request).rejects.toMatchObject({ code: "ERR_CANCELED" });
});

test("sends nothing for a signal that has already aborted", async () => {
    const url = await serveBody("");
    const request = createHttpClient().fetchResource({
        url,
        signal: AbortSignal.abort()
    });
    await expect(request).rejects.toMatchObject({ code: "ERR_CANCELED" });
    expect(requests).toEqual([]);
});
