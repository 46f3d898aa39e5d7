import proj4 from "proj4";
import sharp from "sharp";

const webMercator = proj4("EPSG:3857");

/** Returns, for each of `count` output pixels, its source index, or -1 outside the source. */
const mapPixels = ({ count, sourceCount, getSourceFraction }) =>
    Array.from({ length: count }, (_, index) => {
        const fraction = getSourceFraction((index + 0.5) / count);
        return fraction >= 0 && fraction < 1 ? Math.floor(fraction * sourceCount) : -1;
    });

const resampleImage = async ({ bytes, bounds: { w, s, e, n }, box, width, height }) => {
    const [minX, minY, maxX, maxY] = box;
    const { data, info } = await sharp(bytes)
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
    const sourceColumns = mapPixels({
        count: width,
        sourceCount: info.width,
        getSourceFraction: (fraction) =>
            (webMercator.inverse([minX + fraction * (maxX - minX), 0])[0] - w) / (e - w)
    });
    const sourceRows = mapPixels({
        count: height,
        sourceCount: info.height,
        getSourceFraction: (fraction) =>
            (n - webMercator.inverse([0, maxY - fraction * (maxY - minY)])[1]) / (n - s)
    });

    const source = new Uint32Array(new Uint8Array(data).buffer);
    const output = new Uint32Array(width * height);
    sourceRows.forEach((sourceRow, row) => {
        sourceColumns.forEach((sourceColumn, column) => {
            if (sourceRow === -1 || sourceColumn === -1) return;
            output[row * width + column] = source[sourceRow * info.width + sourceColumn];
        });
    });
    return Buffer.from(output.buffer);
};

/**
 * Resolves a PNG of the EPSG:3857 `box`, sampled from `bytes`, an equirectangular image of
 * `bounds`. Without `bytes`, the PNG is transparent.
 */
export const renderRadarImage = async ({ bytes, bounds, box, width, height }) => {
    const pixels = bytes
        ? await resampleImage({ bytes, bounds, box, width, height })
        : Buffer.alloc(width * height * 4);
    return sharp(pixels, { raw: { width, height, channels: 4 } })
        .png()
        .toBuffer();
};
