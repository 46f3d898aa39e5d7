import { useKeepAwake } from "expo-keep-awake";

// Deactivation rejects on Android when the activity has already gone.
const OPTIONS = { suppressDeactivateWarnings: true };

/** Keeps the screen on while it is mounted. */
const KeepAwake = () => {
    useKeepAwake(undefined, OPTIONS);
    return null;
};

export default KeepAwake;
