const KANSAS_CITY = { lat: 39.0997, lon: -94.5786 };

/**
 * `promptAnswer` is the permission that the prompt results in. `readResult` is
 * "position", "error" or "pending" (the read never settles).
 */
export const createFakeLocationService = ({
    permission = "undetermined",
    promptAnswer = "granted",
    position = KANSAS_CITY,
    readResult = "position"
} = {}) => {
    const service = {
        permission,
        promptAnswer,
        position,
        readResult,
        promptCount: 0,
        readCount: 0,

        /** Simulates a change in the system settings. */
        setPermission: (nextPermission) => {
            service.permission = nextPermission;
        },

        getPermission: async () => ({
            permission: service.permission,
            canAskAgain: service.permission !== "denied"
        }),

        requestPermission: async () => {
            if (service.permission === "undetermined") {
                service.promptCount += 1;
                service.permission = service.promptAnswer;
            }
            return service.getPermission();
        },

        getPosition: async () => {
            service.readCount += 1;
            if (service.permission !== "granted") {
                throw new Error(`Location permission is "${service.permission}"`);
            }
            if (service.readResult === "error") {
                throw new Error("Current position is unavailable");
            }
            if (service.readResult === "pending") {
                return new Promise(() => {});
            }
            return { ...service.position };
        }
    };
    return service;
};
