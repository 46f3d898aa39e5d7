import { matchRadarFrames } from "@/utils/radarSync";

const createFrames = (times) =>
    times.map((time) => ({ scanTime: `2026-10-07T${time}:00Z` }));

const matchTimes = (frameTimes, radarTimes) =>
    matchRadarFrames(createFrames(frameTimes), createFrames(radarTimes)).map(
        (frame) => frame?.scanTime.slice(11, 16) ?? null
    );

test("a frame gets the nearest scan", () => {
    expect(matchTimes(["12:00", "12:30"], ["11:57", "12:01", "12:30"])[0]).toBe("12:01");
});

test("a frame with no scan within 5 min gets none", () => {
    expect(matchTimes(["12:00", "12:30"], ["11:54", "12:06", "12:30"])[0]).toBeNull();
});

test("the last frame gets the newest scan", () => {
    expect(matchTimes(["12:00"], ["12:00", "12:18"])).toEqual(["12:18"]);
});

test("the last frame gets none when the newest scan is over 5 min older", () => {
    expect(matchTimes(["12:00"], ["11:40"])).toEqual([null]);
});

test("no frame gets a scan from an empty list", () => {
    expect(matchTimes(["12:00", "12:05"], [])).toEqual([null, null]);
});
