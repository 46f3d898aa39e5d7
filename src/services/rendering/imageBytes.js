import { hasBytesAt } from "../../utils/bytes.js";

const FORMATS = [
    { name: "JPEG", signature: [0xff, 0xd8], endMarker: [0xff, 0xd9] },
    {
        name: "PNG",
        signature: [0x89, 0x50, 0x4e, 0x47],
        endMarker: [0x49, 0x45, 0x4e, 0x44]
    }
];

// Some encoders pad a file after its end marker.
const MAX_TRAILER_LENGTH = 64;

/** Skia.Data.fromBytes reads a view's whole buffer, so a partial view is copied. */
export const toWholeBuffer = (bytes) =>
    bytes.byteLength === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);

/**
 * Returns bytes that Skia can take, or throws for a truncated file: Skia would decode one
 * without an error and fill in the missing rows.
 */
export const validateImageBytes = (bytes) => {
    const format = FORMATS.find(({ signature }) => hasBytesAt(bytes, 0, signature));
    const trailer = bytes.subarray(-MAX_TRAILER_LENGTH);
    if (
        format &&
        !trailer.some((_, index) => hasBytesAt(trailer, index, format.endMarker))
    ) {
        throw new Error(`The ${format.name} file of ${bytes.length} bytes is truncated`);
    }
    return toWholeBuffer(bytes);
};
