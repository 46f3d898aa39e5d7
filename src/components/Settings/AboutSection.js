import Constants from "expo-constants";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";

import SettingRow from "@/components/Common/SettingRow";

import CreditsSheet from "./CreditsSheet";
import DisclaimerSheet from "./DisclaimerSheet";
import SettingsSection from "./SettingsSection";

const AboutSection = () => {
    const [openSheet, setOpenSheet] = useState(null);
    const closeSheet = () => setOpenSheet(null);

    return (
        <>
            <SettingsSection title="About">
                <SettingRow
                    label="Data credits"
                    icon={ChevronRight}
                    onPress={() => setOpenSheet("credits")}
                />
                <SettingRow
                    label="Disclaimer"
                    icon={ChevronRight}
                    onPress={() => setOpenSheet("disclaimer")}
                />
                <SettingRow
                    accessible
                    label="Version"
                    value={Constants.expoConfig.version}
                />
            </SettingsSection>
            <CreditsSheet isOpen={openSheet === "credits"} onClose={closeSheet} />
            <DisclaimerSheet isOpen={openSheet === "disclaimer"} onClose={closeSheet} />
        </>
    );
};

export default AboutSection;
