import { createSlice } from "@reduxjs/toolkit";

import { loopActivated, pollSucceeded } from "./loopsReducer";

const slice = createSlice({
    name: "playback",
    initialState: {
        isPlaying: true,
        // Null shows the newest frame, and follows it when a newer one arrives.
        scanTime: null,
        // The full-resolution image of the paused frame: `{ scanTime, hasFailed, … }`.
        pausedImage: null
    },
    reducers: {
        playbackStarted(state) {
            state.isPlaying = true;
            state.pausedImage = null;
        },
        playbackPaused(state) {
            state.isPlaying = false;
        },
        frameShown(state, { payload: scanTime }) {
            if (scanTime === state.scanTime) return;
            state.scanTime = scanTime;
            state.pausedImage = null;
        },
        pausedImageLoaded(state, { payload }) {
            state.pausedImage = payload;
        },
        pausedImageFailed(state, { payload: scanTime }) {
            const heldImage =
                state.pausedImage?.scanTime === scanTime && state.pausedImage;
            state.pausedImage = { ...heldImage, scanTime, hasFailed: true };
        },
        pausedImageReleased(state) {
            state.pausedImage = null;
        }
    },
    extraReducers: (builder) => {
        builder.addCase(loopActivated, (state) => {
            state.scanTime = null;
            state.pausedImage = null;
        });
        builder.addCase(pollSucceeded, (state) => {
            if (state.pausedImage) state.pausedImage.hasFailed = false;
        });
    }
});

export const {
    playbackStarted,
    playbackPaused,
    frameShown,
    pausedImageLoaded,
    pausedImageFailed,
    pausedImageReleased
} = slice.actions;

export default slice.reducer;
