import { createSelector } from "@reduxjs/toolkit";

import { createImageMounter } from "./createImageMounter";
import { selectFrameJobs } from "./frameJobs";
import { selectPausedFrameJobs } from "./pausedFrameJobs";
import { selectRadarJobs } from "./radarJobs";
import { selectSurroundingsJobs } from "./surroundingsJobs";

// Three downloads, one reprojection and one mount, so that the link never waits.
export const MAX_RUNNING_JOB_COUNT = 5;

// A job is `{ id, run(context), failureAction }`. Success and failure both change the
// state so that the job is no longer selected.
const selectJobs = createSelector(
    [selectPausedFrameJobs, selectFrameJobs, selectRadarJobs, selectSurroundingsJobs],
    (pausedFrameJobs, frameJobs, radarJobs, surroundingsJobs) => [
        ...pausedFrameJobs,
        ...radarJobs.slice(0, 1),
        ...frameJobs,
        ...radarJobs.slice(1),
        ...surroundingsJobs.map((job) => ({ ...job, isWaiting: frameJobs.length > 0 }))
    ]
);

/**
 * Loads the images that the state lacks. `start()` returns a function that stops it.
 * A running job is aborted as soon as the state no longer needs it.
 */
export const createImageScheduler = ({ store, services }) => {
    const { dispatch, getState } = store;
    const mount = createImageMounter({ ...store, frameLoader: services.frameLoader });
    const controllers = new Map();
    let isStarted = false;

    const runJob = async (job) => {
        const controller = new AbortController();
        const { signal } = controller;
        const mountImage = (image, createCommitAction) =>
            mount({ image, createCommitAction, signal });

        controllers.set(job.id, controller);
        try {
            await job.run({ dispatch, getState, services, mountImage, signal });
        } catch (error) {
            if (!signal.aborted) {
                console.warn(`Image job ${job.id} failed: ${error.message}`);
                dispatch(job.failureAction);
            }
        }
        controllers.delete(job.id);
        updateJobs();
    };

    const updateJobs = () => {
        const jobs = isStarted ? selectJobs(getState()) : [];
        controllers.forEach((controller, id) => {
            if (!jobs.some((job) => job.id === id)) controller.abort();
        });
        for (const job of jobs) {
            if (controllers.size >= MAX_RUNNING_JOB_COUNT) return;
            if (!job.isWaiting && !controllers.has(job.id)) runJob(job);
        }
    };

    const start = () => {
        isStarted = true;
        const unsubscribe = store.subscribe(updateJobs);
        updateJobs();
        return () => {
            isStarted = false;
            unsubscribe();
            updateJobs();
        };
    };

    return { start };
};
