import sharp from "sharp";

/** Decodes an image. `getPixel([x, y])` takes dp and returns [red, green, blue, alpha]. */
export const decodePixels = async (imageBytes, pixelRatio = 1) => {
    const { data, info } = await sharp(imageBytes)
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });

    const getPixel = ([x, y]) => {
        const index =
            Math.floor(y * pixelRatio) * info.width + Math.floor(x * pixelRatio);
        return [...data.subarray(index * 4, index * 4 + 4)];
    };

    return { width: info.width, height: info.height, data, getPixel };
};
