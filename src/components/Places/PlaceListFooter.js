import { StyleSheet, View } from "react-native";

import AppText from "@/components/Common/AppText";
import { spacing } from "@/theme";

import AddLocationButton from "./AddLocationButton";

const PlaceListFooter = ({ placeCount }) => (
    <View style={styles.footer}>
        <AddLocationButton variant="plain" />
        <AppText variant="secondary" color="secondaryText" style={styles.hint}>
            {placeCount === 1
                ? "Long-press the globe to add another place."
                : "Hold a place to move it. Swipe left to delete."}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    footer: { paddingHorizontal: spacing.large },
    hint: { marginTop: spacing.tiny, textAlign: "center" }
});

export default PlaceListFooter;
