import { Asset, requestPermissionsAsync } from "expo-media-library";

import { createMediaLibrary } from "@/services/device/createMediaLibrary";

jest.mock("expo-media-library", () => ({
    Asset: { create: jest.fn() },
    requestPermissionsAsync: jest.fn(async () => ({ granted: true }))
}));

test("requests write-only access and no media type to read", async () => {
    await createMediaLibrary().requestAddPermission();

    expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test("resolves false when the permission is denied", async () => {
    requestPermissionsAsync.mockResolvedValueOnce({ granted: false });

    expect(await createMediaLibrary().requestAddPermission()).toBe(false);
});

test("creates the asset without an album, which would need read access", async () => {
    await createMediaLibrary().saveVideo("file:///video.mp4");

    expect(Asset.create.mock.calls).toEqual([["file:///video.mp4"]]);
});
