import fc from "fast-check";

import { parseScanCenter } from "@/services/imagery/parseScanCenter";

import { createNetcdfFile } from "../../../dev/replay/createNetcdfFile";
import {
    PROPERTY_OPTIONS,
    createAlteredBytes,
    parseOrFallBack
} from "../../support/alterInput";

const CENTER = { x: Math.fround(-0.04928), y: Math.fround(0.06552) };
const STRUCTURE_BYTE_COUNT = 340;
const ROOT_ADDRESS = 48;

const createHeader = (center = CENTER, options) =>
    createNetcdfFile(center, options).subarray(0, 128 * 1024);

/** Returns a header whose root group is a B-tree of 60 levels with 2^60 leaves. */
const createExponentialHeader = () => {
    const [treeAddress, nodeByteCount, levelCount] = [1024, 64, 60];
    const header = createHeader();
    // A version 1 object header with one symbol table message.
    header.write(
        "01000100010000001800000000000000" + "1100100000000000",
        ROOT_ADDRESS,
        "hex"
    );
    header.writeBigUInt64LE(BigInt(treeAddress), ROOT_ADDRESS + 24);
    for (let depth = 0; depth <= levelCount; depth += 1) {
        const address = treeAddress + depth * nodeByteCount;
        header.write("TREE", address);
        header.set([0, levelCount - depth, 2, 0], address + 4);
        header.writeUInt32LE(address + nodeByteCount, address + 32);
        header.writeUInt32LE(address + nodeByteCount, address + 48);
    }
    return header;
};

test("reads x_image and y_image from the first 128 KiB", () => {
    expect(parseScanCenter(createHeader())).toEqual(CENTER);
});

test.each([NaN, 0.2, -999])("throws for x_image %d", (x) => {
    expect(() => parseScanCenter(createHeader({ ...CENTER, x }))).toThrow(
        "not a scan angle"
    );
});

test("throws for an HTML page", () => {
    const bytes = Buffer.from("<html><body>Service unavailable</body></html>");
    expect(() => parseScanCenter(bytes)).toThrow("The netCDF header is unreadable");
});

test("does not allocate a variable that declares four billion values", () => {
    const dataspace = Buffer.from("02010001" + "f0ffffff00000000", "hex");
    expect(() => parseScanCenter(createHeader(CENTER, { dataspace }))).toThrow(
        "not a floating-point scalar"
    );
});

test("stops following a B-tree that never ends", () => {
    expect(() => parseScanCenter(createExponentialHeader())).toThrow("slice limit");
});

test("never reads a different center from a truncated header", () => {
    const header = createHeader();
    const property = fc.property(fc.nat(header.length), (length) => {
        const parse = () => parseScanCenter(header.subarray(0, length));
        expect(parseOrFallBack(parse, CENTER)).toEqual(CENTER);
    });
    fc.assert(property, PROPERTY_OPTIONS);
});

test("returns only scan angles from an altered header", () => {
    const alteredHeaders = createAlteredBytes(createHeader(), STRUCTURE_BYTE_COUNT);
    const property = fc.property(alteredHeaders, (bytes) => {
        const { x, y } = parseOrFallBack(() => parseScanCenter(bytes), CENTER);
        expect(Math.max(Math.abs(x), Math.abs(y))).toBeLessThan(0.152);
    });
    fc.assert(property, PROPERTY_OPTIONS);
});

describe("with the TextDecoder that Expo installs on a phone", () => {
    const NodeTextDecoder = TextDecoder;
    const ExpoTextDecoder = require("expo/src/winter/TextDecoder").TextDecoder;

    beforeEach(() => {
        globalThis.TextDecoder = ExpoTextDecoder;
    });

    afterEach(() => {
        globalThis.TextDecoder = NodeTextDecoder;
    });

    test("reads the center", () => {
        expect(parseScanCenter(createHeader())).toEqual(CENTER);
    });

    test("restores the global after a failure", () => {
        expect(() => parseScanCenter(new Uint8Array(0))).toThrow();
        expect(globalThis.TextDecoder).toBe(ExpoTextDecoder);
    });
});
