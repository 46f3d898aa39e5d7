import { createSelector } from "@reduxjs/toolkit";
import * as z from "zod/mini";

import { loopsRestored } from "@/state/reducers/loopsReducer";

import {
    RADAR_FRAME_SCHEMA,
    SATELLITE_FRAME_SCHEMA,
    createSavedFrame
} from "./frameSchemas";

const DATA_SCHEMA = z.object({
    isRadarEnabled: z.boolean(),
    framesByKey: z.record(
        z.string(),
        z.array(z.union([SATELLITE_FRAME_SCHEMA, RADAR_FRAME_SCHEMA]))
    )
});

const mapValues = (object, mapValue) =>
    Object.fromEntries(
        Object.entries(object).map(([key, value]) => [key, mapValue(value)])
    );

const getStoredFields = (frame) => {
    const { layer, satellite, scanTime, url, width, height, bounds, sizes, extent } =
        frame;
    return layer === "radar"
        ? { layer, scanTime, url, width, height, bounds }
        : { layer, satellite, scanTime, sizes, extent };
};

export default {
    key: "loops",
    isCache: true,
    version: 1,
    selectData: createSelector(
        [(state) => state.loops.byKey, (state) => Boolean(state.loops.radarKey)],
        (loopsByKey, isRadarEnabled) => ({
            isRadarEnabled,
            framesByKey: mapValues(loopsByKey, (loop) =>
                loop.frames.filter((frame) => frame.isSaved).map(getStoredFields)
            )
        })
    ),
    createRestoreAction: loopsRestored,
    parseData(storedData) {
        const { isRadarEnabled, framesByKey } = DATA_SCHEMA.parse(storedData);
        return {
            data: {
                isRadarEnabled,
                framesByKey: mapValues(framesByKey, (frames) =>
                    frames.map(createSavedFrame)
                )
            },
            isIntact: true
        };
    }
};
