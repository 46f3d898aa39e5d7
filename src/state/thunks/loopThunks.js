import {
    getLoopKey,
    loopActivated,
    pollFailed,
    pollSucceeded
} from "@/state/reducers/loopsReducer";
import { selectDisplayedFrame } from "@/state/selectors/loopSelectors";

export const activateLoop =
    ({ layer, satellite, loopLength }) =>
    (dispatch, getState) =>
        dispatch(
            loopActivated({
                key: getLoopKey(layer, satellite),
                loopLength,
                displayedFrame: selectDisplayedFrame(getState())
            })
        );

/** Reads the listing of the loop at `key`. An aborted poll changes nothing. */
export const pollLoop =
    ({ key, signal }) =>
    async (dispatch, getState, { imageryService }) => {
        const [layer, source] = key.split(":");
        const request =
            layer === "radar"
                ? { region: source }
                : { satellite: source, frameCount: getState().loops.loopLength };
        const polledAt = new Date().toISOString();

        let listedFrames = [];
        try {
            listedFrames = await imageryService.listFrames({ layer, ...request, signal });
        } catch (error) {
            if (!signal.aborted) console.warn(`Poll of ${key} failed: ${error.message}`);
        }
        if (signal.aborted) return;
        dispatch(
            listedFrames.length > 0
                ? pollSucceeded({ key, listedFrames, polledAt })
                : pollFailed({ key, polledAt })
        );
    };
