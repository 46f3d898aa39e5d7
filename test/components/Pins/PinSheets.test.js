import { fireEvent, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";

import PinSheets from "@/components/Pins/PinSheets";
import { requestPin } from "@/state/thunks/placeThunks";

import { renderWithStore } from "../../support/renderWithStore";

jest.mock("expo-haptics", () => ({
    ImpactFeedbackStyle: { Light: "light" },
    impactAsync: jest.fn(async () => {})
}));

const WICHITA = { lat: 37.69, lon: -97.34 };

let store;

beforeEach(() => {
    impactAsync.mockClear();
    ({ store } = renderWithStore(<PinSheets />, { actions: [requestPin(WICHITA)] }));
});

test("the nearest city is suggested", () => {
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Wichita");
});

test("a dropped pin gives one haptic", () => {
    expect(impactAsync).toHaveBeenCalledTimes(1);
});

test("Save stores the Place at the pin", () => {
    fireEvent.changeText(screen.getByLabelText("Name"), "Farm");

    fireEvent.press(screen.getByText("Save"));

    expect(store.getState().places.items).toMatchObject([{ ...WICHITA, name: "Farm" }]);
});

test("Cancel removes the pin and stores nothing", () => {
    fireEvent.press(screen.getByText("Cancel"));

    expect(store.getState().places).toMatchObject({ items: [], provisionalPin: null });
});
