import { StyleSheet, View } from "react-native";

import AppText from "@/components/Common/AppText";

const SunEvent = ({ label, text, dayNote }) => (
    <View style={styles.event}>
        <AppText variant="secondary" color="secondaryText">
            {label}
        </AppText>
        <AppText variant="secondaryLabel">{text}</AppText>
        {Boolean(dayNote) && (
            <AppText variant="caption" color="secondaryText">
                {dayNote}
            </AppText>
        )}
    </View>
);

const styles = StyleSheet.create({
    event: { alignItems: "center" }
});

export default SunEvent;
