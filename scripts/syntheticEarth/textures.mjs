import { fileURLToPath } from "node:url";
import sharp from "sharp";

import { mixValues } from "./math.mjs";

const TEXTURE_DIRECTORY = new URL(
    "../../node_modules/three-globe/example/",
    import.meta.url
);

/** Returns a bilinear sampler over `values`. `width` and `height` are powers of two. */
export const createSampler = (values, width, height) => (x, y) => {
    const column = Math.floor(x);
    const row = Math.floor(y);
    const left = column & (width - 1);
    const right = (column + 1) & (width - 1);
    const top = (row & (height - 1)) * width;
    const bottom = ((row + 1) & (height - 1)) * width;
    return mixValues(
        mixValues(values[top + left], values[top + right], x - column),
        mixValues(values[bottom + left], values[bottom + right], x - column),
        y - row
    );
};

/** Returns `(lon, lat)` => a value from 0 to 1, for a channel of a world map. */
const loadChannel = async (relativePath, channel) => {
    const { data, info } = await sharp(
        fileURLToPath(new URL(relativePath, TEXTURE_DIRECTORY))
    )
        .extractChannel(channel)
        .raw()
        .toBuffer({ resolveWithObject: true });
    const values = Float32Array.from(data, (byte) => byte / 255);
    const samplePixel = createSampler(values, info.width, info.height);
    const pixelsPerDegree = info.width / 360;
    return (lon, lat) =>
        samplePixel(
            (lon + 180) * pixelsPerDegree - 0.5,
            (90 - lat) * pixelsPerDegree - 0.5
        );
};

export const sampleRed = await loadChannel("img/earth-blue-marble.jpg", "red");
export const sampleGreen = await loadChannel("img/earth-blue-marble.jpg", "green");
export const sampleBlue = await loadChannel("img/earth-blue-marble.jpg", "blue");
export const sampleClouds = await loadChannel("clouds/clouds.png", "alpha");
