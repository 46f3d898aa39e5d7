import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Share from "lucide-react-native/icons/share";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import IconButton from "@/components/Common/IconButton";
import { playbackPaused, playbackStarted } from "@/state/reducers/playbackReducer";
import { selectHasLoop } from "@/state/selectors/loopSelectors";
import { LOOP_BAR_HEIGHT, colors, spacing } from "@/theme";

import FrameAge from "./FrameAge";
import FrameClock from "./FrameClock";
import RadarTime from "./RadarTime";
import Scrubber from "./Scrubber";
import SourceButton from "./SourceButton";

const PauseIcon = (props) => <Pause {...props} fill={colors.inverseText} />;
const PlayIcon = (props) => <Play {...props} fill={colors.inverseText} />;

const LoopBar = ({ onShare }) => {
    const dispatch = useDispatch();
    const hasLoop = useSelector(selectHasLoop);
    const isPlaying = useSelector((state) => state.playback.isPlaying) && hasLoop;

    return (
        <View style={styles.bar}>
            <View style={styles.details}>
                <View style={styles.source}>
                    <SourceButton />
                    <FrameAge />
                    <RadarTime />
                </View>
                <FrameClock />
            </View>
            <View style={styles.controls}>
                <IconButton
                    icon={isPlaying ? PauseIcon : PlayIcon}
                    label={isPlaying ? "Pause" : "Play"}
                    variant="inverse"
                    isDisabled={!hasLoop}
                    onPress={() =>
                        dispatch(isPlaying ? playbackPaused() : playbackStarted())
                    }
                    style={styles.button}
                />
                <Scrubber />
                <IconButton
                    icon={Share}
                    label="Share"
                    variant="overlay"
                    isDisabled={!hasLoop}
                    onPress={onShare}
                    style={styles.button}
                />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    bar: {
        minHeight: LOOP_BAR_HEIGHT,
        justifyContent: "flex-end",
        gap: 10,
        pointerEvents: "box-none"
    },
    details: {
        flexDirection: "row",
        alignItems: "flex-end",
        gap: spacing.small,
        paddingHorizontal: spacing.tiny,
        pointerEvents: "box-none"
    },
    source: { flex: 1, alignItems: "flex-start", pointerEvents: "box-none" },
    controls: { flexDirection: "row", alignItems: "center", gap: spacing.medium },
    button: { width: 48, height: 48 }
});

export default LoopBar;
