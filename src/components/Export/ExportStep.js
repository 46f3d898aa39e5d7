import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import AppText from "@/components/Common/AppText";
import { colors, spacing } from "@/theme";

const ICON_SIZE = 20;

const SPOKEN_STATUSES = { done: "done", current: "in progress", pending: "waiting" };

const ExportStep = ({ label, status }) => (
    <View
        accessible
        aria-label={`${label}, ${SPOKEN_STATUSES[status]}`}
        style={styles.row}
    >
        {status === "done" && <CircleCheck size={ICON_SIZE} color={colors.accent} />}
        {status === "current" && <ActivityIndicator aria-hidden color={colors.accent} />}
        {status === "pending" && <Circle size={ICON_SIZE} color={colors.selected} />}
        <AppText
            color={status === "current" ? "text" : "secondaryText"}
            style={styles.label}
        >
            {label}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.medium },
    label: { flex: 1 }
});

export default ExportStep;
