import { toByteArray } from "base64-js";

import env from "@/env";
import { throwIfAborted } from "@/utils/abort";
import { wrapLongitude } from "@/utils/geometry/longitude";
import { getMercatorY } from "@/utils/geometry/mercator";
import { createSnapshotStyle } from "@/utils/mapStyle";
import { applyTimeout } from "@/utils/timeout";

const TILE_SIZE = 512;

const getWorldSize = (zoom) => TILE_SIZE * 2 ** zoom;

/**
 * The snapshotter keeps the viewport inside the Mercator square even for a globe style,
 * and iOS ignores a negative zoom. Either would return a picture of another camera.
 */
export const isSnapshotCameraClamped = ({ lat, zoom, height }) => {
    const worldSize = getWorldSize(zoom);
    const equatorOffset = (worldSize * Math.abs(getMercatorY(lat))) / (2 * Math.PI);
    return zoom < 0 || height / 2 + equatorOffset > worldSize / 2;
};

const getViewCamera = (view) => ({
    center: [wrapLongitude(view.lon), view.lat],
    zoom: view.zoom,
    // iOS ignores a negative bearing.
    bearing: ((view.bearing % 360) + 360) % 360,
    // Android truncates a fractional size.
    width: Math.round(view.width),
    height: Math.round(view.height)
});

// At the view's zoom, the flat map has the globe's scale and line widths at its center.
const getFlatWorldCamera = (view) => {
    const maxSize = env.MAX_TEXTURE_SIZE / view.pixelRatio;
    const size = Math.floor(Math.min(getWorldSize(Math.max(view.zoom, 0)), maxSize));
    return {
        center: [0, 0],
        zoom: Math.log2(size / TILE_SIZE),
        bearing: 0,
        width: size,
        height: size
    };
};

// A snapshot cannot be cancelled, and on Android a failed one never settles.
const waitForSnapshot = (snapshotPromise, signal) => {
    const abortPromise = new Promise((_, reject) => {
        signal.addEventListener("abort", () =>
            reject(new Error("The snapshot was aborted by its signal"))
        );
    });
    const firstPromise = Promise.race([snapshotPromise, abortPromise]);
    return applyTimeout(firstPromise, env.SNAPSHOT_TIMEOUT_MS);
};

/** Resolves the PNG bytes of the vector layers below and above the imagery. */
export const captureBaseMap = async ({ view, baseMap, mapLibre, signal }) => {
    const isFlat = isSnapshotCameraClamped(view);
    const camera = isFlat ? getFlatWorldCamera(view) : getViewCamera(view);

    const capturePart = async (part) => {
        throwIfAborted(signal);
        // With output "file", a snapshot that completes after its job has ended would
        // leave a file outside the job's directory.
        const snapshotPromise = mapLibre.StaticMapImageManager.createImage({
            ...camera,
            pitch: 0,
            mapStyle: createSnapshotStyle({ ...baseMap, part, isFlat }),
            output: "base64",
            logo: false
        });
        const dataUri = await waitForSnapshot(snapshotPromise, signal);
        return toByteArray(dataUri.slice(dataUri.indexOf(",") + 1));
    };

    const belowBytes = await capturePart("below");
    const aboveBytes = await capturePart("above");
    return { belowBytes, aboveBytes, isFlat };
};
