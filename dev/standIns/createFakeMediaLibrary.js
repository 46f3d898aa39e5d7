/**
 * Records saved videos in `savedUris`. Controls, as options or as fields:
 * isPermissionGranted, and errorMessage, with which saveVideo then rejects.
 */
export const createFakeMediaLibrary = ({ fileSystem, ...controls }) => {
    const mediaLibrary = {
        isPermissionGranted: true,
        errorMessage: null,
        ...controls,
        savedUris: [],

        requestAddPermission: async () => mediaLibrary.isPermissionGranted,

        saveVideo: async (uri) => {
            if (!mediaLibrary.isPermissionGranted) {
                throw new Error("saveVideo needs the add permission");
            }
            if (mediaLibrary.errorMessage) throw new Error(mediaLibrary.errorMessage);
            if (!(await fileSystem.exists(uri))) throw new Error(`${uri} does not exist`);
            mediaLibrary.savedUris.push(uri);
        }
    };
    return mediaLibrary;
};
