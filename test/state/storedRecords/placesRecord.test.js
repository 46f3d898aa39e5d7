import fc from "fast-check";
import { setImmediate as waitForWrites } from "node:timers/promises";

import {
    pinHintDismissed,
    placeRenamed,
    placeReordered,
    selectPlaces
} from "@/state/reducers/placesReducer";
import { deletePlace, requestPin, savePin } from "@/state/thunks/placeThunks";
import { normalizePlaceName } from "@/utils/placeName";

import { createMemoryStorage } from "../../support/createMemoryStorage";
import { KANSAS, createNumberedPlaces, createPlaces } from "../../support/createPlaces";
import { getQuarantinedTexts, launchStore } from "../../support/launchStore";

const STORAGE_KEY = "skyspool.places";

const serializePlaces = (data) => JSON.stringify({ version: 1, data });
const createStorage = (data) =>
    createMemoryStorage({ [STORAGE_KEY]: serializePlaces(data) });
const getNames = (store) => selectPlaces(store.getState()).map(({ name }) => name);

test("Places are restored by their order field", async () => {
    const store = await launchStore(
        createStorage(createPlaces(["A", "B", "C"]).reverse())
    );

    expect(getNames(store)).toEqual(["A", "B", "C"]);
});

test.each([
    ["a latitude out of range", { lat: 91 }],
    ["a longitude that is a string", { lon: "-98" }],
    ["a missing id", { id: undefined }],
    ["a duplicate id", { id: "place-0" }],
    ["a null name", { name: null }],
    ["an unknown source", { source: "search" }],
    ["an invalid createdAt", { createdAt: "yesterday" }]
])("the valid Places are kept beside one with %s", async (_, fields) => {
    const store = await launchStore(createStorage(createPlaces(["A", fields, "C"])));

    expect(getNames(store)).toEqual(["A", "C"]);
});

test("partly invalid data is quarantined unchanged", async () => {
    const data = [null, ...createPlaces(["A"]), 7];
    const storage = createStorage(data);

    await launchStore(storage);

    expect(getQuarantinedTexts(storage)).toEqual([serializePlaces(data)]);
});

test.each(['{"version":1,"data":[{"id"', serializePlaces({}), '{"version":2,"data":[]}'])(
    "the unreadable value %s is quarantined and reported",
    async (text) => {
        const storage = createMemoryStorage({ [STORAGE_KEY]: text });

        const store = await launchStore(storage);

        expect(getQuarantinedTexts(storage)).toEqual([text]);
        expect(store.getState().notices.current.message).toMatch("saved places");
    }
);

test("a stored name that is too long is cut", async () => {
    const store = await launchStore(createStorage(createPlaces(["a".repeat(41)])));

    expect(getNames(store)).toEqual(["a".repeat(40)]);
});

test("a second device Place is kept as a pin", async () => {
    const places = createPlaces([{ source: "device" }, { source: "device" }]);

    const store = await launchStore(createStorage(places));

    expect(selectPlaces(store.getState())).toMatchObject([
        { source: "device" },
        { source: "pin" }
    ]);
});

test("a failed write is reported", async () => {
    const storage = createStorage([]);
    const store = await launchStore(storage);
    storage.setItem = () => Promise.reject(new Error("Database or disk is full"));

    store.dispatch(requestPin(KANSAS));
    store.dispatch(savePin("Farm"));
    await waitForWrites();

    expect(store.getState().notices.current.message).toMatch("Couldn’t save your places");
});

test("the pin hint stays dismissed after a relaunch", async () => {
    const storage = createMemoryStorage();
    (await launchStore(storage)).dispatch(pinHintDismissed());

    const store = await launchStore(storage);

    expect(store.getState().places.isPinHintDismissed).toBe(true);
});

describe("any sequence of add, rename, reorder, delete and relaunch", () => {
    // Each step updates the store and `names`, a plain array that models the list.
    const STEPS = {
        add: ({ store, names }, { name, lat, lon }) => {
            store.dispatch(requestPin({ lat, lon }));
            store.dispatch(savePin(name));
            if (names.length < 50) names.push(normalizePlaceName(name));
        },
        rename: ({ store, names }, { id, index, name }) => {
            store.dispatch(placeRenamed({ id, name }));
            if (id) names[index] = normalizePlaceName(name);
        },
        reorder: ({ store, names }, { id, index, toIndex }) => {
            store.dispatch(placeReordered({ id, toIndex }));
            if (id && toIndex < names.length) {
                names.splice(toIndex, 0, ...names.splice(index, 1));
            }
        },
        delete: ({ store, names }, { id, index }) => {
            store.dispatch(deletePlace(id));
            if (id) names.splice(index, 1);
        },
        relaunch: async (context) => {
            context.store = await launchStore(context.storage);
        }
    };

    const stepArbitrary = fc.record({
        type: fc.constantFrom("add", ...Object.keys(STEPS)),
        name: fc.string({ unit: "grapheme", maxLength: 50, size: "max" }),
        lat: fc.double({ min: -90, max: 90, noNaN: true }),
        lon: fc.double({ min: -540, max: 540, noNaN: true }),
        index: fc.nat(5),
        toIndex: fc.nat(5)
    });

    const runSteps = async (initialCount, steps) => {
        const storage = createStorage(createNumberedPlaces(initialCount));
        const store = await launchStore(storage);
        const context = { storage, store, names: getNames(store) };
        for (const step of [...steps, { type: "relaunch" }]) {
            const id = selectPlaces(context.store.getState())[step.index]?.id;
            await STEPS[step.type](context, { ...step, id });
        }
        return context;
    };

    const checkProperty = (assertion) =>
        fc.assert(
            fc.asyncProperty(
                fc.constantFrom(0, 3, 48),
                fc.array(stepArbitrary, { maxLength: 30, size: "max" }),
                async (initialCount, steps) =>
                    assertion(await runSteps(initialCount, steps))
            ),
            { seed: 20270110, numRuns: 100 }
        );

    test("gives the same list as the model", () =>
        checkProperty(({ store, names }) => {
            expect(getNames(store)).toEqual(names);
        }));

    test("stores consecutive order values", () =>
        checkProperty(({ storage, names }) => {
            const { data } = JSON.parse(storage.items.get(STORAGE_KEY));
            expect(data.map(({ order }) => order)).toEqual([...names.keys()]);
        }));

    test("stores nothing that needs quarantine", () =>
        checkProperty(({ storage }) => {
            expect(getQuarantinedTexts(storage)).toEqual([]);
        }));
});
