import { createStore } from "@/state";
import { placesRestored } from "@/state/reducers/placesReducer";
import { selectWeather } from "@/state/reducers/weatherReducer";
import { refreshWeather } from "@/state/thunks/weatherThunks";

import { createFakeWeatherService } from "./createFakeWeatherService";
import { createNumberedPlaces } from "./createPlaces";
import { NOW } from "./nwsBodies";

export const PLACE_ID = "place-0";

/** Gives each test of a file a store with 50 Places, the fake service and a clock at NOW. */
export const setUpWeatherStore = () => {
    const context = {
        advanceClock: (durationMs) => Date.now.mockReturnValue(Date.now() + durationMs),
        getCache: () => selectWeather(context.store.getState(), PLACE_ID),
        refresh: (options) =>
            context.store.dispatch(refreshWeather({ placeId: PLACE_ID, ...options }))
    };

    beforeEach(() => {
        jest.spyOn(Date, "now").mockReturnValue(NOW);
        context.places = createNumberedPlaces(50);
        context.weatherService = createFakeWeatherService();
        context.store = createStore({ weatherService: context.weatherService });
        context.store.dispatch(placesRestored(context.places));
    });

    afterEach(() => jest.restoreAllMocks());

    return context;
};
