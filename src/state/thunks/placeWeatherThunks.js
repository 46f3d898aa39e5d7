import { noticeShown } from "@/state/reducers/noticesReducer";
import { refreshWeather, selectRequestStatus } from "@/state/reducers/weatherReducer";

/** Reloads the weather of `placeIds` regardless of its age, and reports a failure. */
export const refreshPlaces = (placeIds) => async (dispatch, getState) => {
    if (!getState().network.isOnline) {
        dispatch(
            noticeShown({ message: "You’re offline. Connect to update the weather." })
        );
        return;
    }

    await Promise.all(
        placeIds.map((placeId) => dispatch(refreshWeather({ placeId, isForced: true })))
    );
    if (placeIds.some((id) => selectRequestStatus(getState(), id) === "failed")) {
        dispatch(
            noticeShown({
                message: "Couldn’t update every place. Try again in a moment."
            })
        );
    }
};

/** Loads expired weather for one Place at a time, until `signal` is aborted. */
export const refreshPlacesInSeries = (placeIds, signal) => async (dispatch) => {
    for (const placeId of placeIds) {
        if (signal.aborted) return;
        await dispatch(refreshWeather({ placeId }));
    }
};
