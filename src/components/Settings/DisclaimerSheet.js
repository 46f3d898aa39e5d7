import AppText from "@/components/Common/AppText";
import Button from "@/components/Common/Button";
import Sheet from "@/components/Common/Sheet";
import DisclaimerCard from "@/components/Onboarding/DisclaimerCard";

const DisclaimerSheet = ({ isOpen, onClose }) => (
    <Sheet isOpen={isOpen} onClose={onClose} title="Disclaimer">
        <DisclaimerCard />
        <AppText variant="secondary" color="secondaryText">
            Imagery and forecasts can be late, incomplete or missing. Skyspool is not
            affiliated with or endorsed by NOAA or the National Weather Service.
        </AppText>
        <Button label="Done" variant="secondary" onPress={onClose} />
    </Sheet>
);

export default DisclaimerSheet;
