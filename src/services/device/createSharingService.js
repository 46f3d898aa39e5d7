import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

export const createSharingService = () => ({
    // Android hands the receiving app a content URI, which it can open at any later time.
    isFileReadAfterSharing: Platform.OS === "android",

    shareVideo: (uri) =>
        shareAsync(uri, {
            mimeType: "video/mp4",
            UTI: "public.mpeg-4",
            dialogTitle: "Share this loop"
        })
});
