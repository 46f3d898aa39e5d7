import { useState } from "react";

import useBackHandler from "@/hooks/useBackHandler";

import DisclaimerStep from "./DisclaimerStep";
import LocationStep from "./LocationStep";

const OnboardingScreen = () => {
    const [isDisclaimerAccepted, setIsDisclaimerAccepted] = useState(false);

    useBackHandler(isDisclaimerAccepted, () => setIsDisclaimerAccepted(false));

    if (isDisclaimerAccepted) return <LocationStep />;
    return <DisclaimerStep onAccept={() => setIsDisclaimerAccepted(true)} />;
};

export default OnboardingScreen;
