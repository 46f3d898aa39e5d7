import uuid from "react-native-uuid";

import { getErrorReason, isStorageFullError } from "@/services/export/exportErrors";
import {
    getExportsDirectory,
    getJobDirectory,
    removeDirectory
} from "@/services/export/exportFiles";
import { runExportJob } from "@/services/export/runExportJob";
import { MIN_FRAME_COUNT } from "@/services/export/videoFormat";
import {
    createJob,
    exportCancelled,
    exportCleared,
    exportCompleted,
    exportFailed,
    exportProgressed,
    exportQueued,
    exportSizeReduced,
    isJobActive,
    saveStatusChanged,
    selectExportJob,
    selectExportOptions,
    shareStatusChanged
} from "@/state/reducers/exportReducer";
import { selectExportSnapshot } from "@/state/selectors/exportSelectors";

const controllersByJobId = new Map();

/** Removes the files of earlier jobs: a shared video, or what a killed job left. */
export const removeExportFiles =
    () =>
    (dispatch, getState, { fileSystem }) =>
        removeDirectory(fileSystem, getExportsDirectory(fileSystem));

const releaseVideo = (job) => async (dispatch, getState, services) => {
    const { fileSystem, sharingService } = services;
    if (job.wasShared && sharingService.isFileReadAfterSharing) return;
    await removeDirectory(fileSystem, getJobDirectory(fileSystem, job.id));
};

export const shareVideo =
    () =>
    async (dispatch, getState, { sharingService }) => {
        const job = selectExportJob(getState());
        if (job?.status !== "done" || job.shareStatus === "sharing") return;

        const setStatus = (status) =>
            dispatch(shareStatusChanged({ id: job.id, status }));
        setStatus("sharing");
        try {
            await sharingService.shareVideo(job.outputPath);
            setStatus("idle");
        } catch (error) {
            console.warn(`Could not share ${job.outputPath}: ${error.message}`);
            setStatus("failed");
        }
    };

export const saveVideo =
    () =>
    async (dispatch, getState, { mediaLibrary }) => {
        const job = selectExportJob(getState());
        if (job?.status !== "done" || ["saving", "saved"].includes(job.saveStatus))
            return;

        const setStatus = (status) => dispatch(saveStatusChanged({ id: job.id, status }));
        setStatus("saving");
        try {
            const isGranted = await mediaLibrary.requestAddPermission();
            if (isGranted) await mediaLibrary.saveVideo(job.outputPath);
            setStatus(isGranted ? "saved" : "denied");
        } catch (error) {
            console.warn(`Could not save ${job.outputPath}: ${error.message}`);
            setStatus(isStorageFullError(error) ? "storageFull" : "failed");
        }

        const isSheetClosed = selectExportJob(getState())?.id !== job.id;
        if (isSheetClosed) await dispatch(releaseVideo(job));
    };

/** Freezes the loop on screen, renders it, and opens the system share sheet. */
export const startExport = () => async (dispatch, getState, services) => {
    if (isJobActive(selectExportJob(getState()))) return;
    const snapshot = selectExportSnapshot(getState());
    if (snapshot.frames.length < MIN_FRAME_COUNT) return;

    const id = uuid.v4();
    const options = selectExportOptions(getState());
    const controller = new AbortController();
    controllersByJobId.set(id, controller);
    dispatch(exportQueued(createJob({ id, snapshot, options })));

    try {
        await dispatch(removeExportFiles());
        const video = await runExportJob({
            snapshot,
            options,
            directory: getJobDirectory(services.fileSystem, id),
            services,
            signal: controller.signal,
            onProgress: (progress) => dispatch(exportProgressed({ id, ...progress })),
            onSizeReduced: (size) => dispatch(exportSizeReduced({ id, ...size }))
        });
        dispatch(exportCompleted({ id, ...video }));
    } catch (error) {
        if (controller.signal.aborted) return;
        console.warn(error.message);
        dispatch(exportFailed({ id, reason: getErrorReason(error) }));
        return;
    } finally {
        controllersByJobId.delete(id);
    }
    await dispatch(shareVideo());
};

// The job removes its directory too, but only after its current step has returned.
const abortActiveJob =
    (createAction) =>
    async (dispatch, getState, { fileSystem }) => {
        const job = selectExportJob(getState());
        if (!isJobActive(job)) return;
        dispatch(createAction(job.id));
        controllersByJobId.get(job.id).abort();
        await removeDirectory(fileSystem, getJobDirectory(fileSystem, job.id));
    };

export const cancelExport = () => abortActiveJob((id) => exportCancelled({ id }));

/** For a move to the background, where iOS denies the GPU and the hardware encoder. */
export const interruptExport = () =>
    abortActiveJob((id) => exportFailed({ id, reason: "interrupted" }));

export const closeExport = () => async (dispatch, getState) => {
    const job = selectExportJob(getState());
    dispatch(cancelExport());
    dispatch(exportCleared());
    // A save in progress still reads the video, and releases it when it ends.
    if (job?.status === "done" && job.saveStatus !== "saving") {
        await dispatch(releaseVideo(job));
    }
};
