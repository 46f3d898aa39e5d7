import { selectView } from "@/state/reducers/globeReducer";
import { getLoopKey } from "@/state/reducers/loopsReducer";
import { getFixedExtent } from "@/utils/layers";

import { selectLoop, selectSectors } from "./loopSelectors";

/** The selected layer's extent, or null while a sector's current position is unknown. */
export const selectLayerExtent = (state) => {
    const { layer, satellite } = state.globe;
    const fixedExtent = getFixedExtent(layer, satellite);
    if (fixedExtent) return fixedExtent;

    const loop = selectLoop(state);
    const hasOutline = state.surroundings.sectors.some(
        (sector) => sector.layer === layer && sector.satellite === satellite
    );
    // A saved frame can be from a position that the sector has since left.
    const hasCurrentFrame =
        loop.key === getLoopKey(layer, satellite) &&
        loop.lastPoll !== null &&
        Boolean(loop.frames.findLast((frame) => frame.status !== "failed")?.extent);
    if (!hasOutline && !hasCurrentFrame) return null;
    return selectSectors(state).find((sector) => sector.layer === layer)?.extent ?? null;
};

export const selectIsLayerFlightReady = (state) =>
    state.globe.isLayerFlightPending &&
    Boolean(selectView(state) && selectLayerExtent(state));
