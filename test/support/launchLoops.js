import { act } from "@testing-library/react-native";

import useLoopLoading from "@/hooks/useLoopLoading";
import { createFrameLoader } from "@/services/frames/createFrameLoader";
import { createStore } from "@/state";
import { connectStorage } from "@/state/persistence";
import { mapResized } from "@/state/reducers/globeReducer";
import { selectMountedPixelCount } from "@/state/selectors/imageSelectors";
import { selectLoadedFrames } from "@/state/selectors/loopSelectors";

import { createFakeFileSystem } from "../../dev/standIns/createFakeFileSystem";
import { PNG_BYTES, createStubFeed } from "./createStubFeed";
import { createTestServices } from "./createTestServices";
import { advanceTime } from "./fakeClock";
import { renderWithStore } from "./renderWithStore";

const LOADING_DURATION_MS = 15000;

/** The parts that outlive the app: the feed, the disk, the renderer and the key-value storage. */
export const createDevice = () => {
    const feed = createStubFeed();
    const fileSystem = createFakeFileSystem({ fetchResponse: feed.fetchResponse });
    const frameRenderer = {
        reprojectFrame: async () => ({ bytes: PNG_BYTES, extension: "png" })
    };
    return { feed, fileSystem, frameRenderer, storage: createTestServices().storage };
};

const LoopLoader = ({ isEnabled }) => {
    useLoopLoading(isEnabled);
    return null;
};

/** Runs the loading pipeline beside `element`, and waits for the first loop. */
export const launchLoops = async ({
    device = createDevice(),
    actions = [],
    element,
    loadingDurationMs = LOADING_DURATION_MS
} = {}) => {
    const { feed, fileSystem, frameRenderer, storage } = device;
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
    await advanceTime(loadingDurationMs);

    return {
        ...device,
        device,
        states,
        unmount,
        select: (selector) => selector(store.getState()),
        getScanTimes: () =>
            selectLoadedFrames(store.getState()).map((frame) => frame.scanTime),
        getPeakPixelCount: () => Math.max(...states.map(selectMountedPixelCount)),
        setIsEnabled: (isEnabled) => rerender(createTree(isEnabled)),
        /** Dispatches `action`, then waits for the loading that follows. */
        dispatch: async (action, durationMs = LOADING_DURATION_MS) => {
            act(() => void store.dispatch(action));
            await advanceTime(durationMs);
        }
    };
};
