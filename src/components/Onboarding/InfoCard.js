import { StyleSheet, View } from "react-native";

import AppText from "@/components/Common/AppText";
import Card from "@/components/Common/Card";
import { colors, spacing } from "@/theme";

/** `iconColor` is a key of `colors`. */
const InfoCard = ({ icon: Icon, iconColor, title, message }) => (
    <Card accessible style={styles.card}>
        <Icon size={22} color={colors[iconColor]} />
        <View style={styles.text}>
            <AppText variant="label">{title}</AppText>
            <AppText color="secondaryText">{message}</AppText>
        </View>
    </Card>
);

const styles = StyleSheet.create({
    card: { flexDirection: "row", gap: spacing.medium },
    text: { flex: 1, gap: spacing.tiny }
});

export default InfoCard;
