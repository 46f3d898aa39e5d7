import { StyleSheet, View } from "react-native";

import AppText from "@/components/Common/AppText";
import Card from "@/components/Common/Card";
import Touchable from "@/components/Common/Touchable";
import useAnnouncement from "@/hooks/useAnnouncement";
import { TOUCH_TARGET_SIZE, colors, spacing } from "@/theme";

const StatusMessage = ({ icon: Icon, isCaution = false, title, message, onRetry }) => {
    useAnnouncement(title);

    return (
        <Card style={styles.card}>
            <View accessible style={styles.content}>
                <Icon
                    size={24}
                    color={isCaution ? colors.caution : colors.secondaryText}
                />
                <View style={styles.texts}>
                    <AppText variant="label" color={isCaution ? "caution" : "text"}>
                        {title}
                    </AppText>
                    <AppText variant="secondary" color="secondaryText">
                        {message}
                    </AppText>
                </View>
            </View>
            {onRetry && (
                <Touchable onPress={onRetry} style={styles.retry}>
                    <AppText variant="label" color="accent">
                        Try again
                    </AppText>
                </Touchable>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "flex-end",
        columnGap: spacing.small,
        paddingVertical: spacing.medium
    },
    content: {
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: 220,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.medium
    },
    texts: { flex: 1 },
    retry: { minHeight: TOUCH_TARGET_SIZE, justifyContent: "center" }
});

export default StatusMessage;
