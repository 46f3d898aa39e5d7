import { StyleSheet } from "react-native";

import AppText from "@/components/Common/AppText";
import Button from "@/components/Common/Button";
import { spacing } from "@/theme";

import DisclaimerCard from "./DisclaimerCard";
import OnboardingPage from "./OnboardingPage";

const DisclaimerStep = ({ onAccept }) => (
    <OnboardingPage
        title="Skyspool"
        subtitle="Live clouds and radar, straight from orbit."
        card={<DisclaimerCard />}
    >
        <Button label="I understand" onPress={onAccept} />
        <AppText variant="secondary" color="secondaryText" style={styles.footnote}>
            Free. No account, no ads, no tracking.
        </AppText>
    </OnboardingPage>
);

const styles = StyleSheet.create({
    // As tall as the next step's "Not now", so that the primary button does not move.
    footnote: { minHeight: 52, paddingVertical: spacing.gutter, textAlign: "center" }
});

export default DisclaimerStep;
