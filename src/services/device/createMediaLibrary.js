import { Asset, requestPermissionsAsync } from "expo-media-library";

const IS_WRITE_ONLY = true;

export const createMediaLibrary = () => ({
    /** Resolves whether the app may add to the photo library. It never asks to read. */
    requestAddPermission: async () => {
        const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY, []);
        return granted;
    },

    saveVideo: async (uri) => {
        await Asset.create(uri);
    }
});
