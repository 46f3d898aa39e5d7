import { createSlice } from "@reduxjs/toolkit";

// The image that is mounted hidden, so that the map decodes it before it is shown.
const slice = createSlice({
    name: "staging",
    initialState: { image: null },
    reducers: {
        imageStaged(state, { payload }) {
            state.image = payload;
        },
        stagingFinished(state) {
            state.image = null;
        }
    }
});

export const { imageStaged, stagingFinished } = slice.actions;

export default slice.reducer;
