import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import sharp from "sharp";

import { createFrameImage } from "../../dev/replay/frameImages";
import { startImageryReplay } from "../support/startImageryReplay";

const CONUS_NAME = "20242701251_GOES16-ABI-CONUS-GEOCOLOR-625x375.jpg";
const CONUS_EAST = { layer: "conus", satellite: "east", frameCount: 1 };

let directory;
let server;
let service;

const startServer = async (options) => {
    ({ server, service } = await startImageryReplay({ directory, ...options }));
};

const fetchBytes = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

beforeAll(async () => {
    directory = await fs.mkdtemp(path.join(os.tmpdir(), "skyspool-replay-"));
    const writeFrame = async (fileName, layer, width) =>
        fs.writeFile(
            path.join(directory, fileName),
            await createFrameImage({ layer, width, color: "gray" })
        );
    await fs.mkdir(path.join(directory, "nested"));
    await writeFrame(`nested/${CONUS_NAME}`, "conus", 625);
    await writeFrame("20252341431_crop_250x250.jpg", "meso1", 250);
});

afterAll(() => fs.rm(directory, { recursive: true }));

afterEach(() => server.close());

test("listens on loopback", async () => {
    await startServer();
    expect(new URL(server.url).hostname).toBe("127.0.0.1");
});

test("allows cross-origin requests", async () => {
    await startServer();
    const response = await fetch(`${server.url}/missing`);
    expect(response.headers.get("access-control-allow-origin")).toBe("*");
});

test("serves a nested file unchanged", async () => {
    await startServer();
    const [frame] = await service.listFrames(CONUS_EAST);
    const expectedBytes = await fs.readFile(path.join(directory, "nested", CONUS_NAME));
    expect(await fetchBytes(frame.url)).toEqual(expectedBytes);
});

test("redirects to the spacecraft that the files are named after", async () => {
    await startServer();
    await service.listFrames(CONUS_EAST);
    expect(server.requests).toMatchObject([
        { url: "/GOES19/ABI/CONUS/GEOCOLOR/", status: 301 },
        { url: "/GOES16/ABI/CONUS/GEOCOLOR/", status: 200 }
    ]);
});

test("serves other dated images as a mesoscale sector with the given center", async () => {
    await startServer({ mesoscale: { layer: "meso2", center: { x: -0.04, y: 0.11 } } });
    const [frame] = await service.listFrames({ layer: "meso2", satellite: "east" });
    expect((await service.fetchFrameExtent({ frame })).left).toBeCloseTo(-0.054, 6);
});

test("shifts the newest scan to its usual latency", async () => {
    await startServer({ shiftedTo: "2027-01-10T12:00:30Z" });
    const [frame] = await service.listFrames(CONUS_EAST);
    expect(frame.scanTime).toBe("2027-01-10T11:56:00.000Z");
});

test("derives the widths that the layer has", async () => {
    await startServer({ derivedWidths: [416, 1808] });
    const [frame] = await service.listFrames(CONUS_EAST);
    expect(frame.sizes).toMatchObject([{ width: 416, height: 250 }, { width: 625 }]);
});

test("pads an image to a real byte count and keeps it decodable", async () => {
    await startServer({ areImagesPadded: true });
    const [frame] = await service.listFrames(CONUS_EAST);
    const bytes = await fetchBytes(frame.url);
    expect(bytes.length / 280000).toBeCloseTo(1, 1);
    expect((await sharp(bytes).raw().toBuffer()).length).toBe(625 * 375 * 3);
});

test("pads a listing to megabytes and sends about a tenth of it", async () => {
    await startServer({ areListingsPadded: true });
    const html = await fetchBytes(`${server.url}/GOES16/ABI/CONUS/GEOCOLOR/`);
    expect(html.length).toBeGreaterThan(2e6);
    expect(server.requests[0].byteCount / html.length).toBeCloseTo(0.1, 1);
});

test("passes the weather API's paths to the weather routes", async () => {
    await startServer();
    const response = await fetch(`${server.url}/points/40,-100`);
    expect(response.headers.get("content-type")).toBe("application/problem+json");
});
