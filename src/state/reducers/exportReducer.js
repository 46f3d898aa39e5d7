import { createSlice } from "@reduxjs/toolkit";

import { getErrorMessage } from "@/services/export/exportErrors";
import { getVideoSize } from "@/services/export/videoFormat";

const initialState = {
    options: { fps: 8, repeatCount: 1, hasCaption: true },
    job: null
};

export const isJobActive = (job) =>
    job?.status === "queued" || job?.status === "rendering";

export const describeLoop = (snapshot) => ({
    layer: snapshot.layer,
    satellite: snapshot.satellite,
    hasRadar: Boolean(snapshot.radar),
    frameTimes: snapshot.frames.map((frame) => frame.scanTime)
});

export const createJob = ({ id, snapshot, options }) => {
    const { lat, lon, zoom, bearing } = snapshot.view;
    return {
        id,
        ...describeLoop(snapshot),
        viewport: { lat, lon, zoom, bearing, pitch: 0 },
        fps: options.fps,
        repeatCount: options.repeatCount,
        ...getVideoSize(snapshot.view),
        isSizeReduced: false,
        status: "queued",
        stage: "downloading",
        progress: 0,
        outputPath: null,
        byteCount: null,
        posterUri: null,
        error: null,
        errorReason: null,
        wasShared: false,
        shareStatus: "idle",
        saveStatus: "idle"
    };
};

// A job's asynchronous work can report after it was cancelled or replaced.
const updateActiveJob = (getChanges) => (state, action) => {
    const { id, ...details } = action.payload;
    if (state.job?.id === id && isJobActive(state.job)) {
        Object.assign(state.job, getChanges(details));
    }
};

const exportSlice = createSlice({
    name: "export",
    initialState,
    reducers: {
        exportOptionsChanged: (state, action) => {
            Object.assign(state.options, action.payload);
        },
        exportQueued: (state, action) => {
            state.job = action.payload;
        },
        exportProgressed: updateActiveJob(({ stage, progress }) => ({
            status: "rendering",
            stage,
            // Whole percents, so that most download events change no state.
            progress: Math.round(progress * 100) / 100
        })),
        exportSizeReduced: updateActiveJob((size) => ({ ...size, isSizeReduced: true })),
        exportCompleted: updateActiveJob((video) => ({
            ...video,
            status: "done",
            progress: 1
        })),
        exportCancelled: updateActiveJob(() => ({ status: "cancelled" })),
        exportFailed: updateActiveJob(({ reason }) => ({
            status: "failed",
            error: getErrorMessage(reason),
            errorReason: reason
        })),
        shareStatusChanged: (state, { payload: { id, status } }) => {
            if (state.job?.id !== id) return;
            state.job.shareStatus = status;
            if (status === "sharing") state.job.wasShared = true;
        },
        saveStatusChanged: (state, { payload: { id, status } }) => {
            if (state.job?.id === id) state.job.saveStatus = status;
        },
        exportCleared: (state) => {
            state.job = null;
        }
    }
});

export const {
    exportCancelled,
    exportCleared,
    exportCompleted,
    exportFailed,
    exportOptionsChanged,
    exportProgressed,
    exportQueued,
    exportSizeReduced,
    saveStatusChanged,
    shareStatusChanged
} = exportSlice.actions;

export const selectExportJob = (state) => state.export.job;

export const selectExportOptions = (state) => state.export.options;

export default exportSlice.reducer;
