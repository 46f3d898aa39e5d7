import { screen } from "@testing-library/react-native";

import env from "@/env";
import { connectivityChanged } from "@/state/reducers/networkReducer";
import { DAY_MS, MINUTE_MS } from "@/utils/durations";

import { LYON } from "../../support/createPlaces";
import { advanceTime, installFakeClock } from "../../support/fakeClock";
import { NOW } from "../../support/nwsBodies";
import { pressButton } from "../../support/pressButton";
import { renderPlaceCard } from "../../support/renderPlaceCard";

installFakeClock(NOW);

test("a skeleton and the sun times show while loading", async () => {
    await renderPlaceCard({ weatherOptions: { isPaused: true } });
    expect(screen.getByLabelText("Loading the forecast")).toBeOnTheScreen();
    expect(screen.getByText("Sunrise")).toBeOnTheScreen();
});

test("fresh weather has no Last updated label", async () => {
    await renderPlaceCard();
    expect(screen.queryByText(/Last updated/)).toBeNull();
});

test("a Place abroad has only sun times, in its own zone", async () => {
    await renderPlaceCard({ fields: LYON });
    expect(screen.getByText("Forecast not available here")).toBeOnTheScreen();
    expect(screen.getByRole("img")).toHaveAccessibleName(
        /Sunrise 5:5\d AM, Sunset 9:2\d PM/
    );
});

test("offline, the cache shows with its time", async () => {
    const { dispatch } = await renderPlaceCard();
    await dispatch(connectivityChanged(false));
    expect(screen.getByText("Last updated 2:30 PM")).toBeOnTheScreen();
    expect(screen.getByTestId("current-conditions")).toBeOnTheScreen();
});

test("a cache from another day shows with that day", async () => {
    const { dispatch } = await renderPlaceCard();
    await dispatch(connectivityChanged(false));
    jest.setSystemTime(Date.now() + DAY_MS);
    await advanceTime(MINUTE_MS);
    expect(screen.getByText("Last updated Tue 2:30 PM")).toBeOnTheScreen();
});

test("after a failed refresh, the cache shows with its time", async () => {
    const { weatherService } = await renderPlaceCard();
    weatherService.setFailing(true);
    await advanceTime(env.FORECAST_MAX_AGE_MS);
    expect(screen.getByText("Last updated 2:30 PM")).toBeOnTheScreen();
    expect(screen.getByTestId("forecast-days")).toBeOnTheScreen();
});

test("an old cache shows with its time while it is refreshed", async () => {
    const { weatherService } = await renderPlaceCard();
    weatherService.pause();
    jest.setSystemTime(Date.now() + DAY_MS);
    await advanceTime(MINUTE_MS);
    expect(screen.getByText("Updating…")).toBeOnTheScreen();
});

test("Try again loads the weather after a failure with nothing saved", async () => {
    const { weatherService } = await renderPlaceCard({
        weatherOptions: { isFailing: true }
    });
    expect(screen.getByText("Couldn’t load the forecast")).toBeOnTheScreen();
    weatherService.setFailing(false);
    pressButton("Try again");
    expect(await screen.findByTestId("current-conditions")).toBeOnTheScreen();
});

test("offline with nothing saved says when the forecast will load", async () => {
    await renderPlaceCard({ actions: [connectivityChanged(false)] });
    expect(
        screen.getByText("The forecast will load when you reconnect.")
    ).toBeOnTheScreen();
});

test("a partial answer shows what arrived and names what did not", async () => {
    await renderPlaceCard({ weatherOptions: { overrides: { hourlyPop: [] } } });
    expect(screen.getByTestId("forecast-days")).toBeOnTheScreen();
    expect(
        screen.getByLabelText("The chance of rain is not available right now.")
    ).toBeOnTheScreen();
});
