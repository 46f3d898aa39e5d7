import {
    closeExport,
    interruptExport,
    removeExportFiles,
    saveVideo,
    shareVideo,
    startExport
} from "@/state/thunks/exportThunks";

import { createExportFixture, holdNextCall } from "../../support/exportFixture";

const createFinishedExport = async (sharingControls) => {
    const fixture = createExportFixture();
    Object.assign(fixture.services.sharingService, sharingControls);
    await fixture.store.dispatch(startExport());
    return { ...fixture, outputPath: fixture.getJob().outputPath };
};

beforeEach(() => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
});

afterEach(() => {
    jest.restoreAllMocks();
});

test("the video is shared, not a temporary file that the encoder left beside it", async () => {
    const { store, services, getJob } = createExportFixture();
    const { fileSystem, videoEncoder } = services;
    const { encodeVideo } = videoEncoder;
    videoEncoder.encodeVideo = async (options) => {
        await fileSystem.writeBytes(`${options.outputUri}.sb-1`, Uint8Array.of(0));
        await encodeVideo(options);
    };

    await store.dispatch(startExport());

    expect(getJob().outputPath).toMatch(/\.mp4$/);
});

describe("cleanup", () => {
    test("only the video remains after encoding", async () => {
        const { listExportFiles, outputPath } = await createFinishedExport();

        expect(listExportFiles()).toEqual([outputPath]);
    });

    test("closing the sheet deletes the video", async () => {
        const { store, listExportFiles } = await createFinishedExport();

        await store.dispatch(closeExport());

        expect(listExportFiles()).toEqual([]);
    });

    test("a move to the background keeps a finished video", async () => {
        const { store, getJob, listExportFiles, outputPath } =
            await createFinishedExport();

        await store.dispatch(interruptExport());

        expect(getJob().status).toBe("done");
        expect(listExportFiles()).toEqual([outputPath]);
    });

    test("launch deletes the files of a killed job", async () => {
        const { store, composer, listExportFiles } = createExportFixture();
        const composeCall = holdNextCall(composer.composeFrame);
        store.dispatch(startExport());
        await composeCall.started;

        await store.dispatch(removeExportFiles());

        expect(listExportFiles()).toEqual([]);
    });

    test("launch continues when the files cannot be deleted", async () => {
        const { store, services } = createExportFixture();
        services.fileSystem.failNextCall("remove");

        await expect(store.dispatch(removeExportFiles())).resolves.toBeUndefined();
    });
});

describe("where the receiving app reads the file later", () => {
    const ANDROID_SHARING = { isFileReadAfterSharing: true };

    test("closing the sheet keeps a shared video", async () => {
        const { store, listExportFiles, outputPath } =
            await createFinishedExport(ANDROID_SHARING);

        await store.dispatch(closeExport());

        expect(listExportFiles()).toEqual([outputPath]);
    });

    test("the next export deletes a shared video", async () => {
        const { store, getJob, listExportFiles } =
            await createFinishedExport(ANDROID_SHARING);
        await store.dispatch(closeExport());

        await store.dispatch(startExport());

        expect(listExportFiles()).toEqual([getJob().outputPath]);
    });

    test("the next launch deletes a shared video", async () => {
        const { store, listExportFiles } = await createFinishedExport(ANDROID_SHARING);
        await store.dispatch(closeExport());

        await store.dispatch(removeExportFiles());

        expect(listExportFiles()).toEqual([]);
    });
});

describe("shareVideo", () => {
    test("ignores a second call while the share sheet is open", async () => {
        const { store, services } = await createFinishedExport();
        services.sharingService.sharedUris = [];

        await Promise.all([store.dispatch(shareVideo()), store.dispatch(shareVideo())]);

        expect(services.sharingService.sharedUris).toHaveLength(1);
    });

    test("keeps the video when the share sheet fails to open", async () => {
        const { getJob, listExportFiles, outputPath } = await createFinishedExport({
            isFailing: true
        });

        expect(getJob()).toMatchObject({ status: "done", shareStatus: "failed" });
        expect(listExportFiles()).toEqual([outputPath]);
    });
});

describe("saveVideo", () => {
    test("saves the video once for two calls", async () => {
        const { store, services, getJob, outputPath } = await createFinishedExport();

        await Promise.all([store.dispatch(saveVideo()), store.dispatch(saveVideo())]);

        expect(services.mediaLibrary.savedUris).toEqual([outputPath]);
        expect(getJob().saveStatus).toBe("saved");
    });

    test.each([
        { controls: { isPermissionGranted: false }, saveStatus: "denied" },
        { controls: { errorMessage: "write failed: ENOSPC" }, saveStatus: "storageFull" },
        { controls: { errorMessage: "PHPhotosErrorDomain" }, saveStatus: "failed" }
    ])("ends as $saveStatus with $controls", async ({ controls, saveStatus }) => {
        const { store, services, getJob } = await createFinishedExport();
        Object.assign(services.mediaLibrary, controls);

        await store.dispatch(saveVideo());

        expect(getJob()).toMatchObject({ status: "done", saveStatus });
    });

    test("succeeds once a denied permission is granted", async () => {
        const { store, services, getJob } = await createFinishedExport();
        services.mediaLibrary.isPermissionGranted = false;
        await store.dispatch(saveVideo());
        services.mediaLibrary.isPermissionGranted = true;

        await store.dispatch(saveVideo());

        expect(getJob().saveStatus).toBe("saved");
    });

    test("finishes before a closed sheet's video is deleted", async () => {
        const { store, services, listExportFiles, outputPath } =
            await createFinishedExport();
        const { mediaLibrary } = services;
        mediaLibrary.saveVideo = jest.fn(mediaLibrary.saveVideo);
        const saveCall = holdNextCall(mediaLibrary.saveVideo);
        const savePromise = store.dispatch(saveVideo());

        await store.dispatch(closeExport());
        saveCall.release();
        await savePromise;

        expect(mediaLibrary.savedUris).toEqual([outputPath]);
        expect(listExportFiles()).toEqual([]);
    });
});
