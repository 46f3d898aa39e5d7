import sharp from "sharp";

import { getImageHeight, getSectorFormat } from "./sectorFormats.js";

const COMMENT_MARKER = 0xfffe;
const COMMENT_BYTE_COUNT = 8192;

/** Resolves a JPEG of the layer's shape: `image` resized, or else one flat `color`. */
export const createFrameImage = ({ layer, width, image, color }) => {
    const size = { width, height: getImageHeight(layer, width) };
    const source = image
        ? sharp(image).resize({ ...size, fit: "fill" })
        : sharp({ create: { ...size, channels: 3, background: color } });
    return source.jpeg({ quality: 90 }).toBuffer();
};

/** Inserts comment segments until the JPEG is about as large as NOAA's of that width. */
export const padFrameImage = ({ layer, width, bytes }) => {
    const missingByteCount =
        (getSectorFormat(layer).byteCounts[width] ?? 0) - bytes.length;
    const commentCount = Math.max(0, Math.round(missingByteCount / COMMENT_BYTE_COUNT));
    const comment = Buffer.alloc(COMMENT_BYTE_COUNT);
    comment.writeUInt16BE(COMMENT_MARKER, 0);
    comment.writeUInt16BE(COMMENT_BYTE_COUNT - 2, 2);
    const comments = Array(commentCount).fill(comment);
    return Buffer.concat([bytes.subarray(0, 2), ...comments, bytes.subarray(2)]);
};
