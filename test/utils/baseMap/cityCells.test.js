import {
    decodeCell,
    encodeCell,
    getCellIndex,
    getCellIndexes
} from "@/utils/baseMap/cityCells";

describe("decodeCell", () => {
    test("restores encoded cities to 0.01° and thousands of people", () => {
        const city = {
            name: "São Paulo",
            lat: -23.5475,
            lon: -46.6361,
            population: 10021295
        };
        const cellIndex = getCellIndex(city);

        expect(decodeCell(cellIndex, encodeCell(cellIndex, [city]))).toEqual([
            { name: "São Paulo", lat: -23.55, lon: -46.64, population: 10021000 }
        ]);
    });
});

describe("getCellIndexes", () => {
    test("includes cells on both sides of the antimeridian", () => {
        expect(getCellIndexes({ n: 1, s: 0.5, e: 181, w: 179 })).toEqual([
            getCellIndex({ lat: 1, lon: 179 }),
            getCellIndex({ lat: 1, lon: -179 })
        ]);
    });

    test("lists each cell once for bounds larger than the globe", () => {
        const cellIndexes = getCellIndexes({ n: 120, s: -120, e: 200, w: -200 });

        expect(cellIndexes).toHaveLength(new Set(cellIndexes).size);
    });
});
