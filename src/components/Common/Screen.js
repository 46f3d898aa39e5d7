import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TAB_BAR_HEIGHT, colors, spacing } from "@/theme";

import AppText from "./AppText";

/** A tab's page, clear of the status bar and the tab bar: `title` and `children`. */
const Screen = ({ title, accessory, children }) => {
    const insets = useSafeAreaInsets();

    return (
        <View
            style={[
                styles.screen,
                { paddingTop: insets.top, paddingBottom: insets.bottom + TAB_BAR_HEIGHT }
            ]}
        >
            {Boolean(title) && (
                <View style={styles.header}>
                    <AppText role="heading" variant="title">
                        {title}
                    </AppText>
                    {accessory}
                </View>
            )}
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.screen },
    header: {
        flexDirection: "row",
        alignItems: "baseline",
        justifyContent: "space-between",
        paddingHorizontal: spacing.gutter,
        paddingTop: spacing.gutter,
        paddingBottom: spacing.medium
    }
});

export default Screen;
