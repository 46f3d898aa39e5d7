import { createSelector } from "@reduxjs/toolkit";

import { selectView } from "@/state/reducers/globeReducer";
import { getRadarScanExpiry } from "@/utils/radarSync";

import { selectLoadedFrames } from "./loopSelectors";
import { selectRadarLoop, selectShownRadarFrames } from "./radarSelectors";

const selectRadarOptions = createSelector(
    [
        (state) => state.loops.radarKey,
        (state) => state.loops.radarRegion,
        (state) => state.settings.radarOpacity
    ],
    (radarKey, region, radarOpacity) =>
        radarKey && radarOpacity > 0 ? { region, opacity: radarOpacity / 100 } : null
);

const selectRadarImages = createSelector(
    [selectShownRadarFrames, selectRadarLoop],
    (radarFrames, radarLoop) =>
        radarFrames.map(
            (frame) =>
                frame && {
                    scanTime: frame.scanTime,
                    url: frame.url,
                    bounds: frame.bounds,
                    expiresAt: getRadarScanExpiry(radarLoop, frame.scanTime)
                }
        )
);

/** Everything that the globe shows, as the input of an export job. */
export const selectExportSnapshot = createSelector(
    [
        (state) => state.globe,
        selectView,
        selectLoadedFrames,
        selectRadarImages,
        selectRadarOptions,
        (state) => state.surroundings.backgroundFrame
    ],
    (
        { layer, satellite, baseMap },
        view,
        frames,
        radarImages,
        radar,
        backgroundFrame
    ) => ({
        layer,
        satellite,
        view,
        frames: frames.map((frame, index) => ({
            ...frame,
            radarScanTime: radarImages[index]?.scanTime ?? null,
            radarImage: radarImages[index]
        })),
        backgroundFrame: backgroundFrame?.localPath ? backgroundFrame : null,
        radar,
        baseMap
    })
);
