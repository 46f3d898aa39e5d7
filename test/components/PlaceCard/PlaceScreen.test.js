import { fireEvent, screen } from "@testing-library/react-native";
import { router, useLocalSearchParams } from "expo-router";

import PlaceScreen from "@/components/PlaceCard/PlaceScreen";
import { placesRestored } from "@/state/reducers/placesReducer";

import { createFakeWeatherService } from "../../support/createFakeWeatherService";
import { createPlaces } from "../../support/createPlaces";
import { advanceClock, setUpFakeClock } from "../../support/renderPlaceCard";
import { renderWithStore } from "../../support/renderWithStore";

jest.mock("expo-router", () => ({
    router: { dismissTo: jest.fn() },
    useLocalSearchParams: jest.fn()
}));

setUpFakeClock();
beforeEach(() => router.dismissTo.mockClear());

const renderScreen = async (id) => {
    useLocalSearchParams.mockReturnValue({ id });
    renderWithStore(<PlaceScreen />, {
        services: { weatherService: createFakeWeatherService() },
        actions: [placesRestored(createPlaces(["Farm"]))]
    });
    await advanceClock(0);
};

test.each([
    ["Back to Places", "/places"],
    ["Delete", "/places"],
    ["Show on globe", "/"]
])("%s leads to %s", async (name, expectedRoute) => {
    await renderScreen("place-0");
    fireEvent.press(screen.getByRole("button", { name }));
    expect(router.dismissTo).toHaveBeenCalledWith(expectedRoute);
});

test("a deleted Place stays on the screen while it closes", async () => {
    await renderScreen("place-0");
    fireEvent.press(screen.getByRole("button", { name: "Delete" }));
    expect(screen.getByText("Farm")).toBeOnTheScreen();
});

test.each(["unknown", "constructor"])(
    "the unknown id %s leads back to Places",
    async (id) => {
        await renderScreen(id);
        expect(screen.getByText("Place not found")).toBeOnTheScreen();
        fireEvent.press(screen.getByRole("button", { name: "See your places" }));
        expect(router.dismissTo).toHaveBeenCalledWith("/places");
    }
);
