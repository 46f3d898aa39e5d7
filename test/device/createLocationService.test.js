import * as Location from "expo-location";

import { createLocationService } from "@/services/device/createLocationService";

jest.mock("expo-location", () => ({
    Accuracy: jest.requireActual("expo-location/build/Location.types").LocationAccuracy,
    getForegroundPermissionsAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(),
    getCurrentPositionAsync: jest.fn()
}));

const locationService = createLocationService();

beforeEach(() => {
    jest.resetAllMocks();
    Location.getCurrentPositionAsync.mockResolvedValue({
        coords: { latitude: 39.1, longitude: -94.6, altitude: 270, speed: 0 }
    });
});

test("getPermission reads the status without a prompt", async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({
        status: "denied",
        canAskAgain: false
    });

    const response = await locationService.getPermission();

    expect(response).toEqual({ permission: "denied", canAskAgain: false });
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("requestPermission resolves to the answer", async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({
        status: "undetermined",
        granted: false
    });
    Location.requestForegroundPermissionsAsync.mockResolvedValue({
        status: "granted",
        canAskAgain: true
    });

    const response = await locationService.requestPermission();

    expect(response.permission).toBe("granted");
});

test("requestPermission does not prompt again once access is granted", async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({
        status: "granted",
        granted: true
    });

    const response = await locationService.requestPermission();

    expect(response.permission).toBe("granted");
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("getPosition resolves to the coordinates only", async () => {
    const position = await locationService.getPosition({ canShowDialog: true });

    expect(position).toEqual({ lat: 39.1, lon: -94.6 });
});

test("getPosition can suppress Android's location services dialog", async () => {
    await locationService.getPosition({ canShowDialog: false });

    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false
    });
});
