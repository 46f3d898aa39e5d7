import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import NotFoundScreen from "@/components/Navigation/NotFoundScreen";
import { settingsChanged } from "@/state/reducers/settingsReducer";

import { pressButton } from "../../support/pressButton";
import { renderWithStore } from "../../support/renderWithStore";

jest.mock("expo-router", () => ({ router: { dismissTo: jest.fn() } }));

test("an unknown route has a heading", () => {
    renderWithStore(<NotFoundScreen />);

    expect(screen.getByRole("heading")).toHaveTextContent("Nothing to see here");
});

test.each([
    [true, "/"],
    [false, "/onboarding"]
])("with onboarded %s, the button leads to %s", (onboarded, expectedRoute) => {
    renderWithStore(<NotFoundScreen />, { actions: [settingsChanged({ onboarded })] });

    pressButton("Go to the globe");

    expect(router.dismissTo).toHaveBeenLastCalledWith(expectedRoute);
});
