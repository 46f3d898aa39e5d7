const NEIGHBOR_OFFSETS = [-1, 0, 1];

/** A set of [x, y] points that finds a point closer than spacing in constant time. */
export const createSpacingGrid = (spacing) => {
    const cells = new Map();
    const getKey = (x, y) => `${Math.floor(x / spacing)},${Math.floor(y / spacing)}`;
    const getPoints = (x, y) => cells.get(getKey(x, y)) ?? [];

    return {
        addPoint: ([x, y]) => cells.set(getKey(x, y), [...getPoints(x, y), [x, y]]),
        hasNeighbor: ([x, y]) =>
            NEIGHBOR_OFFSETS.flatMap((column) =>
                NEIGHBOR_OFFSETS.flatMap((row) =>
                    getPoints(x + column * spacing, y + row * spacing)
                )
            ).some(([otherX, otherY]) => Math.hypot(otherX - x, otherY - y) < spacing)
    };
};
