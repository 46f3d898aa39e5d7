import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "@/theme";

/** With `hasSeparators`, each child is a row and supplies its own vertical padding. */
const Card = ({ hasSeparators = false, style, children, ...props }) => (
    <View style={[styles.card, hasSeparators && styles.list, style]} {...props}>
        {Children.toArray(children).map((child, index) => (
            <Fragment key={child.key}>
                {hasSeparators && index > 0 && <View style={styles.separator} />}
                {child}
            </Fragment>
        ))}
    </View>
);

const styles = StyleSheet.create({
    card: {
        padding: spacing.gutter,
        borderRadius: radii.card,
        backgroundColor: colors.card
    },
    list: { paddingVertical: 0 },
    separator: { height: 1, backgroundColor: colors.separator }
});

export default Card;
