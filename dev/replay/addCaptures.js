import { createNetcdfFile } from "./createNetcdfFile.js";
import { createFrameImage } from "./frameImages.js";
import { getImageHeight, getListedWidths } from "./sectorFormats.js";

const deriveFrame = async (frame, width) => ({
    ...frame,
    width,
    height: getImageHeight(frame.layer, width),
    bytes: await createFrameImage({ layer: frame.layer, width, image: frame.bytes })
});

const deriveFrames = (frames, derivedWidths) =>
    Promise.all(
        // Of several sizes of one scan, the largest is added last and so provides the rest.
        [...frames]
            .sort((a, b) => a.width - b.width)
            .flatMap((frame) =>
                getListedWidths(frame.layer)
                    .filter(
                        (width) => width !== frame.width && derivedWidths.includes(width)
                    )
                    .map((width) => deriveFrame(frame, width))
            )
    );

/** Adds `captures` (oldest first) to the catalog, with resized copies in `derivedWidths`. */
export const addCaptures = async ({ catalog, captures, derivedWidths }) => {
    const selectCaptures = (kind) => captures.filter((capture) => capture.kind === kind);
    const frames = selectCaptures("frame");

    (await deriveFrames(frames, derivedWidths)).forEach(catalog.addFrameFile);
    for (const frame of frames) {
        // A directory is named after its newest frame's spacecraft. Other names redirect.
        if (frame.spacecraftNumber) {
            catalog.getDirectory(frame).spacecraftNumber = frame.spacecraftNumber;
        }
        catalog.addFrameFile(frame);
        if (frame.center) {
            catalog.addArchiveFile({
                ...frame,
                getBytes: () => createNetcdfFile(frame.center)
            });
        }
    }
    for (const file of selectCaptures("netcdf")) {
        catalog.addArchiveFile({ ...file, getBytes: () => file.bytes });
    }
    for (const { region, bytes } of selectCaptures("capabilities")) {
        catalog.capabilitiesDocuments.set(region, bytes);
    }
    selectCaptures("radar").forEach(catalog.addRadarScan);
};
