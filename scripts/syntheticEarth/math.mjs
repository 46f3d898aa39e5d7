export const clampToUnit = (value) => Math.min(1, Math.max(0, value));

export const getFraction = (value) => value - Math.floor(value);

export const mixValues = (from, to, ratio) => from + (to - from) * ratio;

/** GLSL's smoothstep: 0 at `start`, 1 at `end`. `start` may be greater than `end`. */
export const smoothstep = (start, end, value) => {
    const ratio = clampToUnit((value - start) / (end - start));
    return ratio * ratio * (3 - 2 * ratio);
};
