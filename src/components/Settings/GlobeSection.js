import { useDispatch, useSelector } from "react-redux";

import env from "@/env";
import { settingsChanged } from "@/state/reducers/settingsReducer";

import DefaultLayerRow from "./DefaultLayerRow";
import SettingsSection from "./SettingsSection";
import SliderRow from "./SliderRow";

const GlobeSection = () => {
    const dispatch = useDispatch();
    const { radarOpacity, loopLength } = useSelector((state) => state.settings);

    return (
        <SettingsSection title="Globe">
            <DefaultLayerRow />
            <SliderRow
                label="Radar opacity"
                min={0}
                max={100}
                step={5}
                value={radarOpacity}
                formatValue={(value) => `${value}%`}
                onChange={(value) => dispatch(settingsChanged({ radarOpacity: value }))}
            />
            <SliderRow
                label="Loop length"
                min={env.MIN_LOOP_LENGTH}
                max={env.MAX_LOOP_LENGTH}
                step={1}
                value={loopLength}
                formatValue={(value) => `${value} frames`}
                onChange={(value) => dispatch(settingsChanged({ loopLength: value }))}
            />
        </SettingsSection>
    );
};

export default GlobeSection;
