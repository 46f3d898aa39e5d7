import { act } from "@testing-library/react-native";

import useLoopLoading from "@/hooks/useLoopLoading";
import { createFrameLoader } from "@/services/frames/createFrameLoader";
import { createStore } from "@/state";
import { connectStorage } from "@/state/persistence";
import { mapResized } from "@/state/reducers/globeReducer";
import { selectMountedPixelCount } from "@/state/selectors/imageSelectors";

import { createFakeFileSystem } from "../../dev/standIns/createFakeFileSystem";
import { PNG_BYTES, createStubFeed } from "./createStubFeed";
import { createTestServices } from "./createTestServices";
import { renderWithStore } from "./renderWithStore";

export const LAUNCH_TIME = Date.parse("2026-10-07T18:00:10Z");
const LOADING_DURATION_MS = 15000;
const STEP_DURATION_MS = 5000;

/** Gives each test fake timers, and hides the warnings of the failures that it causes. */
export const installFakeClock = () => {
    beforeEach(() => {
        jest.useFakeTimers({ now: LAUNCH_TIME });
        jest.spyOn(console, "warn").mockImplementation(() => {});
    });
    afterEach(() => {
        jest.useRealTimers();
        jest.restoreAllMocks();
    });
};

/** Advances in steps, because React runs effects only at the end of each `act`. */
export const advanceTime = async (durationMs, maxStepMs = STEP_DURATION_MS) => {
    await act(() => jest.advanceTimersByTimeAsync(0));
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += maxStepMs) {
        const stepMs = Math.min(maxStepMs, durationMs - elapsedMs);
        await act(() => jest.advanceTimersByTimeAsync(stepMs));
    }
};

/** The parts that outlive the app: the feed, the disk and the key-value storage. */
export const createDevice = () => {
    const feed = createStubFeed();
    const fileSystem = createFakeFileSystem({ fetchResponse: feed.fetchResponse });
    return { feed, fileSystem, storage: createTestServices().storage };
};

const LoopLoader = ({ isEnabled }) => {
    useLoopLoading(isEnabled);
    return null;
};

/** Runs the loading pipeline beside `element`, and waits for the first loop. */
export const launchLoops = async ({
    device = createDevice(),
    actions = [],
    element
} = {}) => {
    const { feed, fileSystem, storage } = device;
    const frameRenderer = {
        reprojectFrame: async () => ({ bytes: PNG_BYTES, extension: "png" })
    };
    const services = createTestServices({
        imageryService: feed.imageryService,
        frameLoader: createFrameLoader({ fileSystem, frameRenderer }),
        fileSystem,
        storage
    });
    const store = createStore(services);
    await connectStorage(store, storage);

    const states = [];
    store.subscribe(() => states.push(store.getState()));
    const createTree = (isEnabled) => (
        <>
            <LoopLoader isEnabled={isEnabled} />
            {element}
        </>
    );
    const { rerender, unmount } = renderWithStore(createTree(true), {
        store,
        services,
        actions: [mapResized({ width: 390, height: 844, pixelRatio: 3 }), ...actions]
    });
    await advanceTime(LOADING_DURATION_MS);

    return {
        ...device,
        device,
        states,
        unmount,
        select: (selector) => selector(store.getState()),
        getPeakPixelCount: () => Math.max(...states.map(selectMountedPixelCount)),
        setIsEnabled: (isEnabled) => rerender(createTree(isEnabled)),
        /** Dispatches `action`, then waits for the loading that follows. */
        dispatch: async (action, durationMs = LOADING_DURATION_MS) => {
            act(() => void store.dispatch(action));
            await advanceTime(durationMs);
        }
    };
};
