import { getFraction, mixValues, smoothstep } from "./math.mjs";
import { createSampler } from "./textures.mjs";

const TILE_SIZE = 1024;
const BASE_CELL_COUNT = 16;
const OCTAVE_COUNT = 6;

const hashCell = (column, row, seed) => {
    let hash = Math.imul(column, 374761393) + Math.imul(row, 668265263) + seed * 7919;
    hash = Math.imul(hash ^ (hash >>> 13), 1274126177);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
};

/** Perlin noise that repeats every `cellCount` cells. */
const getGradientNoise = (x, y, cellCount, seed) => {
    const column = Math.floor(x);
    const row = Math.floor(y);
    const getCorner = (cornerX, cornerY) => {
        const angle =
            2 * Math.PI * hashCell(cornerX % cellCount, cornerY % cellCount, seed);
        return Math.cos(angle) * (x - cornerX) + Math.sin(angle) * (y - cornerY);
    };
    const ratioX = smoothstep(0, 1, x - column);
    return mixValues(
        mixValues(getCorner(column, row), getCorner(column + 1, row), ratioX),
        mixValues(getCorner(column, row + 1), getCorner(column + 1, row + 1), ratioX),
        smoothstep(0, 1, y - row)
    );
};

const standardizeValues = (values) => {
    const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
    const variance =
        values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length;
    return values.map((value) => (value - mean) / Math.sqrt(variance));
};

/** Returns `(x, y)` => noise with mean 0, variance 1 and features about 1 unit wide. */
const createFractalNoise = ({ seed, gain, shapeOctave }) => {
    const values = new Float32Array(TILE_SIZE ** 2);
    for (let octave = 0; octave < OCTAVE_COUNT; octave += 1) {
        const cellCount = BASE_CELL_COUNT * 2 ** octave;
        const scale = cellCount / TILE_SIZE;
        const amplitude = gain ** octave;
        for (let index = 0; index < values.length; index += 1) {
            // The offset keeps the octaves' lattices from coinciding.
            const x = (index % TILE_SIZE) * scale + octave * 0.37;
            const y = Math.floor(index / TILE_SIZE) * scale + octave * 0.61;
            values[index] +=
                amplitude * shapeOctave(getGradientNoise(x, y, cellCount, seed + octave));
        }
    }
    const samplePixel = createSampler(standardizeValues(values), TILE_SIZE, TILE_SIZE);
    const pixelsPerUnit = TILE_SIZE / BASE_CELL_COUNT;
    return (x, y) => samplePixel(x * pixelsPerUnit, y * pixelsPerUnit);
};

export const sampleNoise = createFractalNoise({
    seed: 1,
    gain: 0.62,
    shapeOctave: (value) => value
});

export const sampleBillowNoise = createFractalNoise({
    seed: 20,
    gain: 0.55,
    shapeOctave: Math.abs
});

/**
 * Periodic advection (a flow map). `sampleAt(time)` samples a field that has moved for
 * `time` periods, from -0.5 to 0.5. Two copies half a period apart are cross-faded, and
 * each one resets while its weight is 0, so `phase` 0 and 1 give the same value.
 */
export const advectField = (phase, sampleAt) => {
    const time = getFraction(phase) - 0.5;
    const weight = smoothstep(0.45, 0.05, Math.abs(time));
    return mixValues(sampleAt(getFraction(phase + 0.5) - 0.5), sampleAt(time), weight);
};
