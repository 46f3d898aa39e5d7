import { createSlice } from "@reduxjs/toolkit";

const slice = createSlice({
    name: "network",
    initialState: { isOnline: true },
    reducers: {
        connectivityChanged(state, { payload: isOnline }) {
            state.isOnline = isOnline;
        }
    }
});

export const { connectivityChanged } = slice.actions;

export default slice.reducer;
