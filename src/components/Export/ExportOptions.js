import CircleSlash from "lucide-react-native/icons/circle-slash";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import Card from "@/components/Common/Card";
import SegmentedControl from "@/components/Common/SegmentedControl";
import SettingRow from "@/components/Common/SettingRow";
import Toggle from "@/components/Common/Toggle";
import useDownloadByteCount from "@/hooks/useDownloadByteCount";
import { MIN_FRAME_COUNT, getVideoSize } from "@/services/export/videoFormat";
import {
    exportOptionsChanged,
    selectExportOptions
} from "@/state/reducers/exportReducer";
import { startExport } from "@/state/thunks/exportThunks";
import { spacing } from "@/theme";

import ExportFootnote from "./ExportFootnote";
import ExportMessage from "./ExportMessage";
import VideoSummary from "./VideoSummary";
import { formatDownloadNote } from "./exportText";

// Below this width, "Frames per second" does not fit beside its control.
const MIN_WIDTH_FOR_LONG_LABEL = 375;

const FPS_OPTIONS = [4, 8, 12].map((value) => ({
    value,
    label: `${value}`,
    accessibilityLabel: `${value} frames per second`
}));

const REPEAT_OPTIONS = [1, 3, 5].map((value) => ({
    value,
    label: `${value}×`,
    accessibilityLabel: value === 1 ? "Play once" : `Play ${value} times`
}));

const ExportOptions = ({ snapshot, wasCancelled }) => {
    const dispatch = useDispatch();
    const { fps, repeatCount, hasCaption } = useSelector(selectExportOptions);
    const isOnline = useSelector((state) => state.network.isOnline);
    const byteCount = useDownloadByteCount(snapshot);
    const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_LONG_LABEL;
    const frameCount = snapshot.frames.length;
    const hasEnoughFrames = frameCount >= MIN_FRAME_COUNT;

    const changeOptions = (changes) => dispatch(exportOptionsChanged(changes));

    return (
        <View style={styles.container}>
            {wasCancelled && (
                <ExportMessage icon={CircleSlash} title="Cancelled. No video was made." />
            )}
            <VideoSummary
                frameCount={frameCount}
                fps={fps}
                repeatCount={repeatCount}
                {...getVideoSize(snapshot.view)}
            />
            <Card hasSeparators>
                <SettingRow label={isNarrow ? "Frame rate" : "Frames per second"}>
                    <SegmentedControl
                        label="Frames per second"
                        options={FPS_OPTIONS}
                        value={fps}
                        onChange={(value) => changeOptions({ fps: value })}
                    />
                </SettingRow>
                <SettingRow label="Repeat">
                    <SegmentedControl
                        label="Repeat"
                        options={REPEAT_OPTIONS}
                        value={repeatCount}
                        onChange={(value) => changeOptions({ repeatCount: value })}
                    />
                </SettingRow>
                <SettingRow label="Show time and credit">
                    <Toggle
                        label="Show time and credit"
                        value={hasCaption}
                        onChange={(value) => changeOptions({ hasCaption: value })}
                    />
                </SettingRow>
            </Card>
            <Button
                label="Create video"
                icon={Clapperboard}
                isDisabled={!hasEnoughFrames}
                onPress={() => dispatch(startExport())}
            />
            <ExportFootnote isCaution={!isOnline && byteCount > 0}>
                {hasEnoughFrames
                    ? formatDownloadNote({ byteCount, isOnline })
                    : `A video needs at least ${MIN_FRAME_COUNT} loaded frames`}
            </ExportFootnote>
        </View>
    );
};

const styles = StyleSheet.create({
    container: { gap: spacing.medium }
});

export default ExportOptions;
