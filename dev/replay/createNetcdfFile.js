// The layout follows the HDF5 File Format Specification, version 3.0.
const SIGNATURE = Buffer.from("894844460d0a1a0a", "hex");
const UNDEFINED_ADDRESS = Buffer.alloc(8, 0xff);
const MESSAGE_TYPES = { dataspace: 1, datatype: 3, link: 6, layout: 8 };
const SCALAR_DATASPACE = Buffer.from("02000000", "hex");
const FLOAT32_DATATYPE = Buffer.from("11201f000400000000002000170800177f000000", "hex");

// As in a real file, the values come late in the first 128 KiB.
const FILE_BYTE_COUNT = 350000;
const ROOT_ADDRESS = 48;
const VARIABLES = {
    x: { name: "x_image", headerAddress: 128, valueAddress: 68000 },
    y: { name: "y_image", headerAddress: 256, valueAddress: 68004 }
};

const encodeUint64 = (value) => {
    const bytes = Buffer.alloc(8);
    bytes.writeBigUInt64LE(BigInt(value));
    return bytes;
};

const encodeMessage = (type, ...parts) => {
    const body = Buffer.concat(parts);
    return Buffer.concat([Buffer.of(type, body.length, 0, 0), body]);
};

const encodeObjectHeader = (messages) => {
    const body = Buffer.concat(messages);
    return Buffer.concat([Buffer.from("OHDR"), Buffer.of(2, 0, body.length), body]);
};

const encodeSuperblock = () =>
    Buffer.concat([
        SIGNATURE,
        Buffer.of(2, 8, 8, 0),
        encodeUint64(0),
        UNDEFINED_ADDRESS,
        encodeUint64(FILE_BYTE_COUNT),
        encodeUint64(ROOT_ADDRESS)
    ]);

const encodeLink = ({ name, headerAddress }) =>
    encodeMessage(
        MESSAGE_TYPES.link,
        Buffer.of(1, 0, name.length),
        Buffer.from(name),
        encodeUint64(headerAddress)
    );

const encodeDataset = (dataspace, valueAddress) =>
    encodeObjectHeader([
        encodeMessage(MESSAGE_TYPES.dataspace, dataspace),
        encodeMessage(MESSAGE_TYPES.datatype, FLOAT32_DATATYPE),
        encodeMessage(
            MESSAGE_TYPES.layout,
            Buffer.of(3, 1),
            encodeUint64(valueAddress),
            encodeUint64(4)
        )
    ]);

/**
 * Returns an HDF5 file that holds only `x_image` and `y_image`, a sector's center in
 * radians. Its checksums are zero: jsfive reads it, but the HDF5 library would not.
 */
export const createNetcdfFile = (center, { dataspace = SCALAR_DATASPACE } = {}) => {
    const file = Buffer.alloc(FILE_BYTE_COUNT);
    file.set(encodeSuperblock());
    file.set(encodeObjectHeader(Object.values(VARIABLES).map(encodeLink)), ROOT_ADDRESS);
    for (const [axis, { headerAddress, valueAddress }] of Object.entries(VARIABLES)) {
        file.set(encodeDataset(dataspace, valueAddress), headerAddress);
        file.writeFloatLE(center[axis], valueAddress);
    }
    return file;
};
