import { router } from "expo-router";
import Telescope from "lucide-react-native/icons/telescope";
import { useSelector } from "react-redux";

import MessageScreen from "@/components/Common/MessageScreen";

const NotFoundScreen = () => {
    const isOnboarded = useSelector((state) => state.settings.onboarded);

    return (
        <MessageScreen
            icon={Telescope}
            title="Nothing to see here"
            message="That link doesn’t lead anywhere in Skyspool."
            actionLabel="Go to the globe"
            onAction={() => router.dismissTo(isOnboarded ? "/" : "/onboarding")}
        />
    );
};

export default NotFoundScreen;
