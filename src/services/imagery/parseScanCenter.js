import { File as Hdf5File } from "jsfive";

import { runWithAsciiDecoder } from "./runWithAsciiDecoder.js";

// A real header takes about 60 slices.
const MAX_SLICE_COUNT = 500;
const MAX_SCAN_ANGLE = 0.151872;

/**
 * jsfive follows a file's addresses and counts unchecked, so a damaged B-tree or heap can
 * keep it looping. It slices the buffer once per node, which is where this copy stops it.
 */
const createGuardedBuffer = (bytes) => {
    const { buffer } = new Uint8Array(bytes);
    let remainingSliceCount = MAX_SLICE_COUNT;
    buffer.slice = (start, end) => {
        if (remainingSliceCount === 0) throw new Error("slice limit reached");
        remainingSliceCount -= 1;
        return ArrayBuffer.prototype.slice.call(buffer, start, end);
    };
    const forbidSlices = () => {
        remainingSliceCount = 0;
    };
    return { buffer, forbidSlices };
};

const readScanAngle = (dataset) => {
    // jsfive allocates an array of the declared shape, however large it is.
    if (dataset.shape.length > 0 || !/^[<>]f[48]$/.test(dataset.dtype)) {
        throw new Error(`${dataset.name} is not a floating-point scalar`);
    }
    const [angle] = dataset.value;
    if (!Number.isFinite(angle) || Math.abs(angle) > MAX_SCAN_ANGLE) {
        throw new Error(`${dataset.name} ${angle} is not a scan angle`);
    }
    return angle;
};

const readCenter = (bytes) => {
    const { buffer, forbidSlices } = createGuardedBuffer(bytes);
    const file = new Hdf5File(buffer);
    const datasets = [file.get("x_image"), file.get("y_image")];
    // A scalar is stored contiguously. Only chunked storage, of any size, needs slices.
    forbidSlices();
    const [x, y] = datasets.map(readScanAngle);
    return { x, y };
};

/** Returns { x, y } in radians from the first bytes (a Uint8Array) of an ABI netCDF file. */
export const parseScanCenter = (bytes) => {
    try {
        return runWithAsciiDecoder(() => readCenter(bytes));
    } catch (error) {
        // jsfive also throws strings.
        throw new Error(`The netCDF header is unreadable: ${error.message ?? error}`);
    }
};
