import fc from "fast-check";
import { readFileSync } from "node:fs";

import { parseListing } from "@/services/imagery/parseListing";
import { parseScanCenter } from "@/services/imagery/parseScanCenter";
import { getScanLocation } from "@/utils/geometry/fixedGrid";

import {
    PROPERTY_OPTIONS,
    createAlteredBytes,
    parseOrFallBack
} from "../support/alterInput";
import { startImageryReplay } from "../support/startImageryReplay";
import { getNoaaPath } from "./support/getNoaaPath";

const NETCDF_NAME =
    "OR_ABI-L2-CMIPM1-M6C13_G19_s20262800600285_e20262800600354_c20262800600415.nc";
const LISTING_NAME = "star_listing_sector_ssa_first_4000_bytes_20260911.html";

describe("through the replay server", () => {
    let server;
    let service;

    const startServer = async (subdirectory) => {
        ({ server, service } = await startImageryReplay({
            directory: getNoaaPath(subdirectory)
        }));
    };

    afterEach(() => server.close());

    test("the real netCDF file gives 22.2253, -92.8026", async () => {
        await startServer("mesoscale");
        const frame = {
            layer: "meso1",
            satellite: "east",
            scanTime: "2026-10-07T06:00:28.000Z",
            nominalCenter: { lat: 22, lon: -93 }
        };

        const { left, right, top, bottom } = await service.fetchFrameExtent({ frame });

        const center = { x: (left + right) / 2, y: (top + bottom) / 2 };
        expect(getScanLocation(center, "east")).toEqual({
            lat: expect.closeTo(22.2253, 4),
            lon: expect.closeTo(-92.8026, 4)
        });
    });

    test("the real capabilities document gives the composite layer's 60 times", async () => {
        await startServer("responses");
        const frames = await service.listFrames({ layer: "radar" });
        expect(frames).toHaveLength(60);
        expect(frames.at(-1).scanTime).toBe("2026-08-17T22:50:41.000Z");
    });

    test.each([
        ["conus-east", "conus", 25],
        ["full-disk-east", "east_full", 13],
        ["full-disk-single", "east_full", 3],
        ["full-disk-single", "west_full", 1],
        ["radar", "radar", 13],
        [".", "east_full", 16]
    ])("%s as layer %s has %d frames", async (subdirectory, layer, expectedCount) => {
        await startServer(subdirectory);
        expect(await service.listFrames({ layer })).toHaveLength(expectedCount);
    });
});

test("the lines of a real index page give their sizes and byte counts", () => {
    // The capture is the start of another sector's page.
    const html = `${readFileSync(getNoaaPath("responses", LISTING_NAME), "utf8")}</pre>`;
    const [scan] = parseListing({
        html: html.replaceAll("-ssa-", "-CONUS-"),
        layer: "conus"
    });
    expect(scan.files.map(({ width, byteCount }) => [width, byteCount])).toEqual([
        [450, 120896],
        [900, 395455],
        [1800, 1300295],
        [3600, 4190043]
    ]);
});

describe("the real netCDF header", () => {
    const header = readFileSync(getNoaaPath("mesoscale", NETCDF_NAME)).subarray(
        0,
        128 * 1024
    );
    const center = parseScanCenter(header);

    test("never gives a different center when truncated", () => {
        const property = fc.property(fc.nat(header.length), (length) => {
            const parse = () => parseScanCenter(header.subarray(0, length));
            expect(parseOrFallBack(parse, center)).toEqual(center);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test("gives only scan angles when altered", () => {
        const property = fc.property(createAlteredBytes(header, 70000), (bytes) => {
            const { x, y } = parseOrFallBack(() => parseScanCenter(bytes), center);
            expect(Math.max(Math.abs(x), Math.abs(y))).toBeLessThan(0.152);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });
});
