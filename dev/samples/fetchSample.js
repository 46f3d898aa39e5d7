import { projectBounds } from "./mercator.js";
import { parseRadarImageUrl } from "./sampleFrames.js";
import { RADAR_MOSAIC_BOUNDS } from "./sampleLayers.js";

const cropMosaic = (mosaic, { bounds, width, height }) => {
    const source = projectBounds(RADAR_MOSAIC_BOUNDS);
    const target = projectBounds(bounds);
    const scaleX = width / (target.right - target.left);
    const scaleY = height / (target.top - target.bottom);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext("2d", { willReadFrequently: true });
    // Interpolation would produce colors that are not in NOAA's palette.
    context.imageSmoothingEnabled = false;
    context.drawImage(
        mosaic,
        (source.left - target.left) * scaleX,
        (target.top - source.top) * scaleY,
        (source.right - source.left) * scaleX,
        (source.top - source.bottom) * scaleY
    );
    return canvas.convertToBlob({ type: "image/png" });
};

/** `fetch`, except that it answers a sample radar URL as a map server would. */
export const fetchSample = async (url, options) => {
    const radarImage = parseRadarImageUrl(url);
    if (!radarImage) return fetch(url, options);

    const response = await fetch(radarImage.mosaicUrl, options);
    if (!response.ok) return response;
    const mosaic = await createImageBitmap(await response.blob());
    try {
        return new Response(await cropMosaic(mosaic, radarImage));
    } finally {
        mosaic.close();
    }
};
