import { createSlice } from "@reduxjs/toolkit";

// What the globe shows around the loop: the background frame and the sector outlines.
// `refreshes` holds `{ satellite, expiresAt }` for the last attempt to load each.
const slice = createSlice({
    name: "surroundings",
    initialState: {
        backgroundFrame: null,
        sectors: [],
        refreshes: { background: null, sectors: null }
    },
    reducers: {
        backgroundFrameChanged(state, { payload }) {
            state.backgroundFrame = payload;
        },
        sectorsLoaded(state, { payload }) {
            state.sectors = payload;
        },
        refreshFinished(state, { payload: { name, satellite, expiresAt } }) {
            state.refreshes[name] = { satellite, expiresAt };
        }
    }
});

export const { backgroundFrameChanged, sectorsLoaded, refreshFinished } = slice.actions;

export default slice.reducer;
