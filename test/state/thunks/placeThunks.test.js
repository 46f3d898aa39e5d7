import uuid from "react-native-uuid";

import { createStore } from "@/state";
import {
    cardOpened,
    placeRenamed,
    placeReordered,
    placesRestored,
    provisionalPinCleared,
    selectDevicePlace,
    selectPlaces
} from "@/state/reducers/placesReducer";
import {
    addDevicePlace,
    deletePlace,
    moveDevicePlace,
    requestPin,
    savePin
} from "@/state/thunks/placeThunks";

import {
    KANSAS,
    LYON,
    createNumberedPlaces,
    createPlaces
} from "../../support/createPlaces";

const LIMIT_MESSAGE = "You can keep up to 50 places. Delete one to add another.";

let store;

const setUpStore = (places = []) => {
    store = createStore({});
    store.dispatch(placesRestored(places));
};
const getPlaces = () => selectPlaces(store.getState());
const getNames = () => getPlaces().map(({ name }) => name);
const getNotice = () => store.getState().notices.current;
const addPin = (name, location = KANSAS) => {
    store.dispatch(requestPin(location));
    store.dispatch(savePin(name));
};

beforeEach(() => setUpStore());

describe("pins", () => {
    test("a saved pin is appended with every field of a Place", () => {
        setUpStore(createPlaces(["Home"]));

        addPin(" Farm ");

        expect(getPlaces()[1]).toEqual({
            ...KANSAS,
            id: expect.any(String),
            name: "Farm",
            order: 1,
            createdAt: expect.stringMatching(/^\d{4}-.+Z$/),
            source: "pin"
        });
    });

    test("the id is a UUID", () => {
        addPin("Farm");

        expect(uuid.validate(getPlaces()[0].id)).toBe(true);
    });

    test("the longitude is wrapped", () => {
        addPin("Guam", { lat: 13.5, lon: -215 });

        expect(getPlaces()[0].lon).toBe(145);
    });

    test("a cancelled pin saves nothing", () => {
        store.dispatch(requestPin(KANSAS));
        store.dispatch(provisionalPinCleared());

        expect(getPlaces()).toEqual([]);
    });

    test("a repeated save adds one Place", () => {
        addPin("Farm");
        store.dispatch(savePin("Farm"));

        expect(getNames()).toEqual(["Farm"]);
    });
});

describe("the limit", () => {
    test("the 50th pin is saved", () => {
        setUpStore(createNumberedPlaces(49));

        addPin("Farm");

        expect(getPlaces()).toHaveLength(50);
    });

    test("the 51st pin is refused before it is named", () => {
        setUpStore(createNumberedPlaces(50));

        store.dispatch(requestPin(KANSAS));

        expect(store.getState().places.provisionalPin).toBeNull();
        expect(getNotice().message).toBe(LIMIT_MESSAGE);
    });

    test("a pin is refused when Undo fills the list while it is named", () => {
        setUpStore(createNumberedPlaces(50));
        store.dispatch(deletePlace("place-0"));
        store.dispatch(requestPin(KANSAS));
        store.dispatch(getNotice().action);

        store.dispatch(savePin("Farm"));

        expect(getNames()).not.toContain("Farm");
        expect(getNotice().message).toBe(LIMIT_MESSAGE);
    });

    test("Undo is withdrawn when a new pin fills the list", () => {
        setUpStore(createNumberedPlaces(50));
        store.dispatch(deletePlace("place-0"));

        addPin("Farm");

        expect(getNotice()).toBeNull();
    });

    test("Undo does not add a 51st Place", () => {
        setUpStore(createNumberedPlaces(50));
        store.dispatch(deletePlace("place-0"));
        const undoAction = getNotice().action;
        addPin("Farm");

        store.dispatch(undoAction);

        expect(getPlaces()).toHaveLength(50);
    });
});

describe("editing", () => {
    beforeEach(() => setUpStore(createPlaces(["A", "B", "C"])));

    test("renaming normalizes the name", () => {
        store.dispatch(placeRenamed({ id: "place-1", name: "  " }));

        expect(getNames()).toEqual(["A", "Pinned place", "C"]);
    });

    test("reordering moves the Place to the index", () => {
        store.dispatch(placeReordered({ id: "place-0", toIndex: 2 }));

        expect(getNames()).toEqual(["B", "C", "A"]);
    });

    test.each([-1, 3])("reordering to index %i changes nothing", (toIndex) => {
        store.dispatch(placeReordered({ id: "place-1", toIndex }));

        expect(getNames()).toEqual(["A", "B", "C"]);
    });

    test("Undo restores the deleted Place at its index", () => {
        const expectedPlaces = getPlaces();
        store.dispatch(deletePlace("place-1"));

        store.dispatch(getNotice().action);

        expect(getPlaces()).toEqual(expectedPlaces);
    });

    test("deleting a Place closes its card", () => {
        store.dispatch(cardOpened("place-1"));

        store.dispatch(deletePlace("place-1"));

        expect(store.getState().places.openCardId).toBeNull();
    });

    test("deleting an unknown id offers no Undo", () => {
        store.dispatch(deletePlace("unknown"));

        expect(getNotice()).toBeNull();
    });
});

describe("the device Place", () => {
    test("it is inserted first", () => {
        addPin("Farm");

        store.dispatch(addDevicePlace(LYON));

        expect(getNames()).toEqual(["My location", "Farm"]);
    });

    test("a second one is not added", () => {
        store.dispatch(addDevicePlace(KANSAS));
        store.dispatch(addDevicePlace(LYON));

        expect(getPlaces()).toHaveLength(1);
    });

    test("Undo does not restore it beside a new one", () => {
        setUpStore(createPlaces([{ source: "device" }]));
        store.dispatch(deletePlace("place-0"));
        const undoAction = getNotice().action;
        store.dispatch(addDevicePlace(LYON));

        store.dispatch(undoAction);

        expect(getPlaces()).toMatchObject([LYON]);
    });

    test("a move of 100 m is ignored", () => {
        store.dispatch(addDevicePlace(KANSAS));

        store.dispatch(moveDevicePlace({ ...KANSAS, lat: KANSAS.lat + 0.001 }));

        expect(selectDevicePlace(store.getState())).toMatchObject(KANSAS);
    });
});
