import moment from "moment";

import {
    formatByteCount,
    formatDownloadNote,
    formatLoopDescription,
    formatSeconds
} from "@/components/Export/exportText";

test.each([
    [["15:06", "16:01"], true, "GOES-East · US with radar · 3:06 – 4:01 PM"],
    [["11:06", "12:01"], false, "GOES-East · US · 11:06 AM – 12:01 PM"],
    [[], false, "GOES-East · US"]
])("formatLoopDescription of %j with hasRadar %s", (localTimes, hasRadar, expected) => {
    const frameTimes = localTimes.map((time) =>
        moment(`2024-09-26T${time}`).toISOString()
    );

    expect(
        formatLoopDescription({ layer: "conus", satellite: "east", hasRadar, frameTimes })
    ).toBe(expected);
});

test.each([
    [3, "3"],
    [1.5, "1.5"],
    [7 / 12, "0.58"]
])("formatSeconds(%f) is %s", (seconds, expected) => {
    expect(formatSeconds(seconds)).toBe(expected);
});

test.each([
    [80, "0.1 MB"],
    [2.54e6, "2.5 MB"],
    [36.4e6, "36 MB"]
])("formatByteCount(%i) is %s", (byteCount, expected) => {
    expect(formatByteCount(byteCount)).toBe(expected);
});

test("formatDownloadNote gives no offline warning when every source is cached", () => {
    expect(formatDownloadNote({ byteCount: 0, isOnline: false })).toBe(
        "Full resolution, with nothing to download"
    );
});
