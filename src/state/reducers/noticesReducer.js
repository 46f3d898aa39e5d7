import { createSlice } from "@reduxjs/toolkit";

const slice = createSlice({
    name: "notices",
    initialState: { current: null },
    reducers: {
        /** The payload is `{ message, actionLabel?, action? }`, with a plain action. */
        noticeShown(state, { payload }) {
            state.current = payload;
        },
        noticeDismissed(state) {
            state.current = null;
        }
    }
});

export const { noticeShown, noticeDismissed } = slice.actions;

export default slice.reducer;
