import { useDispatch, useSelector } from "react-redux";

import OptionList from "@/components/Common/OptionList";
import Sheet from "@/components/Common/Sheet";
import { satelliteOverridden } from "@/state/reducers/globeReducer";
import { SATELLITES } from "@/utils/layers";

const OPTIONS = [
    { value: null, label: "Automatic", description: "Follows where you look" },
    {
        value: "east",
        label: "East",
        description: `${SATELLITES.east.name}: the Americas and the Atlantic`
    },
    {
        value: "west",
        label: "West",
        description: `${SATELLITES.west.name}: the West Coast, Alaska and the Pacific`
    }
];

const SatelliteSheet = ({ isOpen, onClose }) => {
    const dispatch = useDispatch();
    const satelliteOverride = useSelector((state) => state.globe.satelliteOverride);

    const handleChange = (value) => {
        dispatch(satelliteOverridden(value));
        onClose();
    };

    return (
        <Sheet isOpen={isOpen} onClose={onClose} title="Satellite">
            <OptionList
                label="Satellite"
                options={OPTIONS}
                value={satelliteOverride}
                onChange={handleChange}
            />
        </Sheet>
    );
};

export default SatelliteSheet;
