import { getForecastRows, openPlaceCard } from "../acceptance/support/openPlaceCard";
import {
    KANSAS,
    KANSAS_OVERNIGHT,
    NEW_YORK,
    PHOENIX,
    SAN_JUAN,
    UTQIAGVIK,
    serveSet
} from "./support/nwsCaptures";

const openCard = async ({ lat, lon, clock, ...set }) => {
    const server = await serveSet(set);
    const { page } = await openPlaceCard({
        fields: { lat, lon },
        clock,
        options: { mode: "replay", replayUrl: server.origin }
    });
    return page;
};

const readCurrentLines = async (page) =>
    (await page.getByTestId("current-conditions").innerText()).split("\n");

/** Returns each row's label, low and high. */
const readForecastRows = async (page) => {
    await page.getByTestId("forecast-days").waitFor();
    const texts = await getForecastRows(page).allInnerTexts();
    return texts.map((text) => text.split("\n").slice(0, 3).join(" "));
};

test.each([
    {
        ...KANSAS,
        localTime: /^Thursday 9:\d\d PM/,
        current: ["72°", "Clear", "Wind SE 3 mph", "Humidity 53%"],
        source: /^Marysville Municipal Airport · 4\d min ago$/,
        rain: "No rain expected",
        rows: ["Tonight 62° –", "Friday 64° 86°", "Saturday 63° 85°"]
    },
    {
        ...PHOENIX,
        localTime: /^Thursday 7:\d\d PM/,
        current: ["97°", "Mostly clear", "Calm", "Humidity 17%"],
        source: /^Phoenix, Phoenix Sky Harbor/,
        rain: "No rain expected",
        rows: ["Tonight 80° –", "Friday 80° 102°", "Saturday 73° 92°"]
    },
    {
        ...SAN_JUAN,
        localTime: /^Thursday 10:\d\d PM/,
        current: ["83°", "Mostly clear", "Wind E 8 mph", "Humidity 77%"],
        source: /^San Juan, Luis Munoz Marin/,
        rain: "Possible around 12 AM",
        rows: ["Tonight 80° –", "Friday 80° 86°", "Saturday 78° 85°"]
    },
    {
        ...UTQIAGVIK,
        localTime: /^Thursday 6:\d\d PM/,
        current: ["19°", "Clear", "Wind S 10 mph", "Humidity 79%"],
        source: /^Wiley Post-Will Rogers/,
        rain: "Slight chance around 4 PM",
        rows: ["Tonight 25° –", "Friday 31° 34°", "Saturday 29° 36°"]
    },
    {
        ...NEW_YORK,
        localTime: /^Tuesday 1:5\d PM/,
        current: ["19°", "Clear", "Wind W 9 mph"],
        source: /^New York City, Central Park · 1 h/,
        rain: "No rain expected",
        rows: ["Today 16° 22°", "Wednesday 33° 38°", "Thursday 26° 41°"]
    },
    {
        ...KANSAS_OVERNIGHT,
        localTime: /^Wednesday 2:5\d AM/,
        current: ["79°", "Partly cloudy", "Wind S 10 mph", "Humidity 50%"],
        source: /^Forecast for this hour/,
        rain: "No rain expected",
        rows: ["Overnight 75° –", "Today 76° 99°", "Thursday 76° 98°", "Friday 76° 97°"]
    }
])(
    "$setName gives its card",
    async ({ localTime, current, source, rain, rows, ...set }) => {
        const page = await openCard(set);
        expect(await readCurrentLines(page)).toEqual([
            ...current,
            expect.stringMatching(source)
        ]);
        expect(await readForecastRows(page)).toEqual(rows);
        expect(await page.getByText(/local time$/).innerText()).toMatch(localTime);
        expect(await page.getByRole("img", { name: /rain/i }).innerText()).toContain(
            rain
        );
    }
);

test("null probabilities show no chance of rain", async () => {
    const replacements = { forecast$: "forecast-null-precipitation/forecast.json" };
    const page = await openCard({
        ...PHOENIX,
        clock: "2023-11-27T13:00-07:00",
        replacements
    });
    expect(await readForecastRows(page)).toEqual([
        "Today 22° 48°",
        "Tuesday 22° 53°",
        "Wednesday 23° 54°"
    ]);
    expect(await page.getByTestId("forecast-days").innerText()).not.toContain("%");
});

test("null temperatures show no current temperature", async () => {
    const replacements = {
        forecast$: "forecast-null-temperature/forecast.json",
        hourly$: "forecast-null-temperature/forecast-hourly.json"
    };
    const page = await openCard({
        ...PHOENIX,
        clock: "2027-01-02T18:30-07:00",
        replacements
    });
    expect(await readForecastRows(page)).toEqual(["Tonight 24° –"]);
    expect(await page.getByTestId("current-conditions").count()).toBe(0);
});

test("a reading without a description shows its temperature", async () => {
    const replacements = { KMYZ: "observation-empty-description/observation-KSEA.json" };
    const page = await openCard({
        ...KANSAS_OVERNIGHT,
        clock: "2026-09-09T14:00Z",
        replacements
    });
    expect((await readCurrentLines(page))[0]).toBe("55°");
});

test.each([
    [
        "points-no-forecast-mock/points-marine-null-grid.json",
        "Forecast not available here"
    ],
    ["problems/404-points-london.json", "Forecast not available here"],
    ["problems/500-unexpected-problem.json", "Couldn’t load the forecast"]
])("%s shows %j", async (filePath, expectedText) => {
    const page = await openCard({ ...KANSAS, replacements: { "^/points": filePath } });
    await page.getByText(expectedText).waitFor();
});
