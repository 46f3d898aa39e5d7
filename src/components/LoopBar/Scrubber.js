import moment from "moment";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useDispatch, useSelector } from "react-redux";

import { triggerHaptic } from "@/services/device/haptics";
import {
    selectDisplayedFrame,
    selectTimelineFrames
} from "@/state/selectors/loopSelectors";
import { scrubByStep, scrubToFraction } from "@/state/thunks/playbackThunks";

import ScrubberThumb from "./ScrubberThumb";
import ScrubberTrack from "./ScrubberTrack";

const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

const Scrubber = () => {
    const dispatch = useDispatch();
    const [width, setWidth] = useState(0);
    const frames = useSelector(selectTimelineFrames);
    const frame = useSelector(selectDisplayedFrame);
    const index = frames.indexOf(frame);

    const gesture = useMemo(() => {
        const handleTouch = ({ x }) => {
            const hasFrameChanged = dispatch(scrubToFraction(x / width));
            if (hasFrameChanged) triggerHaptic();
        };
        return Gesture.Pan()
            .withTestId("scrubber")
            .runOnJS(true)
            .minDistance(0)
            .onBegin(handleTouch)
            .onUpdate(handleTouch);
    }, [dispatch, width]);

    const handleAction = ({ nativeEvent }) =>
        dispatch(scrubByStep(nativeEvent.actionName === "increment" ? 1 : -1));

    const valueText = frame
        ? `Frame ${index + 1} of ${frames.length}, ${moment(frame.scanTime).format("h:mm A")}`
        : "No frames yet";

    return (
        <GestureDetector gesture={gesture}>
            <View
                accessible
                accessibilityRole="adjustable"
                aria-label="Loop frame"
                aria-valuetext={valueText}
                accessibilityActions={ACTIONS}
                onAccessibilityAction={handleAction}
                onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
                style={styles.scrubber}
            >
                <ScrubberTrack frames={frames} />
                {frame && width > 0 && (
                    <ScrubberThumb index={index} segmentWidth={width / frames.length} />
                )}
            </View>
        </GestureDetector>
    );
};

const styles = StyleSheet.create({
    scrubber: { flex: 1, height: 48, justifyContent: "center" }
});

export default Scrubber;
