import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import InfoCard from "./InfoCard";

const DisclaimerCard = () => (
    <InfoCard
        icon={TriangleAlert}
        iconColor="caution"
        title="Not a warning service"
        message="Skyspool is unofficial and does not replace official warnings. In severe weather, follow your local authorities."
    />
);

export default DisclaimerCard;
