import { createSelector } from "@reduxjs/toolkit";

import { backgroundFrameChanged } from "@/state/reducers/surroundingsReducer";

import { SATELLITE_FRAME_SCHEMA, createSavedFrame } from "./frameSchemas";

export default {
    key: "backgroundFrame",
    isCache: true,
    version: 1,
    selectData: createSelector(
        [(state) => state.surroundings.backgroundFrame],
        (frame) => frame && SATELLITE_FRAME_SCHEMA.parse(frame)
    ),
    createRestoreAction: backgroundFrameChanged,
    parseData: (storedData) => ({
        data: createSavedFrame(SATELLITE_FRAME_SCHEMA.parse(storedData)),
        isIntact: true
    })
};
