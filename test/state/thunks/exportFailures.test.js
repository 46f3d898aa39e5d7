import env from "@/env";
import {
    cancelExport,
    closeExport,
    interruptExport,
    startExport
} from "@/state/thunks/exportThunks";

import {
    createExportFixture,
    holdNextCall,
    loadRadar,
    stallEncoder
} from "../../support/exportFixture";

const releaseNothing = () => {};

// Each function stops the job in one stage, and returns { started, release }.
const STAGE_HOLDS = {
    queued: () => ({ started: null, release: releaseNothing }),
    downloading: ({ fetchResponse }) => holdNextCall(fetchResponse),
    // A snapshot that never answers must not delay the cancel.
    capturing: ({ createImage }) => ({
        ...holdNextCall(createImage),
        release: releaseNothing
    }),
    composing: ({ composer }) => holdNextCall(composer.composeFrame),
    encoding: (fixture) => ({ started: stallEncoder(fixture), release: releaseNothing })
};

const startHeldExport = async (stage) => {
    const fixture = createExportFixture();
    const hold = STAGE_HOLDS[stage](fixture);
    const exportPromise = fixture.store.dispatch(startExport());
    await hold.started;
    const finishExport = () => {
        hold.release();
        return exportPromise;
    };
    return { ...fixture, finishExport };
};

beforeEach(() => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
});

afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
});

describe.each(Object.keys(STAGE_HOLDS))("while a job is %s", (stage) => {
    test("cancel deletes its files before the current step returns", async () => {
        const { store, listExportFiles, finishExport } = await startHeldExport(stage);

        await store.dispatch(cancelExport());

        expect(listExportFiles()).toEqual([]);
        await finishExport();
    });

    test("cancel ends it with no file and nothing shared", async () => {
        const { store, services, getJob, listExportFiles, finishExport } =
            await startHeldExport(stage);

        store.dispatch(cancelExport());
        await finishExport();

        expect(getJob()).toMatchObject({
            status: "cancelled",
            outputPath: null,
            error: null
        });
        expect(listExportFiles()).toEqual([]);
        expect(services.sharingService.sharedUris).toEqual([]);
    });

    test("a move to the background fails it with no file", async () => {
        const { store, getJob, listExportFiles, finishExport } =
            await startHeldExport(stage);

        store.dispatch(interruptExport());
        await finishExport();

        expect(getJob()).toMatchObject({
            status: "failed",
            error: "The video stopped when you left Skyspool"
        });
        expect(listExportFiles()).toEqual([]);
    });

    test("closing the sheet discards it with no file", async () => {
        const { store, getJob, listExportFiles, finishExport } =
            await startHeldExport(stage);

        store.dispatch(closeExport());
        await finishExport();

        expect(getJob()).toBeNull();
        expect(listExportFiles()).toEqual([]);
    });
});

describe("after a cancel", () => {
    test("the encoder is cancelled", async () => {
        const { store, services, finishExport } = await startHeldExport("encoding");

        store.dispatch(cancelExport());
        await finishExport();

        expect(services.videoEncoder.jobs).toMatchObject([{ status: "cancelled" }]);
    });

    test("the composer is disposed", async () => {
        const { store, composer, finishExport } = await startHeldExport("composing");

        store.dispatch(cancelExport());
        await finishExport();

        expect(composer.dispose).toHaveBeenCalledTimes(1);
    });

    test("the late end of the old job leaves a new job intact", async () => {
        const { store, getJob, listExportFiles, finishExport } =
            await startHeldExport("composing");
        store.dispatch(cancelExport());
        await store.dispatch(startExport());

        await finishExport();

        expect(getJob().status).toBe("done");
        expect(listExportFiles()).toEqual([getJob().outputPath]);
    });
});

describe("a failure ends the job with a message and no file", () => {
    const DOWNLOAD_MESSAGE = "Some frames couldn't be downloaded";
    const STORAGE_MESSAGE = "There isn't enough free space";
    const ENCODING_MESSAGE = "This phone couldn't encode the video";

    test.each([
        {
            fault: "a frame with status 404",
            injectFault: ({ fetchResponse }) =>
                fetchResponse.mockResolvedValueOnce(new Response("", { status: 404 })),
            message: DOWNLOAD_MESSAGE
        },
        {
            fault: "a radar response that is XML",
            injectFault: ({ store, fetchResponse }) => {
                loadRadar(store, [2]);
                const fetchImage = fetchResponse.getMockImplementation();
                fetchResponse.mockImplementation(async (url) =>
                    url.includes("radar") ? new Response("<error/>") : fetchImage(url)
                );
            },
            message: DOWNLOAD_MESSAGE
        },
        {
            fault: "ENOSPC during a download",
            injectFault: ({ services }) => services.fileSystem.setIsDiskFull(true),
            message: STORAGE_MESSAGE
        },
        {
            fault: "ENOSPC while writing a frame",
            injectFault: ({ services }) =>
                services.fileSystem.failNextCall("writeBytes", "ENOSPC"),
            message: STORAGE_MESSAGE
        },
        {
            fault: "ENOSPC in the encoder",
            injectFault: ({ services }) =>
                (services.videoEncoder.errorCode = "ERR_STORAGE_FULL"),
            message: STORAGE_MESSAGE
        },
        {
            fault: "a snapshot that rejects",
            injectFault: ({ createImage }) => createImage.mockRejectedValue(new Error()),
            message: "The map couldn't be drawn"
        },
        {
            fault: "an undecodable source",
            injectFault: ({ composer }) =>
                composer.composeFrame.mockRejectedValue(new Error()),
            message: "A frame couldn't be drawn"
        },
        {
            fault: "an encoder error",
            injectFault: ({ services }) =>
                (services.videoEncoder.errorCode = "ERR_ENCODING_FAILED"),
            message: ENCODING_MESSAGE
        },
        {
            fault: "an encoder that rejects every size",
            injectFault: ({ services }) => (services.videoEncoder.maxLongEdge = 640),
            message: ENCODING_MESSAGE
        }
    ])("$fault", async ({ injectFault, message }) => {
        const fixture = createExportFixture();
        injectFault(fixture);

        await fixture.store.dispatch(startExport());

        expect(fixture.getJob()).toMatchObject({ status: "failed", error: message });
        expect(fixture.listExportFiles()).toEqual([]);
    });

    test("a snapshot that never answers", async () => {
        const { store, createImage, getJob, listExportFiles } = createExportFixture();
        const snapshotCall = holdNextCall(createImage);
        jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
        const exportPromise = store.dispatch(startExport());
        await snapshotCall.started;

        await jest.advanceTimersByTimeAsync(env.SNAPSHOT_TIMEOUT_MS);
        await exportPromise;

        expect(getJob()).toMatchObject({
            status: "failed",
            error: "The map couldn't be drawn"
        });
        expect(listExportFiles()).toEqual([]);
    });
});

test("a failed download stops the remaining downloads", async () => {
    const { store, fetchResponse } = createExportFixture({ frameCount: 12 });
    fetchResponse.mockRejectedValueOnce(new Error("Network request failed"));

    await store.dispatch(startExport());

    expect(fetchResponse.mock.calls.length).toBeLessThanOrEqual(3);
});

test("an export succeeds after a failed one", async () => {
    const { store, fetchResponse, getJob } = createExportFixture();
    fetchResponse.mockRejectedValueOnce(new Error("Network request failed"));
    await store.dispatch(startExport());

    await store.dispatch(startExport());

    expect(getJob()).toMatchObject({ status: "done", error: null });
});
