import { useDispatch, useSelector } from "react-redux";

import SegmentedControl from "@/components/Common/SegmentedControl";
import SettingRow from "@/components/Common/SettingRow";
import { settingsChanged } from "@/state/reducers/settingsReducer";

import SettingsSection from "./SettingsSection";

const TEMPERATURE_OPTIONS = [
    { value: "F", label: "°F", accessibilityLabel: "Fahrenheit" },
    { value: "C", label: "°C", accessibilityLabel: "Celsius" }
];

const WIND_OPTIONS = [
    { value: "mph", label: "mph", accessibilityLabel: "Miles per hour" },
    { value: "kmh", label: "km/h", accessibilityLabel: "Kilometers per hour" }
];

const UnitsSection = () => {
    const dispatch = useDispatch();
    const { tempUnit, windUnit } = useSelector((state) => state.settings);

    return (
        <SettingsSection title="Units">
            <SettingRow label="Temperature">
                <SegmentedControl
                    label="Temperature"
                    options={TEMPERATURE_OPTIONS}
                    value={tempUnit}
                    onChange={(value) => dispatch(settingsChanged({ tempUnit: value }))}
                />
            </SettingRow>
            <SettingRow label="Wind">
                <SegmentedControl
                    label="Wind"
                    options={WIND_OPTIONS}
                    value={windUnit}
                    onChange={(value) => dispatch(settingsChanged({ windUnit: value }))}
                />
            </SettingRow>
        </SettingsSection>
    );
};

export default UnitsSection;
