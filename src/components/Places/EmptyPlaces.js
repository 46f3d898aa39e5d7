import { useRouter } from "expo-router";
import Earth from "lucide-react-native/icons/earth";
import { ScrollView, StyleSheet, View, useWindowDimensions } from "react-native";

import AppText from "@/components/Common/AppText";
import Button from "@/components/Common/Button";
import { spacing } from "@/theme";

import AddLocationButton from "./AddLocationButton";
import PinIllustration from "./PinIllustration";

// Below this height, in units of the default text size, the buttons need the space.
const MIN_ILLUSTRATED_HEIGHT = 400;

const EmptyPlaces = () => {
    const router = useRouter();
    const { height, fontScale } = useWindowDimensions();

    return (
        <ScrollView contentContainerStyle={styles.content}>
            {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && <PinIllustration />}
            <AppText variant="heading" style={styles.message}>
                No places yet — long-press the globe or add your location
            </AppText>
            <View style={styles.actions}>
                <AddLocationButton variant="primary" />
                <Button
                    label="Open the globe"
                    icon={Earth}
                    variant="secondary"
                    onPress={() => router.navigate("/")}
                />
            </View>
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.large,
        padding: spacing.large
    },
    message: { maxWidth: 290, textAlign: "center" },
    actions: { minWidth: 230, maxWidth: "100%", gap: spacing.medium }
});

export default EmptyPlaces;
