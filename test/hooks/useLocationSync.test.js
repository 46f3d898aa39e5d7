import { waitFor } from "@testing-library/react-native";

import useLocationSync from "@/hooks/useLocationSync";

import { createFakeLocationService } from "../../dev/standIns/createFakeLocationService";
import { renderWithStore } from "../support/renderWithStore";
import { setAppState } from "../support/setAppState";

const LocationSync = () => {
    useLocationSync();
    return null;
};

const renderSync = (permission) => {
    const locationService = createFakeLocationService({ permission });
    const { store } = renderWithStore(<LocationSync />, {
        services: { locationService }
    });
    return { locationService, getPermission: () => store.getState().location.permission };
};

test("the permission is read at launch", async () => {
    const { getPermission } = renderSync("denied");

    await waitFor(() => expect(getPermission()).toBe("denied"));
});

test("the permission is read again on return from the system settings", async () => {
    const { locationService, getPermission } = renderSync("denied");
    await setAppState("background");
    locationService.setPermission("granted");

    await setAppState("active");

    expect(getPermission()).toBe("granted");
});
