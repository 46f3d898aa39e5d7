import captionFont from "@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf";

import { throwIfAborted } from "@/utils/abort";

import { formatCaption } from "./caption";

/** Writes one JPEG per planned frame into directory, and resolves their URIs in order. */
export const composeFrames = async ({
    snapshot,
    plan,
    filesByUrl,
    baseMap,
    size,
    hasCaption,
    directory,
    services: { fileSystem, frameRenderer },
    signal,
    onProgress
}) => {
    const readSource = (source) => fileSystem.readBytes(filesByUrl.get(source.url));

    const readSatelliteImage = async ({ frame, source }) => ({
        sourceBytes: await readSource(source),
        layer: frame.layer,
        satellite: frame.satellite,
        extent: frame.extent
    });

    const readRadarImage = async ({ source, bounds, opacity }) => ({
        bytes: await readSource(source),
        bounds,
        opacity
    });

    const fontUri = `${directory}/caption.ttf`;
    await fileSystem.copyAsset(captionFont, fontUri);

    const composer = await frameRenderer.createComposer({
        view: snapshot.view,
        ...size,
        baseMap,
        background: plan.background ? await readSatelliteImage(plan.background) : null,
        fontBytes: await fileSystem.readBytes(fontUri)
    });

    try {
        const hasRadar = Boolean(snapshot.radar);
        const imageUris = [];
        for (const { frame, source, radar } of plan.frames) {
            throwIfAborted(signal);
            const bytes = await composer.composeFrame({
                ...(await readSatelliteImage({ frame, source })),
                radar: radar ? await readRadarImage(radar) : null,
                caption: hasCaption ? formatCaption({ frame, hasRadar }) : null
            });
            const imageUri = `${directory}/frame-${imageUris.length}.jpg`;
            await fileSystem.writeBytes(imageUri, bytes);
            imageUris.push(imageUri);
            onProgress(imageUris.length / plan.frames.length);
        }
        return imageUris;
    } finally {
        await composer.dispose();
    }
};
