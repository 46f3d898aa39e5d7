import { screen } from "@testing-library/react-native";

import PinHint from "@/components/Pins/PinHint";
import { addDevicePlace, requestPin, savePin } from "@/state/thunks/placeThunks";

import { KANSAS } from "../../support/createPlaces";
import { pressButton } from "../../support/pressButton";
import { renderWithStore } from "../../support/renderWithStore";

const queryHint = () => screen.queryByText("Long-press to pin a place");

test("the hint is shown until a pin exists, also with a device Place", () => {
    renderWithStore(<PinHint />, { actions: [addDevicePlace(KANSAS)] });

    expect(queryHint()).toBeOnTheScreen();
});

test("the first pin hides the hint", () => {
    renderWithStore(<PinHint />, { actions: [requestPin(KANSAS), savePin("Farm")] });

    expect(queryHint()).toBeNull();
});

test("the hint can be dismissed", () => {
    renderWithStore(<PinHint />);

    pressButton("Dismiss tip");

    expect(queryHint()).toBeNull();
});
