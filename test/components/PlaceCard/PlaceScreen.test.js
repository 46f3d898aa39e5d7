import { fireEvent, screen } from "@testing-library/react-native";
import { router, useLocalSearchParams } from "expo-router";

import PlaceScreen from "@/components/PlaceCard/PlaceScreen";
import { placesRestored } from "@/state/reducers/placesReducer";

import { createFakeWeatherService } from "../../support/createFakeWeatherService";
import { createPlaces } from "../../support/createPlaces";
import { advanceTime, installFakeClock } from "../../support/fakeClock";
import { NOW } from "../../support/nwsBodies";
import { pressButton } from "../../support/pressButton";
import { renderWithStore } from "../../support/renderWithStore";

jest.mock("expo-router", () => ({
    router: { dismissTo: jest.fn() },
    useLocalSearchParams: jest.fn()
}));

installFakeClock(NOW);
beforeEach(() => router.dismissTo.mockClear());

const renderScreen = async (id) => {
    useLocalSearchParams.mockReturnValue({ id });
    renderWithStore(<PlaceScreen />, {
        services: { weatherService: createFakeWeatherService() },
        actions: [placesRestored(createPlaces(["Farm"]))]
    });
    await advanceTime(0);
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
    pressButton("Delete");
    expect(screen.getByText("Farm")).toBeOnTheScreen();
});

test.each(["unknown", "constructor"])(
    "the unknown id %s leads back to Places",
    async (id) => {
        await renderScreen(id);
        expect(screen.getByText("Place not found")).toBeOnTheScreen();
        pressButton("See your places");
        expect(router.dismissTo).toHaveBeenCalledWith("/places");
    }
);
