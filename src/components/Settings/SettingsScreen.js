import { ScrollView, StyleSheet } from "react-native";

import Screen from "@/components/Common/Screen";
import { spacing } from "@/theme";

import AboutSection from "./AboutSection";
import GlobeSection from "./GlobeSection";
import PrivacySection from "./PrivacySection";
import UnitsSection from "./UnitsSection";

const SettingsScreen = () => (
    <Screen title="Settings">
        <ScrollView contentContainerStyle={styles.content}>
            <UnitsSection />
            <GlobeSection />
            <PrivacySection />
            <AboutSection />
        </ScrollView>
    </Screen>
);

const styles = StyleSheet.create({
    content: {
        gap: spacing.gutter,
        paddingHorizontal: spacing.gutter,
        paddingBottom: spacing.large
    }
});

export default SettingsScreen;
