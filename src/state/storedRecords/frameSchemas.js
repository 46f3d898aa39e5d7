import * as z from "zod/mini";

import { LAYERS, SATELLITES } from "@/utils/layers";

const IMAGE_FIELDS = { url: z.string(), width: z.number(), height: z.number() };

export const SATELLITE_FRAME_SCHEMA = z.object({
    layer: z.enum(Object.keys(LAYERS)),
    satellite: z.enum(Object.keys(SATELLITES)),
    scanTime: z.iso.datetime(),
    sizes: z
        .array(z.object({ ...IMAGE_FIELDS, byteCount: z.number() }))
        .check(z.minLength(1)),
    extent: z.record(z.enum(["left", "right", "top", "bottom"]), z.number())
});

export const RADAR_FRAME_SCHEMA = z.object({
    ...IMAGE_FIELDS,
    layer: z.literal("radar"),
    scanTime: z.iso.datetime(),
    bounds: z.record(z.enum(["n", "s", "e", "w"]), z.number())
});

// File paths are not stored, because iOS moves the app's directories at an update.
export const createSavedFrame = (fields) => ({
    ...fields,
    localPath: null,
    status: "pending",
    isSaved: true
});
