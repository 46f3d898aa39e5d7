/**
 * Records what would reach the system share sheet in `sharedUris`. Controls, as options
 * or as fields: isFileReadAfterSharing (true on Android) and isFailing.
 */
export const createFakeSharingService = ({ fileSystem, ...controls }) => {
    const sharingService = {
        isFileReadAfterSharing: false,
        isFailing: false,
        ...controls,
        sharedUris: [],

        shareVideo: async (uri) => {
            if (sharingService.isFailing) throw new Error("isFailing is set");
            if (!(await fileSystem.exists(uri))) throw new Error(`${uri} does not exist`);
            sharingService.sharedUris.push(uri);
        }
    };
    return sharingService;
};
