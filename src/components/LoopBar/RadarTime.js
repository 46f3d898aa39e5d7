import { shallowEqual, useSelector } from "react-redux";

import useNow from "@/hooks/useNow";
import { selectDisplayedFrame } from "@/state/selectors/loopSelectors";
import {
    selectDisplayedRadarFrame,
    selectExpectedRadarFrame,
    selectIsRadarImageLoading,
    selectPartialRadarName,
    selectRadarLoop
} from "@/state/selectors/radarSelectors";
import { isLoopDelayed, isLoopUnavailable } from "@/utils/loopStatus";
import { formatRadarTime } from "@/utils/loopText";

import LoopBarText from "./LoopBarText";

const UPDATE_INTERVAL_MS = 10000;

const preventLineBreaks = (text) => text.replaceAll(" ", "\u00a0");

const selectRadarLabel = (state, now) => {
    const loop = selectRadarLoop(state);
    if (!loop) return null;

    const radarFrame = selectDisplayedRadarFrame(state);
    if (radarFrame && !selectIsRadarImageLoading(state)) {
        const frameTime = selectDisplayedFrame(state)?.scanTime ?? now;
        const regionName = selectPartialRadarName(state);
        const isDelayed = isLoopDelayed(loop, now);
        const parts = [
            formatRadarTime(radarFrame.scanTime, frameTime),
            regionName && preventLineBreaks(`${regionName} only`),
            isDelayed && "delayed"
        ];
        return { text: parts.filter(Boolean).join(" · "), isCaution: isDelayed };
    }

    const expectedFrame = selectExpectedRadarFrame(state);
    if (isLoopUnavailable(loop) || expectedFrame?.status === "failed") {
        return { text: "Radar unavailable", isCaution: true };
    }
    if (expectedFrame || loop.lastPoll === null) {
        return { text: "Loading radar…", isCaution: false };
    }
    return { text: "No radar for this frame", isCaution: true };
};

const RadarTime = () => {
    const now = useNow(UPDATE_INTERVAL_MS);
    const label = useSelector((state) => selectRadarLabel(state, now), shallowEqual);
    if (!label) return null;

    return (
        <LoopBarText color={label.isCaution ? "caution" : "overlayText"}>
            {label.text}
        </LoopBarText>
    );
};

export default RadarTime;
