import { useSelector } from "react-redux";

import useNow from "@/hooks/useNow";
import { selectDisplayedFrame, selectLoop } from "@/state/selectors/loopSelectors";
import { formatReadingAge } from "@/utils/localTime";
import { isLoopDelayed, isLoopUnavailable } from "@/utils/loopStatus";

import LoopBarText from "./LoopBarText";

const UPDATE_INTERVAL_MS = 10000;

const FrameAge = () => {
    const now = useNow(UPDATE_INTERVAL_MS);
    const scanTime = useSelector((state) => selectDisplayedFrame(state)?.scanTime);
    const isDelayed = useSelector((state) => isLoopDelayed(selectLoop(state), now));
    const isUnavailable = useSelector((state) => isLoopUnavailable(selectLoop(state)));

    if (!scanTime) {
        return (
            <LoopBarText>
                {isUnavailable ? "No images" : "Loading the latest scans…"}
            </LoopBarText>
        );
    }

    const age = formatReadingAge(now - Date.parse(scanTime));
    return isDelayed ? (
        <LoopBarText color="caution">{`Delayed · ${age}`}</LoopBarText>
    ) : (
        <LoopBarText>{age}</LoopBarText>
    );
};

export default FrameAge;
