import * as z from "zod/mini";

import env from "@/env";
import { DEFAULT_SETTINGS, settingsRestored } from "@/state/reducers/settingsReducer";
import { LAYERS } from "@/utils/layers";

const FIELD_SCHEMAS = {
    onboarded: z.boolean(),
    tempUnit: z.enum(["F", "C"]),
    windUnit: z.enum(["mph", "kmh"]),
    defaultLayer: z.enum(Object.keys(LAYERS)),
    radarOpacity: z.number().check(z.gte(0), z.lte(100)),
    loopLength: z.int().check(z.gte(env.MIN_LOOP_LENGTH), z.lte(env.MAX_LOOP_LENGTH)),
    locationGranted: z.boolean()
};

export default {
    key: "settings",
    label: "settings",
    version: 1,
    selectData: (state) => state.settings,
    createRestoreAction: settingsRestored,
    parseData(storedData) {
        const validFields = Object.entries(storedData).filter(
            ([name, value]) => FIELD_SCHEMAS[name]?.safeParse(value).success
        );
        return {
            data: { ...DEFAULT_SETTINGS, ...Object.fromEntries(validFields) },
            isIntact: validFields.length === Object.keys(storedData).length
        };
    }
};
