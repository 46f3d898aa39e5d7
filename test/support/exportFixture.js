import { createFrameLoader } from "@/services/frames/createFrameLoader";
import { createStore } from "@/state";
import {
    baseMapInstalled,
    cameraStopped,
    mapResized
} from "@/state/reducers/globeReducer";
import {
    frameLoaded,
    loopActivated,
    pollSucceeded,
    radarToggled
} from "@/state/reducers/loopsReducer";
import { MINUTE_MS } from "@/utils/durations";
import { getFixedExtent } from "@/utils/layers";

import { createFakeFileSystem } from "../../dev/standIns/createFakeFileSystem";
import { createFakeMediaLibrary } from "../../dev/standIns/createFakeMediaLibrary";
import { createFakeSharingService } from "../../dev/standIns/createFakeSharingService";
import { createFakeVideoEncoder } from "../../dev/standIns/createFakeVideoEncoder";
import { createTestServices } from "./createTestServices";

const FIRST_SCAN_TIME_MS = Date.parse("2024-09-26T12:51:00Z");
const SCAN_INTERVAL_MS = 5 * MINUTE_MS;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const PNG_END_CHUNK = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

const SOURCE_BYTE_COUNT = 100e3;

export const getScanTime = (index) =>
    new Date(FIRST_SCAN_TIME_MS + index * SCAN_INTERVAL_MS).toISOString();

export const createFrame = (index) => ({
    layer: "conus",
    satellite: "east",
    scanTime: getScanTime(index),
    status: "pending",
    extent: getFixedExtent("conus", "east"),
    sizes: [625, 1250, 2500, 5000, 10000].map((width) => ({
        url: `https://imagery.test/${index}/${width}.jpg`,
        width,
        height: 0.6 * width,
        byteCount: SOURCE_BYTE_COUNT
    }))
});

// The byte after a source's signature is its frame index, which the composer passes on.
const createResponse = (url) => {
    if (url.includes("radar")) {
        return new Response(Uint8Array.of(...PNG_SIGNATURE, ...PNG_END_CHUNK));
    }
    const bytes = new Uint8Array(SOURCE_BYTE_COUNT);
    bytes.set([...JPEG_SIGNATURE, Number(url.split("/").at(-2))]);
    return new Response(bytes);
};

const createStubRenderer = () => {
    const composer = {
        composeFrame: jest.fn(async ({ sourceBytes }) =>
            Uint8Array.of(sourceBytes[JPEG_SIGNATURE.length])
        ),
        dispose: jest.fn()
    };
    return { composer, createComposer: jest.fn(async () => composer) };
};

const createExportServices = () => {
    const fetchResponse = jest.fn(async (url) => createResponse(url));
    const fileSystem = createFakeFileSystem({ fetchResponse, readAsset: () => [0] });
    const frameRenderer = createStubRenderer();
    const createImage = jest.fn(async () => "data:image/png;base64,AQID");
    const services = createTestServices({
        fileSystem,
        frameRenderer,
        frameLoader: createFrameLoader({ fileSystem, frameRenderer }),
        imageryService: {
            getRadarImageUrl: ({ scanTime }) => `https://radar.test/${scanTime}`
        },
        mapLibre: { StaticMapImageManager: { createImage } },
        videoEncoder: createFakeVideoEncoder({ fileSystem, imageDelayMs: 0 }),
        sharingService: createFakeSharingService({ fileSystem }),
        mediaLibrary: createFakeMediaLibrary({ fileSystem })
    });
    return { services, fetchResponse, createImage, composer: frameRenderer.composer };
};

export const loadFrames = (store, key, frames) => {
    store.dispatch(
        pollSucceeded({ key, listedFrames: frames, polledAt: getScanTime(0) })
    );
    frames.forEach(({ scanTime }) =>
        store.dispatch(frameLoaded({ key, scanTime, image: { localPath: "file:///a" } }))
    );
};

/** Turns radar on, with a loaded scan at the time of each given frame index. */
export const loadRadar = (store, frameIndexes) => {
    store.dispatch(radarToggled());
    const frames = frameIndexes.map((index) => ({
        scanTime: getScanTime(index),
        url: `https://radar.test/shown/${index}`
    }));
    loadFrames(store, "radar:conus", frames);
};

/** A store with a loaded US loop, over the real frame loader and a stub renderer. */
export const createExportFixture = ({ frameCount = 3 } = {}) => {
    const fixture = createExportServices();
    const { fileSystem } = fixture.services;
    const store = createStore(fixture.services);

    store.dispatch(mapResized({ width: 390, height: 844, pixelRatio: 3 }));
    store.dispatch(baseMapInstalled({ tilesUrl: "tiles", glyphsUrl: "glyphs" }));
    store.dispatch(cameraStopped({ lat: 26, lon: -85, zoom: 5, bearing: 0 }));
    store.dispatch(loopActivated({ key: "conus:east", loopLength: frameCount }));
    const frames = Array.from({ length: frameCount }, (_, index) => createFrame(index));
    loadFrames(store, "conus:east", frames);

    return {
        ...fixture,
        store,
        getJob: () => store.getState().export.job,
        listExportFiles: () =>
            fileSystem
                .getFileUris()
                .filter((uri) => !uri.startsWith(`${fileSystem.cacheDirectory}/frames/`))
    };
};

/** Makes the next call of a mock function wait. `started` resolves when it is called. */
export const holdNextCall = (mockFunction) => {
    const implementation = mockFunction.getMockImplementation();
    const hold = {};
    const released = new Promise((resolve) => (hold.release = resolve));
    hold.started = new Promise((resolve) => {
        mockFunction.mockImplementationOnce(async (...parameters) => {
            resolve();
            await released;
            return implementation(...parameters);
        });
    });
    return hold;
};

/** Makes the encoder wait for a cancel, and resolves once it has written a file. */
export const stallEncoder = ({ store, services }) => {
    services.videoEncoder.isStalled = true;
    return new Promise((resolve) => {
        store.subscribe(() => services.videoEncoder.jobs[0]?.images.length && resolve());
    });
};
