import ExternalLink from "lucide-react-native/icons/external-link";
import ImageOff from "lucide-react-native/icons/image-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet } from "react-native";

import AppText from "@/components/Common/AppText";
import Touchable from "@/components/Common/Touchable";
import useServices from "@/hooks/useServices";
import { TOUCH_TARGET_SIZE, colors, spacing } from "@/theme";

import ExportMessage from "./ExportMessage";

const FAILURE_DETAILS = {
    storageFull: "Free up some space on your phone, then try again.",
    failed: "Try again, or share the video instead."
};

/** Explains a save that did not succeed; renders nothing for any other status. */
const SaveMessage = ({ saveStatus }) => {
    const { systemSettings } = useServices();

    if (saveStatus in FAILURE_DETAILS) {
        return (
            <ExportMessage
                icon={TriangleAlert}
                color="caution"
                title="The video couldn’t be saved"
                detail={FAILURE_DETAILS[saveStatus]}
            />
        );
    }
    if (saveStatus !== "denied") return null;
    return (
        <ExportMessage
            icon={ImageOff}
            color="caution"
            title="Skyspool needs permission to save"
            detail="Allow it to add to your photos in Settings. You can still share the video."
        >
            <Touchable
                role="link"
                onPress={() => systemSettings.open()}
                style={styles.link}
            >
                <AppText variant="label" color="accent" style={styles.linkLabel}>
                    Open Settings
                </AppText>
                <ExternalLink size={16} color={colors.accent} />
            </Touchable>
        </ExportMessage>
    );
};

const styles = StyleSheet.create({
    link: {
        minHeight: TOUCH_TARGET_SIZE,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.small,
        marginBottom: -spacing.medium
    },
    linkLabel: { flexShrink: 1 }
});

export default SaveMessage;
