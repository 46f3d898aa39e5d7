const CHUNK_BYTE_COUNT = 16 * 1024;

const COMMON_HEADERS = {
    "Access-Control-Allow-Origin": "*",
    "Access-Control-Allow-Headers": "*",
    "Access-Control-Expose-Headers": "*",
    "Access-Control-Max-Age": "600",
    // A browser's cache would hide repeated downloads from the request log.
    "Cache-Control": "no-store"
};

/** Writes `response` to the stream `output`, and records what was sent in `logEntry`. */
export const sendResponse = async ({ response, output, throttle, logEntry }) => {
    const { status = 200, contentType, headers, gzipBody, interruption } = response;
    const isGzipped = gzipBody && /\bgzip\b/.test(logEntry.headers["accept-encoding"]);
    const content = isGzipped ? gzipBody : (response.body ?? "");
    const body = Buffer.isBuffer(content) ? content : Buffer.from(content);

    await throttle.waitForLatency();
    logEntry.status = status;
    output.writeHead(status, {
        ...COMMON_HEADERS,
        ...(contentType && { "Content-Type": contentType }),
        ...(isGzipped && { "Content-Encoding": "gzip" }),
        "Content-Length": body.length,
        ...headers
    });

    const sentBody = interruption ? body.subarray(0, body.length >> 1) : body;
    for (let offset = 0; offset < sentBody.length; offset += CHUNK_BYTE_COUNT) {
        const chunk = sentBody.subarray(offset, offset + CHUNK_BYTE_COUNT);
        await throttle.waitForTransfer(chunk.length);
        if (output.destroyed) return;
        logEntry.byteCount += chunk.length;
        await new Promise((resolve) => output.write(chunk, resolve));
    }

    if (interruption === "reset") output.destroy();
    if (!interruption) output.end();
};
