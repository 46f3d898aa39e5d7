import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { useDispatch } from "react-redux";

import Button from "@/components/Common/Button";
import useAnnouncement from "@/hooks/useAnnouncement";
import { settingsChanged } from "@/state/reducers/settingsReducer";
import { requestLocation } from "@/state/thunks/locationThunks";

import InfoCard from "./InfoCard";
import OnboardingPage from "./OnboardingPage";

const TITLE = "See your own sky";

const LocationStep = () => {
    const dispatch = useDispatch();
    const [isPrompting, setIsPrompting] = useState(false);

    useAnnouncement(TITLE);

    const finishOnboarding = () => dispatch(settingsChanged({ onboarded: true }));

    const handleAllow = async () => {
        setIsPrompting(true);
        await dispatch(requestLocation());
        finishOnboarding();
    };

    return (
        <OnboardingPage
            title={TITLE}
            subtitle="Allow location to open the globe where you are, or drop a pin anywhere."
            hasLocationMarker
            card={
                <InfoCard
                    icon={ShieldCheck}
                    iconColor="accent"
                    title="Never linked to you"
                    message="Your location leaves this phone only to get a forecast, with no name or ID."
                />
            }
        >
            <Button label="Allow" isDisabled={isPrompting} onPress={handleAllow} />
            <Button label="Not now" variant="plain" onPress={finishOnboarding} />
        </OnboardingPage>
    );
};

export default LocationStep;
