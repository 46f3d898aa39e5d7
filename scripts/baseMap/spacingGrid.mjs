const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap((x) => [-1, 0, 1].map((y) => [x, y]));

/** A set of [x, y] points with a fast test for a point closer than spacing. */
export const createSpacingGrid = (spacing) => {
    const cells = new Map();

    const getCell = (x, y) => {
        const key = `${Math.floor(x / spacing)},${Math.floor(y / spacing)}`;
        if (!cells.has(key)) cells.set(key, []);
        return cells.get(key);
    };

    return {
        addPoint: ([x, y]) => getCell(x, y).push([x, y]),
        hasNeighbor: ([x, y]) =>
            NEIGHBOR_OFFSETS.some(([column, row]) =>
                getCell(x + column * spacing, y + row * spacing).some(
                    ([otherX, otherY]) => Math.hypot(otherX - x, otherY - y) < spacing
                )
            )
    };
};
