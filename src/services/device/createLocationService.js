import * as Location from "expo-location";

const convertPermission = ({ status, canAskAgain }) => ({
    permission: status,
    canAskAgain
});

export const createLocationService = () => ({
    /** Resolves to { permission: "undetermined" | "granted" | "denied", canAskAgain }. */
    getPermission: async () =>
        convertPermission(await Location.getForegroundPermissionsAsync()),

    /** Prompts unless access is granted or the system refuses. Resolves as getPermission. */
    requestPermission: async () => {
        // On Android a repeated request pauses the activity, and asks a user who chose
        // approximate location to change to precise.
        const response = await Location.getForegroundPermissionsAsync();
        if (response.granted) return convertPermission(response);
        return convertPermission(await Location.requestForegroundPermissionsAsync());
    },

    /**
     * Resolves to { lat, lon }, accurate to about 100 m. It can stay pending, so the
     * caller applies a timeout. With `canShowDialog`, Android may ask the user to turn
     * on location services.
     */
    getPosition: async ({ canShowDialog }) => {
        const { coords } = await Location.getCurrentPositionAsync({
            accuracy: Location.Accuracy.Balanced,
            mayShowUserSettingsDialog: canShowDialog
        });
        return { lat: coords.latitude, lon: coords.longitude };
    }
});
