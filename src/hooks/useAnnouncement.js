import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Has a screen reader speak `message` when it appears or changes; null is silent.
 * On a phone, role="alert" announces nothing, and aria-live works on Android only.
 */
const useAnnouncement = (message) => {
    useEffect(() => {
        if (message) AccessibilityInfo.announceForAccessibility(message);
    }, [message]);
};

export default useAnnouncement;
