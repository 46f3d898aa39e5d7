/** Six frames load sooner, and reduced motion starts the loop paused. */
export const SHORT_PAUSED_LOOP = {
    reducedMotion: "reduce",
    storedData: { settings: { onboarded: true, loopLength: 6 } }
};

export const getLoop = (state) => state.loops.byKey[state.loops.satelliteKey];

export const getLoadedFrames = (loop) =>
    loop?.frames.filter((frame) => frame.status === "loaded") ?? [];

/** Resolves with the state once every frame of `layer` has loaded. */
export const waitForLoop = (app, layer = "conus") =>
    app.waitForState((state) => {
        const loop = getLoop(state);
        const loadedFrames = getLoadedFrames(loop);
        return (
            loop?.layer === layer &&
            loadedFrames.length === state.settings.loopLength &&
            loadedFrames.length === loop.frames.length
        );
    });
