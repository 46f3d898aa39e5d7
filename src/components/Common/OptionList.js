import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "@/theme";

import AppText from "./AppText";
import Card from "./Card";
import Touchable from "./Touchable";

/** A single choice among `options`, each `{ value, label, description }`. */
const OptionList = ({ label, options, value, onChange }) => (
    <Card hasSeparators role="radiogroup" aria-label={label}>
        {options.map((option) => (
            <Touchable
                key={option.label}
                role="radio"
                aria-checked={option.value === value}
                onPress={() => onChange(option.value)}
                style={styles.option}
            >
                <View style={styles.text}>
                    <AppText variant="label">{option.label}</AppText>
                    <AppText variant="secondary" color="secondaryText">
                        {option.description}
                    </AppText>
                </View>
                {option.value === value && <Check size={20} color={colors.accent} />}
            </Touchable>
        ))}
    </Card>
);

const styles = StyleSheet.create({
    option: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.medium,
        paddingVertical: spacing.medium
    },
    text: { flex: 1 }
});

export default OptionList;
