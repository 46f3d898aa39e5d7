import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import OptionList from "@/components/Common/OptionList";
import SettingRow from "@/components/Common/SettingRow";
import Sheet from "@/components/Common/Sheet";
import { settingsChanged } from "@/state/reducers/settingsReducer";
import { LAYERS } from "@/utils/layers";

const DESCRIPTIONS = {
    conus: "Continental US, every 5 min",
    east_full: "Americas and Atlantic, every 10 min",
    west_full: "Pacific and Alaska, every 10 min",
    meso1: "Storm close-up, every minute",
    meso2: "Second close-up, every minute"
};

const LAYER_OPTIONS = Object.entries(LAYERS).map(([layer, { name }]) => ({
    value: layer,
    label: name,
    description: DESCRIPTIONS[layer]
}));

const DefaultLayerRow = () => {
    const dispatch = useDispatch();
    const defaultLayer = useSelector((state) => state.settings.defaultLayer);
    const [isOpen, setIsOpen] = useState(false);

    const selectLayer = (layer) => {
        dispatch(settingsChanged({ defaultLayer: layer }));
        setIsOpen(false);
    };

    return (
        <>
            <SettingRow
                label="Default layer"
                value={LAYERS[defaultLayer].name}
                icon={ChevronRight}
                onPress={() => setIsOpen(true)}
            />
            <Sheet
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                title="Default layer"
                subtitle="What the globe shows when you open Skyspool"
            >
                <OptionList
                    label="Default layer"
                    options={LAYER_OPTIONS}
                    value={defaultLayer}
                    onChange={selectLayer}
                />
            </Sheet>
        </>
    );
};

export default DefaultLayerRow;
