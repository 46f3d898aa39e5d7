import env from "@/env";
import { createStore } from "@/state";
import {
    cameraGestureStarted,
    cameraRequestApplied,
    cameraRequested
} from "@/state/reducers/globeReducer";
import { placesRestored, selectDevicePlace } from "@/state/reducers/placesReducer";
import {
    REGIONAL_ZOOM,
    addMyLocation,
    requestLocation,
    syncLocation
} from "@/state/thunks/locationThunks";

import { createFakeLocationService } from "../../../dev/standIns/createFakeLocationService";
import {
    KANSAS,
    LYON,
    createNumberedPlaces,
    createPlaces
} from "../../support/createPlaces";

let store;
let locationService;

const setUpStore = (options) => {
    locationService = createFakeLocationService({ position: KANSAS, ...options });
    store = createStore({ locationService });
};
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getCameraRequest = () => store.getState().globe.cameraRequest;
const getMessage = () => store.getState().notices.current?.message;
const delayPosition = (delayMs) => {
    locationService.getPosition = () =>
        new Promise((resolve) => setTimeout(resolve, delayMs, KANSAS));
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("requestLocation", () => {
    test("it resolves while the position is still pending", async () => {
        setUpStore({ readResult: "pending" });

        await expect(store.dispatch(requestLocation())).resolves.toBe("granted");
    });

    test.each([
        ["granted", true],
        ["denied", false]
    ])("the answer %s sets locationGranted to %s", async (promptAnswer, expected) => {
        setUpStore({ promptAnswer });

        await store.dispatch(requestLocation());

        expect(store.getState().settings.locationGranted).toBe(expected);
    });

    test("a denial reads no position", async () => {
        setUpStore({ promptAnswer: "denied" });

        await store.dispatch(requestLocation());

        expect(locationService.readCount).toBe(0);
    });

    test("it centers at a regional zoom, also after an earlier gesture", async () => {
        setUpStore();
        store.dispatch(cameraGestureStarted());

        await store.dispatch(requestLocation());
        await advanceTime();

        expect(getCameraRequest()).toMatchObject({ ...KANSAS, zoom: REGIONAL_ZOOM });
    });

    test("a known position centers the camera without waiting for the read", async () => {
        setUpStore({ permission: "granted" });
        await store.dispatch(syncLocation());
        store.dispatch(cameraRequestApplied());
        locationService.readResult = "pending";

        await store.dispatch(requestLocation());

        expect(getCameraRequest()).toMatchObject(KANSAS);
    });

    test.each(["error", "pending"])(
        "the read result %s keeps the view and shows a message",
        async (readResult) => {
            setUpStore({ readResult });

            await store.dispatch(requestLocation());
            await advanceTime(env.LOCATION_TIMEOUT_MS);

            expect(getCameraRequest()).toBeNull();
            expect(getMessage()).toMatch("Couldn’t find your location");
        }
    );

    test("a prompt that fails resolves to the unchanged permission", async () => {
        setUpStore();
        locationService.requestPermission = () =>
            Promise.reject(new Error("No activity"));

        await expect(store.dispatch(requestLocation())).resolves.toBe("undetermined");
    });

    // Android's prompt returns the app to the foreground, which starts a second read.
    test("a failed syncLocation read does not cancel the centering", async () => {
        setUpStore();
        delayPosition(1000);
        await store.dispatch(requestLocation());
        locationService.getPosition = () => Promise.reject(new Error("Services are off"));

        await store.dispatch(syncLocation());
        await advanceTime(1000);

        expect(getCameraRequest()).toMatchObject(KANSAS);
    });

    test("a gesture during the read cancels the centering", async () => {
        setUpStore();
        delayPosition(5000);
        await store.dispatch(requestLocation());

        store.dispatch(cameraGestureStarted());
        await advanceTime(5000);

        expect(getCameraRequest()).toBeNull();
    });

    test("another camera request during the read cancels the centering", async () => {
        setUpStore();
        delayPosition(5000);
        await store.dispatch(requestLocation());

        store.dispatch(cameraRequested(LYON));
        await advanceTime(5000);

        expect(getCameraRequest()).toMatchObject(LYON);
    });
});

describe("syncLocation", () => {
    test("it never prompts", async () => {
        setUpStore();

        await store.dispatch(syncLocation());

        expect(locationService.promptCount).toBe(0);
    });

    test("it centers at launch", async () => {
        setUpStore({ permission: "granted" });

        await store.dispatch(syncLocation());

        expect(getCameraRequest()).toMatchObject(KANSAS);
    });

    test("it does not center after the user has moved the camera", async () => {
        setUpStore({ permission: "granted" });
        store.dispatch(cameraGestureStarted());

        await store.dispatch(syncLocation());

        expect(getCameraRequest()).toBeNull();
    });

    test("it does not center a second time", async () => {
        setUpStore({ permission: "granted" });
        await store.dispatch(syncLocation());
        store.dispatch(cameraRequestApplied());

        await store.dispatch(syncLocation());

        expect(getCameraRequest()).toBeNull();
    });

    test("a failed read shows no message", async () => {
        setUpStore({ permission: "granted", readResult: "error" });

        await store.dispatch(syncLocation());

        expect(getMessage()).toBeUndefined();
    });

    test("the device Place follows the position", async () => {
        setUpStore({ permission: "granted", position: LYON });
        store.dispatch(placesRestored(createPlaces([{ source: "device" }])));

        await store.dispatch(syncLocation());

        expect(selectDevicePlace(store.getState())).toMatchObject(LYON);
    });
});

describe("after revocation", () => {
    beforeEach(async () => {
        setUpStore({ permission: "granted" });
        await store.dispatch(syncLocation());
        await store.dispatch(addMyLocation());
        locationService.setPermission("denied");
        locationService.position = LYON;
        await store.dispatch(syncLocation());
    });

    test("the device Place stays where it was", () => {
        expect(selectDevicePlace(store.getState())).toMatchObject(KANSAS);
    });

    test("the position is forgotten", () => {
        expect(store.getState().location.position).toBeNull();
    });

    test("locationGranted is false", () => {
        expect(store.getState().settings.locationGranted).toBe(false);
    });
});

test("a position that arrives after revocation is dropped", async () => {
    setUpStore();
    delayPosition(5000);
    await store.dispatch(requestLocation());
    locationService.setPermission("denied");
    await store.dispatch(syncLocation());

    await advanceTime(5000);

    expect(store.getState().location.position).toBeNull();
});

test("addMyLocation is refused with a message at 50 Places", async () => {
    setUpStore({ permission: "granted" });
    await store.dispatch(syncLocation());
    store.dispatch(placesRestored(createNumberedPlaces(50)));

    await store.dispatch(addMyLocation());

    expect(selectDevicePlace(store.getState())).toBeUndefined();
    expect(getMessage()).toMatch("up to 50 places");
});
