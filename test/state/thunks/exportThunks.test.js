import { exportOptionsChanged } from "@/state/reducers/exportReducer";
import { cameraStopped } from "@/state/reducers/globeReducer";
import { settingsChanged } from "@/state/reducers/settingsReducer";
import { startExport } from "@/state/thunks/exportThunks";

import {
    createExportFixture,
    createFrame,
    getScanTime,
    holdNextCall,
    loadFrames,
    loadRadar
} from "../../support/exportFixture";

const getEncodedFrameIndexes = ({ videoEncoder }) =>
    videoEncoder.jobs.at(-1).images.map(([frameIndex]) => frameIndex);

const getComposedFrames = (composer) =>
    composer.composeFrame.mock.calls.map(([frame]) => frame);

describe("startExport", () => {
    test("records the ExportJob", async () => {
        const { store, getJob } = createExportFixture();

        await store.dispatch(startExport());

        expect(getJob()).toMatchObject({
            id: expect.any(String),
            layer: "conus",
            frameTimes: [0, 1, 2].map(getScanTime),
            viewport: { lat: 26, lon: -85, zoom: 5, bearing: 0, pitch: 0 },
            fps: 8,
            widthPx: 1170,
            heightPx: 2532,
            status: "done",
            progress: 1,
            outputPath: expect.stringMatching(/\/Skyspool-2024-09-26-1301Z\.mp4$/),
            error: null
        });
    });

    test("encodes the frames oldest first", async () => {
        const { store, services } = createExportFixture();

        await store.dispatch(startExport());

        expect(getEncodedFrameIndexes(services)).toEqual([0, 1, 2]);
    });

    test("passes the size and the chosen fps to the encoder", async () => {
        const { store, services } = createExportFixture();
        store.dispatch(exportOptionsChanged({ fps: 12 }));

        await store.dispatch(startExport());

        expect(services.videoEncoder.jobs).toMatchObject([
            { widthPx: 1170, heightPx: 2532, fps: 12 }
        ]);
    });

    test("repeats the image paths without composing a frame twice", async () => {
        const { store, services, composer } = createExportFixture({ frameCount: 2 });
        store.dispatch(exportOptionsChanged({ repeatCount: 3 }));

        await store.dispatch(startExport());

        expect(getEncodedFrameIndexes(services)).toEqual([0, 1, 0, 1, 0, 1]);
        expect(composer.composeFrame).toHaveBeenCalledTimes(2);
    });

    test("composes no caption when the switch is off", async () => {
        const { store, composer } = createExportFixture({ frameCount: 2 });
        store.dispatch(exportOptionsChanged({ hasCaption: false }));

        await store.dispatch(startExport());

        expect(getComposedFrames(composer)).toMatchObject([
            { caption: null },
            { caption: null }
        ]);
    });

    test("opens the share sheet with the video", async () => {
        const { store, services, getJob } = createExportFixture();

        await store.dispatch(startExport());

        expect(services.sharingService.sharedUris).toEqual([getJob().outputPath]);
    });

    test("reports increasing progress through every stage", async () => {
        const { store, getJob } = createExportFixture();
        const jobs = [];
        store.subscribe(() => jobs.push(getJob()));

        await store.dispatch(startExport());

        const progressValues = jobs.map((job) => job.progress);
        expect(progressValues).toEqual([...progressValues].sort());
        expect([...new Set(jobs.map((job) => job.stage))]).toEqual([
            "downloading",
            "capturing",
            "composing",
            "encoding"
        ]);
    });

    test("starts no job with one loaded frame", async () => {
        const { store, getJob } = createExportFixture({ frameCount: 1 });

        await store.dispatch(startExport());

        expect(getJob()).toBeNull();
    });

    test("ignores a second call while a job runs", async () => {
        const { store, services } = createExportFixture();

        await Promise.all([store.dispatch(startExport()), store.dispatch(startExport())]);

        expect(services.videoEncoder.jobs).toMatchObject([{ status: "done" }]);
    });

    test("downloads nothing for a second export of the same view", async () => {
        const { store, fetchResponse } = createExportFixture();
        await store.dispatch(startExport());
        fetchResponse.mockClear();

        await store.dispatch(startExport());

        expect(fetchResponse).not.toHaveBeenCalled();
    });

    test("composes radar only into the frames that have a scan", async () => {
        const { store, composer } = createExportFixture();
        loadRadar(store, [2]);

        await store.dispatch(startExport());

        expect(getComposedFrames(composer)).toMatchObject([
            {
                radar: null,
                caption: { subtitle: expect.stringContaining("No radar scan") }
            },
            { radar: { opacity: 0.7 } },
            { radar: { opacity: 0.7 } }
        ]);
    });
});

describe("a size that the encoder rejects", () => {
    test("is reduced until the encoder accepts it", async () => {
        const { store, services, getJob } = createExportFixture();
        services.videoEncoder.maxLongEdge = 1300;

        await store.dispatch(startExport());

        const heights = services.videoEncoder.jobs.map((job) => job.heightPx);
        expect(heights).toEqual([2532, 1920, 1280]);
        expect(getJob()).toMatchObject({
            status: "done",
            widthPx: 592,
            heightPx: 1280,
            isSizeReduced: true
        });
    });

    test("has its frames composed again at the reduced size", async () => {
        const { store, services } = createExportFixture();
        services.videoEncoder.maxLongEdge = 1920;

        await store.dispatch(startExport());

        expect(services.frameRenderer.createComposer).toHaveBeenLastCalledWith(
            expect.objectContaining({ widthPx: 880, heightPx: 1920 })
        );
    });
});

describe("a running job", () => {
    const exportDuringChange = async (fixture, applyChange) => {
        const snapshotCall = holdNextCall(fixture.createImage);
        const exportPromise = fixture.store.dispatch(startExport());
        await snapshotCall.started;
        await applyChange();
        snapshotCall.release();
        await exportPromise;
    };

    test("keeps its frames when a poll adds one", async () => {
        const fixture = createExportFixture();

        await exportDuringChange(fixture, () =>
            loadFrames(fixture.store, "conus:east", [createFrame(3)])
        );

        expect(getEncodedFrameIndexes(fixture.services)).toEqual([0, 1, 2]);
    });

    test("keeps its camera when the globe moves", async () => {
        const fixture = createExportFixture();

        await exportDuringChange(fixture, () =>
            fixture.store.dispatch(
                cameraStopped({ lat: 40, lon: -90, zoom: 3, bearing: 9 })
            )
        );

        const [{ view }] = fixture.services.frameRenderer.createComposer.mock.lastCall;
        expect(view).toMatchObject({ lat: 26, lon: -85, zoom: 5, bearing: 0 });
    });

    test("keeps its radar opacity when the setting changes", async () => {
        const fixture = createExportFixture();
        loadRadar(fixture.store, [0, 1, 2]);
        fixture.store.dispatch(settingsChanged({ radarOpacity: 30 }));

        await exportDuringChange(fixture, () =>
            fixture.store.dispatch(settingsChanged({ radarOpacity: 90 }))
        );

        const opacities = getComposedFrames(fixture.composer).map(
            ({ radar }) => radar.opacity
        );
        expect(opacities).toEqual([0.3, 0.3, 0.3]);
    });

    test("keeps its source files when the cache is emptied", async () => {
        const fixture = createExportFixture();
        const { fileSystem } = fixture.services;

        await exportDuringChange(fixture, () =>
            fileSystem.remove(`${fileSystem.cacheDirectory}/frames`)
        );

        expect(getEncodedFrameIndexes(fixture.services)).toEqual([0, 1, 2]);
    });
});
