import { StyleSheet, View } from "react-native";

import AppText from "@/components/Common/AppText";
import Touchable from "@/components/Common/Touchable";
import { colors, spacing } from "@/theme";

const ICON_SIZE = 18;

/** A pressable row with two lines. `iconColor` is a key of `colors`. */
const DetailRow = ({ title, description, icon: Icon, iconColor, ...props }) => (
    <Touchable style={styles.row} {...props}>
        <View style={styles.text}>
            <AppText>{title}</AppText>
            <AppText variant="secondary" color="secondaryText">
                {description}
            </AppText>
        </View>
        <View style={styles.icon}>
            {Icon && <Icon size={ICON_SIZE} color={colors[iconColor]} />}
        </View>
    </Touchable>
);

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.medium,
        paddingVertical: spacing.medium
    },
    text: { flex: 1 },
    icon: { width: ICON_SIZE }
});

export default DetailRow;
