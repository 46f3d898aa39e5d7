import fc from "fast-check";

import { parseRadarTimes } from "@/services/imagery/parseRadarTimes";

import {
    createErrorPage,
    createServiceException
} from "../../../dev/replay/errorResponses";
import { formatCapabilities } from "../../../dev/replay/formatCapabilities";
import {
    PROPERTY_OPTIONS,
    createAlteredText,
    parseOrFallBack
} from "../../support/alterInput";

const TIMES = ["2026-08-17T20:52:42.000Z", "2026-08-17T20:54:42.000Z"];
const OTHER_LAYER = { name: "conus_bref_qcd", times: ["2026-08-17T20:52:07.000Z"] };

const createDocument = (times, name = "conus_cref_qcd") =>
    formatCapabilities([OTHER_LAYER, { name, times }]);

const parseTimes = (xml) => parseRadarTimes({ xml, layerName: "conus_cref_qcd" });

test("takes the times of the named layer among several", () => {
    expect(parseTimes(createDocument(TIMES))).toEqual(TIMES);
});

test("accepts a name with a workspace prefix", () => {
    expect(parseTimes(createDocument(TIMES, "conus:conus_cref_qcd"))).toEqual(TIMES);
});

test("sorts the times and removes duplicates", () => {
    const times = [TIMES[1], ` ${TIMES[0]}`, "2026-08-17T20:54:42Z"];
    expect(parseTimes(createDocument(times))).toEqual(TIMES);
});

test("ignores intervals and invalid times", () => {
    const times = [`${TIMES[0]}/${TIMES[1]}/PT2M`, "2026-13-01T00:00:00Z", TIMES[1]];
    expect(parseTimes(createDocument(times))).toEqual([TIMES[1]]);
});

test.each([
    ["an empty list of times", createDocument([])],
    ["a layer without a dimension", createDocument(TIMES).replace(/<Dimension.*/g, "")],
    ["a document without the layer", formatCapabilities([OTHER_LAYER])],
    ["a service exception", createServiceException("Failure").body],
    ["an error page", createErrorPage(503).body],
    ["an empty body", ""]
])("throws for %s", (description, xml) => {
    expect(() => parseTimes(xml)).toThrow("document");
});

test("throws for every truncated document", () => {
    const xml = createDocument(TIMES).trimEnd();
    const property = fc.property(fc.nat(xml.length - 1), (length) => {
        expect(() => parseTimes(xml.slice(0, length))).toThrow();
    });
    fc.assert(property, PROPERTY_OPTIONS);
});

test("returns only valid ISO times from an altered document", () => {
    const property = fc.property(createAlteredText(createDocument(TIMES)), (xml) => {
        for (const time of parseOrFallBack(() => parseTimes(xml), [])) {
            expect(new Date(time).toISOString()).toBe(time);
        }
    });
    fc.assert(property, PROPERTY_OPTIONS);
});
