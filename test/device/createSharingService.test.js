import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { createSharingService } from "@/services/device/createSharingService";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

afterEach(() => {
    jest.restoreAllMocks();
});

test("shares the file as an MP4", async () => {
    await createSharingService().shareVideo("file:///video.mp4");

    expect(shareAsync).toHaveBeenCalledWith(
        "file:///video.mp4",
        expect.objectContaining({ mimeType: "video/mp4" })
    );
});

test.each([
    ["android", true],
    ["ios", false]
])("on %s, isFileReadAfterSharing is %s", (platform, isFileReadAfterSharing) => {
    jest.replaceProperty(Platform, "OS", platform);

    expect(createSharingService()).toMatchObject({ isFileReadAfterSharing });
});
