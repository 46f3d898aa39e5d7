import { startReplayServer } from "../../../dev/replayServer";

let server;
let imageUrl;
let imageByteCount;

const fetchByteCount = async () =>
    (await (await fetch(imageUrl)).arrayBuffer()).byteLength;

const fetchStatus = async (options) => (await fetch(imageUrl, options)).status;

beforeAll(async () => {
    server = await startReplayServer();
    const [fileName] = await server.publishFrame({
        layer: "conus",
        scanTime: "2026-10-07T18:01:00Z"
    });
    imageUrl = `${server.url}/GOES19/ABI/CONUS/GEOCOLOR/${fileName}`;
    imageByteCount = await fetchByteCount();
});

afterEach(() => server.clearFaults());

afterAll(() => server.close());

test("applies a fault count times", async () => {
    server.injectFault({ type: 403, count: 2 });
    expect([await fetchStatus(), await fetchStatus(), await fetchStatus()]).toEqual([
        403, 403, 200
    ]);
});

test("leaves a URL that does not match the pattern alone", async () => {
    server.injectFault({ type: 500, pattern: /\.png$/ });
    expect(await fetchStatus()).toBe(200);
});

test("redirects once to the same content", async () => {
    server.injectFault({ type: 301, count: Infinity });
    expect(await fetchByteCount()).toBe(imageByteCount);
    expect(server.requests.slice(-2)).toMatchObject([{ status: 301 }, { status: 200 }]);
});

test("truncates a body to half", async () => {
    server.injectFault({ type: "truncated" });
    expect(await fetchByteCount()).toBe(Math.floor(imageByteCount / 2));
});

test("resets a connection during the body", async () => {
    server.injectFault({ type: "reset" });
    await expect(fetchByteCount()).rejects.toThrow();
});

test("stalls after half of the body", async () => {
    server.injectFault({ type: "stall" });
    await fetch(imageUrl);
    expect(server.requests.at(-1).byteCount).toBe(Math.floor(imageByteCount / 2));
});

test("throws for an unknown type", () => {
    expect(() => server.injectFault({ type: "slow" })).toThrow("slow");
});
