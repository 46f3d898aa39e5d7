import { ScrollView, StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "@/theme";

import AppText from "./AppText";
import Button from "./Button";

/** Fills its parent with an icon, a message and an optional action. */
const MessageScreen = ({ icon: Icon, title, message, actionLabel, onAction }) => (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
        <View style={styles.icon}>
            <Icon size={36} color={colors.accent} strokeWidth={1.75} />
        </View>
        <AppText role="heading" variant="sheetTitle" style={styles.text}>
            {title}
        </AppText>
        {Boolean(message) && (
            <AppText color="secondaryText" style={styles.text}>
                {message}
            </AppText>
        )}
        {Boolean(actionLabel) && (
            <Button label={actionLabel} onPress={onAction} style={styles.action} />
        )}
    </ScrollView>
);

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.screen },
    content: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.small,
        paddingHorizontal: 32,
        paddingVertical: 64
    },
    icon: {
        marginBottom: spacing.medium,
        padding: spacing.large,
        borderRadius: radii.pill,
        backgroundColor: colors.card
    },
    text: { textAlign: "center" },
    action: { marginTop: spacing.gutter }
});

export default MessageScreen;
