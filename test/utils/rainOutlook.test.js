import { HOUR_MS } from "@/utils/durations";
import { getRainOutlook } from "@/utils/rainOutlook";

const START_TIME = Date.parse("2026-06-02T15:00-05:00");

const getOutlook = ({ pops = {}, hourCount = 48, elapsedHours = 0.5, periods = [] }) =>
    getRainOutlook({
        hourlyPop: Array.from({ length: hourCount }, (_, index) => ({
            time: new Date(START_TIME + index * HOUR_MS).toISOString(),
            pop: index in pops ? pops[index] : 0
        })),
        periods,
        timeZone: "America/Chicago",
        now: START_TIME + elapsedHours * HOUR_MS
    });

test.each([
    [{ 7: 70 }, "Likely around 10 PM"],
    [{ 7: 40 }, "Possible around 10 PM"],
    [{ 7: 15 }, "Slight chance around 10 PM"],
    [{ 0: 90, 7: 90 }, "Likely now"],
    [{ 7: 14 }, "No rain expected"],
    [{ 24: 100 }, "No rain expected"]
])("the summary of %j is %s", (pops, expectedSummary) => {
    expect(getOutlook({ pops }).summary).toBe(expectedSummary);
});

test("the sentence names the peak and its time", () => {
    expect(getOutlook({ pops: { 7: 70 } }).sentence).toBe(
        "Rain in the next 24 hours: the chance is highest around 10 PM, at 70%."
    );
});

test("hours that have ended are dropped", () => {
    expect(getOutlook({ pops: { 1: 90 }, elapsedHours: 2 }).peak).toBeNull();
});

test("a dry forecast that ends early says when", () => {
    expect(getOutlook({ hourCount: 6 }).summary).toBe("No rain expected through 8 PM");
});

test("there is no outlook when every hour has ended", () => {
    expect(getOutlook({ elapsedHours: 48 })).toBeNull();
});

test("the title mentions snow when the peak lies in a snowy period", () => {
    const periods = [
        { startTime: "2026-06-02T23:00Z", endTime: "2026-06-03T11:00Z", icon: "snow" }
    ];
    expect(getOutlook({ pops: { 7: 70 }, periods }).title).toBe("Rain or snow");
});
