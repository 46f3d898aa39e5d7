import AppText from "@/components/Common/AppText";
import Button from "@/components/Common/Button";
import Sheet from "@/components/Common/Sheet";
import useServices from "@/hooks/useServices";

const LocationOffSheet = ({ isOpen, onClose }) => {
    const { systemSettings } = useServices();

    const openSystemSettings = () => {
        onClose();
        systemSettings.open();
    };

    return (
        <Sheet isOpen={isOpen} title="Location is off" onClose={onClose}>
            <AppText color="secondaryText">
                To center the globe on you, allow location for Skyspool in your phone’s
                settings. Without it, you can still long-press the globe to pin any place.
            </AppText>
            <Button label="Open settings" onPress={openSystemSettings} />
            <Button label="Not now" variant="plain" onPress={onClose} />
        </Sheet>
    );
};

export default LocationOffSheet;
