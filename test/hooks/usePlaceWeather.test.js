import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

import env from "@/env";
import usePlaceWeather from "@/hooks/usePlaceWeather";
import { connectivityChanged } from "@/state/reducers/networkReducer";
import { placesRestored } from "@/state/reducers/placesReducer";

import { createFakeWeatherService } from "../support/createFakeWeatherService";
import { createPlaces } from "../support/createPlaces";
import { advanceTime, installFakeClock } from "../support/fakeClock";
import { NOW } from "../support/nwsBodies";
import { renderWithStore } from "../support/renderWithStore";
import { setAppState } from "../support/setAppState";

const [PLACE] = createPlaces(["Farm"]);

installFakeClock(NOW);
beforeEach(() => {
    AppState.currentState = "active";
    AppState.addEventListener.mockClear();
});

const Subscriber = ({ isEnabled }) => {
    usePlaceWeather(PLACE, { isEnabled });
    return null;
};

const renderSubscriber = async ({ isEnabled = true, actions = [] } = {}) => {
    const weatherService = createFakeWeatherService();
    const result = renderWithStore(<Subscriber isEnabled={isEnabled} />, {
        services: { weatherService },
        actions: [placesRestored([PLACE]), ...actions]
    });
    await advanceTime(0);
    return { ...result, requests: weatherService.requests };
};

test("nothing is requested without isEnabled", async () => {
    const { requests } = await renderSubscriber({ isEnabled: false });
    expect(requests).toHaveLength(0);
});

test("the weather is requested again when its cache expires", async () => {
    const { requests } = await renderSubscriber();
    await advanceTime(env.FORECAST_MAX_AGE_MS);
    expect(requests).toHaveLength(2);
});

test("an expired cache is refreshed on foreground, not in the background", async () => {
    const { requests } = await renderSubscriber();
    await setAppState("background");
    await advanceTime(2 * env.FORECAST_MAX_AGE_MS);
    expect(requests).toHaveLength(1);
    await setAppState("active");
    expect(requests).toHaveLength(2);
});

test("the weather is requested on reconnection", async () => {
    const { requests, store } = await renderSubscriber({
        actions: [connectivityChanged(false)]
    });
    await act(async () => store.dispatch(connectivityChanged(true)));
    expect(requests).toHaveLength(1);
});

test("nothing is requested after unmounting", async () => {
    const { requests, unmount } = await renderSubscriber();
    unmount();
    await advanceTime(env.FORECAST_MAX_AGE_MS);
    expect(requests).toHaveLength(1);
});
