import env from "@/env";
import { cameraRequested } from "@/state/reducers/globeReducer";
import {
    centeringRequested,
    permissionRead,
    positionRead,
    positionReadEnded,
    positionReadStarted,
    selectIsLocationGranted
} from "@/state/reducers/locationReducer";
import { noticeShown } from "@/state/reducers/noticesReducer";
import { settingsChanged } from "@/state/reducers/settingsReducer";
import { applyTimeout } from "@/utils/timeout";

import { addDevicePlace, checkPlaceLimit, moveDevicePlace } from "./placeThunks";

export const REGIONAL_ZOOM = 4.5;

const FAILURE_MESSAGE =
    "Couldn’t find your location. Check that location services are on, then try again.";

const storePermission = (response) => (dispatch, getState) => {
    dispatch(permissionRead(response));
    const locationGranted = selectIsLocationGranted(getState());
    if (locationGranted !== getState().settings.locationGranted) {
        dispatch(settingsChanged({ locationGranted }));
    }
};

const centerCamera = (position) => (dispatch, getState) => {
    const zoom = Math.max(getState().globe.viewport.zoom, REGIONAL_ZOOM);
    dispatch(cameraRequested({ ...position, zoom }));
};

/** Resolves to the position, or to null when the read fails or times out. */
const readPosition =
    ({ isUserInitiated }) =>
    async (dispatch, getState, { locationService }) => {
        dispatch(positionReadStarted());
        const position = await applyTimeout(
            locationService.getPosition({ canShowDialog: isUserInitiated }),
            env.LOCATION_TIMEOUT_MS
        ).catch(() => null);
        const { isCenteringPending } = getState().location;
        dispatch(positionReadEnded());

        if (!position && isUserInitiated)
            dispatch(noticeShown({ message: FAILURE_MESSAGE }));
        if (!position || !selectIsLocationGranted(getState())) return null;

        dispatch(positionRead(position));
        dispatch(moveDevicePlace(position));
        if (isCenteringPending) dispatch(centerCamera(position));
        return position;
    };

/**
 * Prompts if necessary, and resolves to the permission once the prompt is answered.
 * When it is granted, the position read and the centering continue afterwards.
 */
export const requestLocation =
    () =>
    async (dispatch, getState, { locationService }) => {
        try {
            dispatch(storePermission(await locationService.requestPermission()));
        } catch {
            dispatch(noticeShown({ message: FAILURE_MESSAGE }));
            return getState().location.permission;
        }

        const { permission, position: previousPosition } = getState().location;
        if (permission === "granted") {
            if (previousPosition) dispatch(centerCamera(previousPosition));
            dispatch(centeringRequested());
            dispatch(readPosition({ isUserInitiated: true }));
        }
        return permission;
    };

/**
 * Reads the permission and the position without a prompt or a message. It centers the
 * camera only when the permission is newly granted, which includes the launch.
 */
export const syncLocation =
    () =>
    async (dispatch, getState, { locationService }) => {
        const response = await locationService.getPermission().catch(() => null);
        if (!response) return;

        const wasGranted = selectIsLocationGranted(getState());
        dispatch(storePermission(response));
        if (!selectIsLocationGranted(getState())) return;

        if (!wasGranted && !getState().globe.hasUserMovedCamera) {
            dispatch(centeringRequested());
        }
        await dispatch(readPosition({ isUserInitiated: false }));
    };

export const addMyLocation = () => async (dispatch, getState) => {
    if (!dispatch(checkPlaceLimit())) return;
    const position =
        getState().location.position ??
        (await dispatch(readPosition({ isUserInitiated: true })));
    if (position) dispatch(addDevicePlace(position));
};
