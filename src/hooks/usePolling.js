import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { pollLoop } from "@/state/thunks/loopThunks";
import { getPollIntervalMs } from "@/utils/loopStatus";

const getDelayMs = (lastPoll, intervalMs) => {
    if (!lastPoll) return 0;
    // The elapsed time is negative after the device's clock was set back.
    const elapsedMs = Math.max(0, Date.now() - Date.parse(lastPoll));
    return Math.max(0, intervalMs - elapsedMs);
};

/** Polls the loop at `key` at its layer's interval, while `isEnabled` is true. */
const usePolling = (key, isEnabled) => {
    const dispatch = useDispatch();
    const layer = useSelector((state) => state.loops.byKey[key]?.layer);
    const lastPoll = useSelector((state) => state.loops.byKey[key]?.lastPoll);
    const loopLength = useSelector((state) => state.loops.loopLength);

    useEffect(() => {
        if (!isEnabled || !key) return;
        const controller = new AbortController();
        const timer = setTimeout(
            () => dispatch(pollLoop({ key, signal: controller.signal })),
            getDelayMs(lastPoll, getPollIntervalMs(layer))
        );
        return () => {
            clearTimeout(timer);
            controller.abort();
        };
    }, [dispatch, isEnabled, key, layer, lastPoll, loopLength]);
};

export default usePolling;
