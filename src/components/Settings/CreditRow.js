import ExternalLink from "lucide-react-native/icons/external-link";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/Common/AppText";
import Touchable from "@/components/Common/Touchable";
import { colors, spacing } from "@/theme";

const CreditRow = ({ name, description, onPress }) => (
    <Touchable role="link" onPress={onPress} style={styles.row}>
        <View style={styles.text}>
            <AppText variant="label">{name}</AppText>
            <AppText variant="secondary" color="secondaryText">
                {description}
            </AppText>
        </View>
        <ExternalLink size={18} color={colors.secondaryText} />
    </Touchable>
);

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.medium,
        paddingVertical: spacing.medium
    },
    text: { flex: 1 }
});

export default CreditRow;
