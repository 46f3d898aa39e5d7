import { fireEvent, screen } from "@testing-library/react-native";

import { settingsChanged } from "@/state/reducers/settingsReducer";
import { HOUR_MS } from "@/utils/durations";

import { advanceTime, installFakeClock } from "../../support/fakeClock";
import { NOW } from "../../support/nwsBodies";
import { pressButton } from "../../support/pressButton";
import { renderPlaceCard } from "../../support/renderPlaceCard";

installFakeClock(NOW);

const CURRENT = {
    tempC: 25.6,
    windKph: 22.5,
    windDirection: 180,
    humidity: 62.4,
    text: "Partly cloudy",
    icon: "partly-cloudy-day",
    isForecast: false,
    stationName: "Marysville",
    time: "2026-06-02T19:18:00.000Z"
};
const SHEET_TRANSITION_MS = 1000;
const UTQIAGVIK = { lat: 71.29, lon: -156.79 };

const renderCurrent = async (fields, actions) => {
    const overrides = { current: { ...CURRENT, ...fields } };
    await renderPlaceCard({ weatherOptions: { overrides }, actions });
    return screen.getByTestId("current-conditions");
};

const layOutChart = (testID) =>
    fireEvent(screen.getByTestId(testID), "layout", {
        nativeEvent: { layout: { width: 320 } }
    });

describe("current conditions", () => {
    test("show the reading with its station and age", async () => {
        const current = await renderCurrent();
        for (const text of [
            "78°",
            "Partly cloudy",
            "Wind S 14 mph",
            "Humidity 62%",
            "Marysville · 12 min ago"
        ]) {
            expect(current).toHaveTextContent(text, { exact: false });
        }
    });

    test("follow the unit settings", async () => {
        const current = await renderCurrent({}, [
            settingsChanged({ tempUnit: "C", windUnit: "kmh" })
        ]);
        expect(current).toHaveTextContent(/26°.*23 km\/h/);
    });

    test("omit a missing wind and humidity", async () => {
        expect(
            await renderCurrent({ windKph: null, humidity: null })
        ).not.toHaveTextContent(/Wind|Humidity/);
    });

    test("call no wind calm", async () => {
        expect(await renderCurrent({ windKph: 0 })).toHaveTextContent(/Calm/);
    });

    test("are labelled when they are a forecast", async () => {
        expect(
            await renderCurrent({ isForecast: true, stationName: null })
        ).toHaveTextContent(/Forecast for this hour/);
    });
});

describe("the rain line", () => {
    test("has a summary and a sentence for a screen reader", async () => {
        await renderPlaceCard();
        const chart = screen.getByRole("img", {
            name: /chance is highest around 12 AM, at 70%/
        });
        expect(chart).toHaveTextContent(/Likely around 12 AM/);
    });

    test("says that a day is dry", async () => {
        await renderPlaceCard({ weatherOptions: { patternName: "dry" } });
        expect(screen.getByText("No rain expected")).toBeOnTheScreen();
    });

    test("has a gap at an hour without a probability", async () => {
        const hourlyPop = [10, 20, null, 30, 40].map((pop, index) => ({
            time: new Date(NOW + index * HOUR_MS).toISOString(),
            pop
        }));
        await renderPlaceCard({ weatherOptions: { overrides: { hourlyPop } } });
        layOutChart("rain-chart");
        expect(screen.getByTestId("rain-line").props.d.match(/M/g)).toHaveLength(2);
    });
});

describe("the forecast", () => {
    test("has three days, each with its day and its night", async () => {
        await renderPlaceCard();
        const rows = screen.getAllByRole("button", { name: /Day: .*high.*Night: .*low/ });
        expect(rows).toHaveLength(3);
    });

    test("opens a day to both descriptions", async () => {
        await renderPlaceCard();
        fireEvent.press(screen.getByRole("button", { name: /^Today/, expanded: false }));
        expect(screen.getByText(/^Partly cloudy, with a high near/)).toBeOnTheScreen();
        expect(
            screen.getByText(/^Thunderstorms likely, with a low near/)
        ).toBeOnTheScreen();
    });

    test("writes descriptions in the chosen units", async () => {
        await renderPlaceCard({ actions: [settingsChanged({ windUnit: "kmh" })] });
        pressButton(/^Today/);
        expect(screen.getAllByText(/8 to 24 km\/h/)).toHaveLength(2);
    });

    test("shows no number for a missing temperature", async () => {
        const period = {
            startTime: "2026-06-02T11:00:00.000Z",
            endTime: "2026-06-02T23:00:00.000Z",
            isDaytime: true,
            tempC: null,
            pop: null,
            icon: "clear-day",
            shortForecast: "Sunny"
        };
        await renderPlaceCard({ weatherOptions: { overrides: { periods: [period] } } });
        expect(screen.getByTestId("forecast-days")).not.toHaveTextContent(/\d/);
    });
});

describe("the sun arc", () => {
    test("has a marker and the four events in the Place's zone", async () => {
        await renderPlaceCard({ fields: { lat: 38.8977, lon: -77.0365 } });
        layOutChart("sun-chart");
        expect(screen.getByTestId("sun-marker")).toBeOnTheScreen();
        expect(
            screen.getByRole("img", {
                name: /First light 5:1\d AM, Sunrise 5:4\d AM, Sunset 8:2\d PM, Last light (8:59|9:00) PM/
            })
        ).toBeOnTheScreen();
    });

    test.each([
        ["2026-06-21T20:00Z", /Midnight sun/],
        ["2026-12-21T20:00Z", /Polar night/]
    ])("on %s in Utqiagvik says %s", async (time, expectedPattern) => {
        jest.setSystemTime(Date.parse(time));
        await renderPlaceCard({ fields: UTQIAGVIK });
        layOutChart("sun-chart");
        expect(screen.getByText(expectedPattern)).toBeOnTheScreen();
    });
});

describe("actions", () => {
    test("Rename saves the new name", async () => {
        await renderPlaceCard();
        pressButton("Rename");
        await advanceTime(SHEET_TRANSITION_MS);
        fireEvent.changeText(screen.getByLabelText("Name"), "Cabin");
        pressButton("Save");
        await advanceTime(SHEET_TRANSITION_MS);
        expect(screen.getByText("Cabin")).toBeOnTheScreen();
    });

    test("Rename keeps text that is typed while the card closes", async () => {
        await renderPlaceCard();
        pressButton("Rename");
        const input = screen.getByLabelText("Name", { includeHiddenElements: true });
        fireEvent.changeText(input, "Cabin");
        await advanceTime(SHEET_TRANSITION_MS);
        expect(screen.getByLabelText("Name")).toHaveDisplayValue("Cabin");
    });

    test("Delete removes the Place and closes the card", async () => {
        const { store } = await renderPlaceCard();
        pressButton("Delete");
        expect(store.getState().places).toMatchObject({ items: [], openCardId: null });
    });

    test("Show on globe moves the camera and closes the card", async () => {
        const { store, place } = await renderPlaceCard();
        pressButton("Show on globe");
        expect(store.getState()).toMatchObject({
            globe: { cameraRequest: { lat: place.lat, lon: place.lon } },
            places: { openCardId: null }
        });
    });
});
