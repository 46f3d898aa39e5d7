import { createSlice } from "@reduxjs/toolkit";

export const DEFAULT_SETTINGS = {
    onboarded: false,
    tempUnit: "F",
    windUnit: "mph",
    defaultLayer: "conus",
    radarOpacity: 70,
    loopLength: 12,
    locationGranted: false
};

const slice = createSlice({
    name: "settings",
    initialState: DEFAULT_SETTINGS,
    reducers: {
        settingsChanged(state, { payload }) {
            Object.assign(state, payload);
        },
        settingsRestored: (state, { payload }) => payload
    }
});

export const { settingsChanged, settingsRestored } = slice.actions;

export default slice.reducer;
