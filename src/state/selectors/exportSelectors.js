import { createSelector } from "@reduxjs/toolkit";

import { selectView } from "@/state/reducers/globeReducer";

import { selectLoadedFrames } from "./loopSelectors";
import { selectShownRadarFrames } from "./radarSelectors";

const selectRadarOptions = createSelector(
    [
        (state) => state.loops.radarKey,
        (state) => state.loops.radarRegion,
        (state) => state.settings.radarOpacity
    ],
    (radarKey, region, radarOpacity) =>
        radarKey && { region, opacity: radarOpacity / 100 }
);

/** Everything that the globe shows, as the input of an export job. */
export const selectExportSnapshot = createSelector(
    [
        (state) => state.globe,
        selectView,
        selectLoadedFrames,
        selectShownRadarFrames,
        selectRadarOptions,
        (state) => state.surroundings.backgroundFrame
    ],
    (
        { layer, satellite, baseMap },
        view,
        frames,
        radarFrames,
        radar,
        backgroundFrame
    ) => ({
        layer,
        satellite,
        view,
        frames: frames.map((frame, index) => ({
            ...frame,
            radarScanTime: radarFrames[index]?.scanTime ?? null,
            radarFrame: radarFrames[index]
        })),
        backgroundFrame: backgroundFrame?.localPath ? backgroundFrame : null,
        radar,
        baseMap
    })
);
