import { act, fireEvent, screen } from "@testing-library/react-native";

import LocateButton from "@/components/Pins/LocateButton";
import { permissionRead } from "@/state/reducers/locationReducer";

import { createFakeLocationService } from "../../../dev/standIns/createFakeLocationService";
import { KANSAS } from "../../support/createPlaces";
import { pressButton } from "../../support/pressButton";
import { renderWithStore } from "../../support/renderWithStore";

const getButton = () => screen.getByRole("button", { name: "Center on my location" });

const renderAndPress = async ({ actions, ...options } = {}) => {
    const locationService = createFakeLocationService({ position: KANSAS, ...options });
    const result = renderWithStore(<LocateButton />, {
        services: { locationService },
        actions
    });
    await act(() => fireEvent.press(getButton()));
    return result;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a press prompts and centers the camera", async () => {
    const { store } = await renderAndPress();

    expect(store.getState().globe.cameraRequest).toMatchObject(KANSAS);
});

test("the button is busy until the first position arrives", async () => {
    await renderAndPress({ readResult: "pending" });

    expect(getButton()).toBeBusy();
});

test("after a final denial, a press leads to the system settings", async () => {
    const { services } = await renderAndPress({
        actions: [permissionRead({ permission: "denied", canAskAgain: false })]
    });

    pressButton("Open settings");

    expect(services.systemSettings.open).toHaveBeenCalledTimes(1);
});

test("after a denial that Android lets the app repeat, a press prompts", async () => {
    const { services } = await renderAndPress({
        actions: [permissionRead({ permission: "denied", canAskAgain: true })]
    });

    expect(services.locationService.promptCount).toBe(1);
});
