/** Counts in `openCount` how often the system settings would open. */
export const createFakeSystemSettings = () => {
    const systemSettings = {
        openCount: 0,
        open: async () => {
            systemSettings.openCount += 1;
        }
    };
    return systemSettings;
};
