import fc from "fast-check";

import { parseListing } from "@/services/imagery/parseListing";

import { formatListing } from "../../../dev/replay/formatListing";
import {
    PROPERTY_OPTIONS,
    createAlteredText,
    parseOrFallBack
} from "../../support/alterInput";

const createListing = (fileNames, byteCount = 1234) =>
    formatListing({
        directoryPath: "/",
        entries: fileNames.map((fileName) => ({ fileName, timeMs: 0, byteCount }))
    });

const getConusName = (time, size = "625x375", spacecraft = "GOES19") =>
    `${time}_${spacecraft}-ABI-CONUS-GEOCOLOR-${size}.jpg`;

const getMesoscaleName = (time, position = "28N-86W") =>
    `${time}_GOES19-ABI-MESO-GEOCOLOR-${position}-1000x1000.jpg`;

const parseNames = (fileNames, options) =>
    parseListing({ html: createListing(fileNames), layer: "conus", ...options });

const getFileNames = (scans) =>
    scans.flatMap((scan) => scan.files.map((file) => file.fileName));

const getWidths = (scan) => scan.files.map((file) => file.width);

test("reads the time, name, size and byte count of a file", () => {
    const fileName = getConusName("20242701251");
    expect(parseNames([fileName])).toEqual([
        {
            timeMs: Date.parse("2024-09-26T12:51:00Z"),
            nominalCenter: null,
            files: [{ fileName, width: 625, height: 375, byteCount: 1234 }]
        }
    ]);
});

test("keeps the newest scans, oldest first, across a missing scan and a new year", () => {
    const names = ["20263652346", "20263652351", "20270010001"].map((time) =>
        getConusName(time)
    );
    expect(getFileNames(parseNames(names, { scanCount: 2 }))).toEqual(names.slice(1));
});

test("gives each scan the sizes that are listed for it, in ascending width", () => {
    const names = [
        ...["1250x750", "416x250", "625x375"].map((size) =>
            getConusName("20242701251", size)
        ),
        getConusName("20242701256", "1250x750")
    ];
    expect(parseNames(names, { scanCount: 2 }).map(getWidths)).toEqual([
        [416, 625, 1250],
        [1250]
    ]);
});

test("does not count a scan whose only size is above the layer's fullWidth", () => {
    const names = [
        getConusName("20242701251"),
        getConusName("20242701256", "10000x6000")
    ];
    expect(getFileNames(parseNames(names, { scanCount: 1 }))).toEqual([names[0]]);
});

test.each([
    "1250x750.jpg",
    "625x375.jpg",
    "latest.jpg",
    "20242701251-20242701651-GOES19-ABI-CONUS-GEOCOLOR-625x375.gif",
    "20242701256_GOES19-ABI-CONUS-GEOCOLOR-5000x3000.tif",
    `${getConusName("20242701256")}.sha256`,
    "20242701300_GOES19-ABI-FD-GEOCOLOR-678x678.jpg",
    getConusName("20249991256"),
    `../${getConusName("20242701256")}`,
    `//other.invalid/${getConusName("20242701256")}`,
    `https://other.invalid/${getConusName("20242701256")}`
])("ignores %s", (ignoredName) => {
    const name = getConusName("20242701251");
    expect(getFileNames(parseNames([name, ignoredName], { scanCount: 1 }))).toEqual([
        name
    ]);
});

test("keeps one spacecraft's files when two list the same scan", () => {
    const names = ["GOES16", "GOES19"].map((name) =>
        getConusName("20250971501", "625x375", name)
    );
    expect(getFileNames(parseNames(names))).toEqual([names[1]]);
});

test.each([
    ["28N-86W", { lat: 28, lon: -86 }],
    ["9S-172E", { lat: -9, lon: 172 }]
])("reads the mesoscale position %s", (position, expectedCenter) => {
    const [scan] = parseNames([getMesoscaleName("2026280060028", position)], {
        layer: "meso1"
    });
    expect(scan.nominalCenter).toEqual(expectedCenter);
});

test("keeps two scans of one minute apart", () => {
    const names = [getMesoscaleName("2026280060028"), getMesoscaleName("2026280060058")];
    expect(parseNames(names, { layer: "meso1" })).toHaveLength(2);
});

test("finds the newest scan among names with and without seconds", () => {
    const names = [getMesoscaleName("20262800600"), getMesoscaleName("2026280060030")];
    const scans = parseNames(names, { layer: "meso1", scanCount: 1 });
    expect(getFileNames(scans)).toEqual([names[1]]);
});

test.each([
    ["an empty body", ""],
    ["an error page", "<html><body><pre>Service unavailable</pre></body></html>"],
    ["an XML error", "<Error><Code>AccessDenied</Code></Error>"],
    ["a listing without frames", createListing(["latest.jpg"])],
    ["a listing of empty files", createListing([getConusName("20242701251")], 0)]
])("throws for %s", (description, html) => {
    expect(() => parseListing({ html, layer: "conus" })).toThrow("The listing");
});

describe("with damaged input", () => {
    const html = createListing([
        "latest.jpg",
        ...["20242701251", "20242701256", "20242701301"].flatMap((time) => [
            getConusName(time),
            getConusName(time, "1250x750")
        ])
    ]);

    test("throws for a listing that is cut before its last entry ends", () => {
        const property = fc.property(fc.nat(html.indexOf("</pre>")), (length) => {
            expect(() =>
                parseListing({ html: html.slice(0, length), layer: "conus" })
            ).toThrow();
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test("returns only files in the listing's own directory", () => {
        const property = fc.property(createAlteredText(html), (alteredHtml) => {
            const parse = () => parseListing({ html: alteredHtml, layer: "conus" });
            for (const fileName of getFileNames(parseOrFallBack(parse, []))) {
                expect(fileName).toMatch(/^[\w-]+\.jpg$/);
            }
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test("returns distinct times in ascending order", () => {
        const property = fc.property(createAlteredText(html), (alteredHtml) => {
            const parse = () => parseListing({ html: alteredHtml, layer: "conus" });
            const times = parseOrFallBack(parse, []).map((scan) => scan.timeMs);
            expect(times).toEqual([...new Set(times)].filter(Number.isFinite).sort());
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });
});
