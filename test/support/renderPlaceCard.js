import { act } from "@testing-library/react-native";

import PlaceCardSheet from "@/components/PlaceCard/PlaceCardSheet";
import { cardOpened, placesRestored } from "@/state/reducers/placesReducer";

import { createFakeWeatherService } from "./createFakeWeatherService";
import { createPlaces } from "./createPlaces";
import { advanceTime } from "./fakeClock";
import { renderWithStore } from "./renderWithStore";

/** Opens the sheet of one Place, which is "Farm" in Kansas unless `fields` say otherwise. */
export const renderPlaceCard = async ({
    fields = {},
    weatherOptions,
    actions = []
} = {}) => {
    const [place] = createPlaces([fields]);
    const weatherService = createFakeWeatherService(weatherOptions);
    const { store } = renderWithStore(<PlaceCardSheet />, {
        services: { weatherService },
        actions: [placesRestored([place]), cardOpened(place.id), ...actions]
    });
    await advanceTime(0);
    const dispatch = (action) => act(async () => void store.dispatch(action));
    return { place, store, weatherService, dispatch };
};
