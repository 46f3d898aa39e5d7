export const KANSAS = { lat: 38.5, lon: -98 };
export const LYON = { lat: 45.76, lon: 4.84 };

/** Returns one valid Place for each name, in order. An object overrides any field. */
export const createPlaces = (namesOrFields) =>
    namesOrFields.map((entry, order) => ({
        id: `place-${order}`,
        name: "Farm",
        lat: KANSAS.lat + Math.floor(order / 10),
        lon: KANSAS.lon + (order % 10),
        order,
        createdAt: "2026-06-01T12:00:00.000Z",
        source: "pin",
        ...(typeof entry === "string" ? { name: entry } : entry)
    }));

/** Returns Places named "Place 1" to "Place <placeCount>". */
export const createNumberedPlaces = (placeCount) =>
    createPlaces(Array.from({ length: placeCount }, (_, index) => `Place ${index + 1}`));
