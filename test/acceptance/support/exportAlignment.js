import sharp from "sharp";

const PATCH_SIZE = 64;
const SEARCH_RADIUS = 6;
const MARGIN = SEARCH_RADIUS + 1;
const MIN_CORRELATION = 0.7;

// A patch counts only if a shift of this many pixels in any direction lowers its match.
// A straight line or a smooth gradient matches itself along some direction.
const PEAK_RADIUS = 3;
const MIN_PEAK_HEIGHT = 0.15;

const createRange = (start, end, step = 1) =>
    Array.from(
        { length: Math.floor((end - start) / step) + 1 },
        (_, i) => start + i * step
    );

const createGrid = (xValues, yValues) =>
    yValues.flatMap((y) => xValues.map((x) => ({ x, y })));

const SHIFTS = createGrid(
    createRange(-SEARCH_RADIUS, SEARCH_RADIUS),
    createRange(-SEARCH_RADIUS, SEARCH_RADIUS)
);

/** Keeps edges and drops brightness, which differs with the resolution of the source. */
const decodeDetail = async (imageBytes) => {
    const decodeBlurred = (sigma) =>
        sharp(imageBytes)
            .greyscale()
            .blur(sigma)
            .raw()
            .toBuffer({ resolveWithObject: true });
    const [fine, coarse] = await Promise.all([decodeBlurred(1), decodeBlurred(4)]);
    const values = Int16Array.from(
        fine.data,
        (value, index) => value - coarse.data[index]
    );
    return { width: fine.info.width, height: fine.info.height, values };
};

const getCorrelation = (first, second, origin, shift) => {
    const shiftOffset = shift.y * second.width + shift.x;
    let product = 0;
    let firstEnergy = 0;
    let secondEnergy = 0;
    for (let y = origin.y; y < origin.y + PATCH_SIZE; y++) {
        const rowStart = y * first.width + origin.x;
        for (let index = rowStart; index < rowStart + PATCH_SIZE; index++) {
            const firstValue = first.values[index];
            const secondValue = second.values[index + shiftOffset];
            product += firstValue * secondValue;
            firstEnergy += firstValue * firstValue;
            secondEnergy += secondValue * secondValue;
        }
    }
    return product / Math.sqrt(firstEnergy * secondEnergy) || 0;
};

/** Returns the x of the vertex of the parabola through three values at x = -1, 0 and 1. */
const findVertex = (left, center, right) =>
    (left - right) / (2 * (left - 2 * center + right));

const findPatchOffset = (first, second, origin) => {
    const [best, ...others] = SHIFTS.map((shift) => ({
        ...shift,
        correlation: getCorrelation(first, second, origin, shift)
    })).sort((a, b) => b.correlation - a.correlation);
    const rival = others.find(
        ({ x, y }) => Math.hypot(x - best.x, y - best.y) >= PEAK_RADIUS
    );
    const isDistinct =
        best.correlation >= MIN_CORRELATION &&
        best.correlation - rival.correlation >= MIN_PEAK_HEIGHT;
    if (!isDistinct) return null;

    const getNeighbor = (deltaX, deltaY) =>
        getCorrelation(first, second, origin, { x: best.x + deltaX, y: best.y + deltaY });
    return Math.hypot(
        best.x + findVertex(getNeighbor(-1, 0), best.correlation, getNeighbor(1, 0)),
        best.y + findVertex(getNeighbor(0, -1), best.correlation, getNeighbor(0, 1))
    );
};

/**
 * Matches square patches of two images of one size by cross-correlation. Resolves with the
 * offset in pixels of each patch that has a distinct match within SEARCH_RADIUS.
 */
export const measureFeatureOffsets = async (firstBytes, secondBytes) => {
    const [first, second] = await Promise.all(
        [firstBytes, secondBytes].map(decodeDetail)
    );
    const getOrigins = (length) =>
        createRange(MARGIN, length - PATCH_SIZE - MARGIN, PATCH_SIZE);

    return createGrid(getOrigins(first.width), getOrigins(first.height))
        .map((origin) => findPatchOffset(first, second, origin))
        .filter((offset) => offset !== null);
};

/**
 * Runs in the page. Software WebGL's sin and cos are coarse enough to move the globe on
 * screen by pixels at zoom 7, so this replaces them in the globe's vertex shader.
 */
export const installExactSine = () => {
    const EXACT_SINE = `float getExactSine(float angle) {
        float x = PI / 2.0 - abs(mod(angle + PI / 2.0, 2.0 * PI) - PI);
        float s = x * x;
        return x * (1.0 - s / 6.0 * (1.0 - s / 20.0 * (1.0 - s / 42.0
            * (1.0 - s / 72.0 * (1.0 - s / 110.0)))));
    }\n`;
    const { shaderSource } = WebGL2RenderingContext.prototype;
    WebGL2RenderingContext.prototype.shaderSource = function (shader, source) {
        const exactSource = source
            .replace("vec3 projectToSphere(", (match) => EXACT_SINE + match)
            .replace("sin(spherical_x)", "getExactSine(spherical_x)")
            .replace("cos(spherical_x)", "getExactSine(spherical_x + PI / 2.0)");
        shaderSource.call(this, shader, exactSource);
    };
};
