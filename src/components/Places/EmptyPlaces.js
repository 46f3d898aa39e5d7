import { useRouter } from "expo-router";
import Earth from "lucide-react-native/icons/earth";
import { ScrollView, StyleSheet, View } from "react-native";

import AppText from "@/components/Common/AppText";
import Button from "@/components/Common/Button";
import { spacing } from "@/theme";

import AddLocationButton from "./AddLocationButton";
import PinIllustration from "./PinIllustration";

const EmptyPlaces = () => {
    const router = useRouter();

    return (
        <ScrollView contentContainerStyle={styles.content}>
            <PinIllustration />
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
