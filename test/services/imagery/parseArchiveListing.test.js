import fc from "fast-check";

import { parseArchiveListing } from "@/services/imagery/parseArchiveListing";

import { formatBucketListing } from "../../../dev/replay/createArchiveRoutes";
import {
    PROPERTY_OPTIONS,
    createAlteredText,
    parseOrFallBack
} from "../../support/alterInput";

const PREFIX = "ABI-L2-CMIPM/2026/280/06/OR_ABI-L2-CMIPM1-M6C13_G19_s";
const KEYS = [
    `${PREFIX}20262800600285_e20262800600354_c20262800600415.nc`,
    `${PREFIX}20262800601256_e20262800601325_c20262800601391.nc`
];

const createListing = (keys) =>
    formatBucketListing({ prefix: "", files: keys.map((key) => [key, { timeMs: 0 }]) });

const parseScans = (xml) => parseArchiveListing({ xml, prefix: PREFIX });

test("reads a key's start time to the second", () => {
    expect(parseScans(createListing([KEYS[0]]))).toEqual([
        { key: KEYS[0], timeMs: Date.parse("2026-10-07T06:00:28Z") }
    ]);
});

test("returns no scans for an hour without keys", () => {
    expect(parseScans(createListing([]))).toEqual([]);
});

test.each([
    KEYS[1].replace("CMIPM1", "CMIPM2"),
    `${PREFIX}/../../other.nc`,
    `${KEYS[1]}.tmp`
])("ignores the key %s", (ignoredKey) => {
    expect(parseScans(createListing([KEYS[0], ignoredKey]))).toHaveLength(1);
});

test.each(["", "<Error><Code>SlowDown</Code></Error>", "<html><body></body></html>"])(
    "throws for %j",
    (xml) => {
        expect(() => parseScans(xml)).toThrow("ListBucketResult");
    }
);

test("throws for every truncated listing", () => {
    const xml = createListing(KEYS);
    const property = fc.property(fc.nat(xml.length - 1), (length) => {
        expect(() => parseScans(xml.slice(0, length))).toThrow();
    });
    fc.assert(property, PROPERTY_OPTIONS);
});

test("returns only keys under the prefix from an altered listing", () => {
    const property = fc.property(createAlteredText(createListing(KEYS)), (xml) => {
        for (const { key } of parseOrFallBack(() => parseScans(xml), [])) {
            expect(key).toMatch(new RegExp(`^${PREFIX}\\w+\\.nc$`));
        }
    });
    fc.assert(property, PROPERTY_OPTIONS);
});
