import { hide as hideSplashScreen } from "expo-splash-screen";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import { useEffect } from "react";

import MessageScreen from "@/components/Common/MessageScreen";

const ErrorScreen = ({ retry }) => {
    useEffect(() => {
        hideSplashScreen();
    }, []);

    return (
        <MessageScreen
            icon={CloudAlert}
            title="Something went wrong"
            message="Skyspool hit an unexpected problem. Your places and settings are safe."
            actionLabel="Try again"
            onAction={retry}
        />
    );
};

export default ErrorScreen;
