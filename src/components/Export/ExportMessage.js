import { StyleSheet, View } from "react-native";

import AppText from "@/components/Common/AppText";
import Card from "@/components/Common/Card";
import useAnnouncement from "@/hooks/useAnnouncement";
import { colors, spacing } from "@/theme";

/** An outcome, which a screen reader announces. `color` is a key of `colors`. */
const ExportMessage = ({
    icon: Icon,
    color = "secondaryText",
    title,
    detail,
    children
}) => {
    useAnnouncement(title);

    return (
        <Card style={styles.card}>
            <Icon size={20} color={colors[color]} />
            <View style={styles.text}>
                <AppText variant="label">{title}</AppText>
                {Boolean(detail) && <AppText color="secondaryText">{detail}</AppText>}
                {children}
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: "row", gap: spacing.medium },
    text: { flex: 1, gap: spacing.tiny }
});

export default ExportMessage;
