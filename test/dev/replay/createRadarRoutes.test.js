import sharp from "sharp";

import { startImageryReplay } from "../../support/startImageryReplay";

const SCAN_TIME = "2026-05-11T21:18:42.000Z";
// One column and 100 rows of the region, from 55° N to 20° N.
const IMAGE_REQUEST = {
    region: "conus",
    scanTime: SCAN_TIME,
    bounds: { w: -100, s: 20, e: -95, n: 55 },
    width: 1,
    height: 100
};

let server;
let service;

const countOpaquePixels = async (request) => {
    const response = await fetch(service.getRadarImageUrl(request));
    const image = sharp(Buffer.from(await response.arrayBuffer()));
    return (await image.extractChannel("alpha").raw().toBuffer()).filter(Boolean).length;
};

beforeAll(async () => {
    ({ server, service } = await startImageryReplay());
    const northernHalf = sharp(Buffer.of(255, 0, 0, 255, 0, 0, 0, 0), {
        raw: { width: 1, height: 2, channels: 4 }
    });
    const image = await northernHalf.png().toBuffer();
    await server.publishRadarScan({ scanTime: SCAN_TIME, image });
});

afterAll(() => server.close());

test("stretches the northern half to the 56% that it takes in Web Mercator", async () => {
    expect(await countOpaquePixels(IMAGE_REQUEST)).toBe(56);
});

test("leaves a box outside the region transparent", async () => {
    const bounds = { ...IMAGE_REQUEST.bounds, w: -50, e: -45 };
    expect(await countOpaquePixels({ ...IMAGE_REQUEST, bounds })).toBe(0);
});

test("answers an unlisted time with an empty image", async () => {
    const scanTime = "2026-05-11T21:18:00.000Z";
    expect(await countOpaquePixels({ ...IMAGE_REQUEST, scanTime })).toBe(0);
});

test("answers an invalid request with XML and status 200", async () => {
    const response = await fetch(
        service.getRadarImageUrl(IMAGE_REQUEST).replace("3857", "1")
    );
    expect(response.status).toBe(200);
    expect(await response.text()).toContain("<ServiceException>Invalid parameter crs");
});
