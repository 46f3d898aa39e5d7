import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import Card from "@/components/Common/Card";
import SettingRow from "@/components/Common/SettingRow";
import Sheet from "@/components/Common/Sheet";
import { settingsChanged } from "@/state/reducers/settingsReducer";
import { LAYERS } from "@/utils/layers";

import DetailRow from "./DetailRow";

const DESCRIPTIONS = {
    conus: "The continental US, every 5 minutes",
    east_full: "The Americas and the Atlantic, every 10 minutes",
    west_full: "The Pacific, Alaska and Hawaii, every 10 minutes",
    meso1: "A close-up that follows storms, every minute",
    meso2: "A second close-up, every minute"
};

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
                <Card hasSeparators role="radiogroup" aria-label="Default layer">
                    {Object.entries(LAYERS).map(([layer, { name }]) => (
                        <DetailRow
                            key={layer}
                            role="radio"
                            aria-checked={layer === defaultLayer}
                            title={name}
                            description={DESCRIPTIONS[layer]}
                            icon={layer === defaultLayer ? Check : null}
                            iconColor="accent"
                            onPress={() => selectLayer(layer)}
                        />
                    ))}
                </Card>
            </Sheet>
        </>
    );
};

export default DefaultLayerRow;
