export const hasBytesAt = (bytes, offset, expectedBytes) =>
    expectedBytes.every((value, index) => bytes[offset + index] === value);
