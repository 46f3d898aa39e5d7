import moment from "moment";

import { formatCaption } from "@/services/export/caption";

const createLocalTime = (time) => moment(`2024-09-26T${time}`).toISOString();

const frame = {
    satellite: "west",
    scanTime: "2024-09-26T12:51:00Z",
    radarScanTime: null
};

test("the title is the local date and time", () => {
    const localFrame = { ...frame, scanTime: createLocalTime("16:01") };

    expect(formatCaption({ frame: localFrame, hasRadar: false }).title).toBe(
        "Thu, Sep 26, 2024 · 4:01 PM"
    );
});

test("the subtitle has UTC, NOAA and the satellite", () => {
    expect(formatCaption({ frame, hasRadar: false }).subtitle).toBe(
        "12:51 UTC · NOAA GOES-West"
    );
});

test("the subtitle names the time of the radar scan", () => {
    const radarFrame = { ...frame, radarScanTime: createLocalTime("16:04") };

    expect(formatCaption({ frame: radarFrame, hasRadar: true }).subtitle).toMatch(
        / · Radar 4:04 PM$/
    );
});

test("the subtitle says when radar is on but the frame has no scan", () => {
    expect(formatCaption({ frame, hasRadar: true }).subtitle).toMatch(
        / · No radar scan$/
    );
});
