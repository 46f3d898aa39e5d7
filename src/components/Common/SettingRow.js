import { StyleSheet, View } from "react-native";

import { colors, spacing } from "@/theme";

import AppText from "./AppText";
import Touchable from "./Touchable";

/** A label with a control (`children`), or with a `value` and `icon` when pressable. */
const SettingRow = ({ label, value, icon: Icon, onPress, children, ...props }) => {
    const Container = onPress ? Touchable : View;

    return (
        <Container style={styles.row} onPress={onPress} {...props}>
            <AppText style={styles.label}>{label}</AppText>
            <View style={styles.accessory}>
                {Boolean(value) && (
                    <AppText color="secondaryText" style={styles.label}>
                        {value}
                    </AppText>
                )}
                {Icon && <Icon size={18} color={colors.secondaryText} />}
                {children}
            </View>
        </Container>
    );
};

const styles = StyleSheet.create({
    row: {
        minHeight: 54,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        alignContent: "center",
        justifyContent: "space-between",
        columnGap: spacing.medium,
        paddingVertical: 5
    },
    label: { flexShrink: 1 },
    accessory: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 }
});

export default SettingRow;
