import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Android calls the handler that was enabled last, which is the top sheet's. */
const useBackHandler = (isEnabled, onBack) => {
    const handleBack = useEffectEvent(onBack);

    useEffect(() => {
        if (!isEnabled || Platform.OS !== "android") return;
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            handleBack();
            return true;
        });
        return () => subscription.remove();
    }, [isEnabled]);
};

export default useBackHandler;
