import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";

export const triggerHaptic = () => {
    // A device without a vibration motor rejects, and the gesture still succeeds.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
};
