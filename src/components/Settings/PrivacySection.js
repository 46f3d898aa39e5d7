import ChevronRight from "lucide-react-native/icons/chevron-right";
import ExternalLink from "lucide-react-native/icons/external-link";
import { useDispatch, useSelector } from "react-redux";

import SettingRow from "@/components/Common/SettingRow";
import useServices from "@/hooks/useServices";
import { requestLocation } from "@/state/thunks/locationThunks";

import SettingsSection from "./SettingsSection";

const STATUSES = {
    granted: {
        label: "Allowed",
        footer: "Used only to center the globe and get your forecast."
    },
    denied: {
        label: "Not allowed",
        footer: "Allow it in your phone’s settings to center on you."
    },
    undetermined: {
        label: "Not asked yet",
        footer: "Optional. Tap to allow it and center the globe on you."
    }
};

const PrivacySection = () => {
    const dispatch = useDispatch();
    const { systemSettings } = useServices();
    const permission = useSelector((state) => state.location.permission);
    const { label, footer } = STATUSES[permission];

    // iOS lists the permission in its settings only after the first prompt.
    const action =
        permission === "undetermined"
            ? {
                  icon: ChevronRight,
                  accessibilityHint: "Asks to use your location",
                  onPress: () => dispatch(requestLocation())
              }
            : {
                  icon: ExternalLink,
                  accessibilityHint: "Opens your phone’s settings",
                  onPress: () => systemSettings.open()
              };

    return (
        <SettingsSection title="Privacy" footer={footer}>
            <SettingRow label="Location" value={label} {...action} />
        </SettingsSection>
    );
};

export default PrivacySection;
