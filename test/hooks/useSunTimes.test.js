import { screen } from "@testing-library/react-native";

import { connectivityChanged } from "@/state/reducers/networkReducer";
import { selectWeather, sunTimesComputed } from "@/state/reducers/weatherReducer";
import { MINUTE_MS } from "@/utils/durations";

import { advanceTime, installFakeClock } from "../support/fakeClock";
import { NOW } from "../support/nwsBodies";
import { renderPlaceCard } from "../support/renderPlaceCard";

installFakeClock(NOW);

test("the sun times cached for the local date are shown", async () => {
    const { place, dispatch } = await renderPlaceCard();
    const sun = {
        sunrise: "2026-06-02T14:41:00.000Z",
        sunset: null,
        civilBegin: null,
        civilEnd: null
    };
    await dispatch(sunTimesComputed({ placeId: place.id, sun, localDate: "2026-06-02" }));
    expect(screen.getByText("9:41 AM")).toBeOnTheScreen();
});

test("the cached sun times change at the Place's midnight, also offline", async () => {
    jest.setSystemTime(Date.parse("2026-06-02T23:59:30-05:00"));
    const { place, store, dispatch } = await renderPlaceCard();
    const getCache = () => selectWeather(store.getState(), place.id);
    expect(getCache().sunFetchedDate).toBe("2026-06-02");

    await dispatch(connectivityChanged(false));
    await advanceTime(MINUTE_MS);
    expect(getCache()).toMatchObject({
        sunFetchedDate: "2026-06-03",
        sun: { sunrise: expect.stringMatching(/^2026-06-03/) }
    });
});
