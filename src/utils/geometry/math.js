export const toRadians = (degrees) => (degrees * Math.PI) / 180;

export const toDegrees = (radians) => (radians * 180) / Math.PI;

export const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

/** Returns `stepCount + 1` evenly spaced values from `start` to `end`, both included. */
export const divideRange = (start, end, stepCount) =>
    Array.from(
        { length: stepCount + 1 },
        (_, index) => start + ((end - start) * index) / stepCount
    );
