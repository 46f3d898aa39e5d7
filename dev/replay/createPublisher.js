import sharp from "sharp";

import { getScanAngles, getScanLocation } from "../../src/utils/geometry/fixedGrid.js";
import { LAYERS, isMesoscaleLayer } from "../../src/utils/layers.js";
import { createNetcdfFile } from "./createNetcdfFile.js";
import { createFrameImage } from "./frameImages.js";
import { getImageHeight, getSectorFormat } from "./sectorFormats.js";

const DEFAULT_LOCATIONS = {
    east: { meso1: { lat: 28.3, lon: -86.2 }, meso2: { lat: 38.4, lon: -97.3 } },
    west: { meso1: { lat: 42.7, lon: -124.4 }, meso2: { lat: 20.2, lon: -156.3 } }
};

const createFlatPng = (background) =>
    sharp({ create: { width: 8, height: 8, channels: 4, background } })
        .png()
        .toBuffer();

/** Returns the functions that add content to a running server. See docs/replay.md. */
export const createPublisher = (catalog) => {
    const locations = structuredClone(DEFAULT_LOCATIONS);

    const getCenter = (layer, satellite) =>
        getScanAngles(locations[satellite][layer], satellite);

    const moveSector = ({ layer, satellite = "east", lat, lon }) => {
        locations[satellite][layer] = { lat, lon };
    };

    const publishHeader = ({
        layer,
        satellite = "east",
        scanTime,
        center = getCenter(layer, satellite)
    }) =>
        catalog.addArchiveFile({
            layer,
            satellite,
            timeMs: Date.parse(scanTime),
            getBytes: () => createNetcdfFile(center)
        });

    const publishFrame = async ({
        layer,
        satellite = LAYERS[layer].satellite ?? "east",
        scanTime,
        widths = [getSectorFormat(layer).defaultWidth],
        image,
        color = "#8899aa",
        archiveLayer = layer
    }) => {
        const center = isMesoscaleLayer(layer) ? getCenter(layer, satellite) : null;
        const images = await Promise.all(
            widths.map((width) => createFrameImage({ layer, width, image, color }))
        );
        if (center && archiveLayer) {
            publishHeader({ layer: archiveLayer, satellite, scanTime, center });
        }
        return widths.map((width, index) =>
            catalog.addFrameFile({
                layer,
                satellite,
                timeMs: Date.parse(scanTime),
                nominalCenter: center && getScanLocation(center, satellite),
                width,
                height: getImageHeight(layer, width),
                bytes: images[index]
            })
        );
    };

    const publishRadarScan = async ({
        region = "conus",
        scanTime,
        image,
        color = "#0ed614"
    }) => {
        const bytes = image ?? (await createFlatPng(color));
        catalog.addRadarScan({ region, timeMs: Date.parse(scanTime), bytes });
    };

    const replaceSatellite = ({ satellite, spacecraftNumber }) => {
        for (const layer of Object.keys(LAYERS)) {
            const directory = catalog.getDirectory({ layer, satellite });
            Object.assign(directory, { spacecraftNumber, listing: null });
        }
    };

    return {
        publishFrame,
        publishHeader,
        publishRadarScan,
        moveSector,
        replaceSatellite
    };
};
