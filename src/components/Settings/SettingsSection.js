import { StyleSheet, View } from "react-native";

import AppText from "@/components/Common/AppText";
import Card from "@/components/Common/Card";
import { spacing } from "@/theme";

const SettingsSection = ({ title, footer, children }) => (
    <View style={styles.section}>
        <AppText
            role="heading"
            variant="secondaryLabel"
            color="secondaryText"
            style={styles.text}
        >
            {title}
        </AppText>
        <Card hasSeparators>{children}</Card>
        {Boolean(footer) && (
            <AppText variant="secondary" color="secondaryText" style={styles.text}>
                {footer}
            </AppText>
        )}
    </View>
);

const styles = StyleSheet.create({
    section: { gap: spacing.small },
    text: { paddingHorizontal: spacing.tiny }
});

export default SettingsSection;
