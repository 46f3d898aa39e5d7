import { createSlice, isAnyOf } from "@reduxjs/toolkit";

import { cameraGestureStarted, cameraRequested } from "./globeReducer";

const slice = createSlice({
    name: "location",
    initialState: {
        permission: "undetermined",
        canAskAgain: true,
        position: null,
        activeReadCount: 0,
        isCenteringPending: false
    },
    reducers: {
        permissionRead(state, { payload: { permission, canAskAgain } }) {
            state.permission = permission;
            state.canAskAgain = canAskAgain;
            if (permission === "granted") return;
            state.position = null;
            state.isCenteringPending = false;
        },
        centeringRequested(state) {
            state.isCenteringPending = true;
        },
        positionRead(state, { payload: position }) {
            state.position = position;
        },
        positionReadStarted(state) {
            state.activeReadCount += 1;
        },
        /** The centering stays pending while another read can still supply a position. */
        positionReadEnded(state) {
            state.activeReadCount -= 1;
            if (state.activeReadCount === 0) state.isCenteringPending = false;
        }
    },
    extraReducers: (builder) => {
        // Any later camera move takes precedence over a position that is still pending.
        builder.addMatcher(isAnyOf(cameraGestureStarted, cameraRequested), (state) => {
            state.isCenteringPending = false;
        });
    }
});

export const {
    permissionRead,
    centeringRequested,
    positionRead,
    positionReadStarted,
    positionReadEnded
} = slice.actions;

export const selectIsLocationGranted = (state) => state.location.permission === "granted";

export default slice.reducer;
