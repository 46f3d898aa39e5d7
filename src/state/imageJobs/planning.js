import { isPlanReusable, planImage, selectSource } from "@/utils/geometry/imagePlan";

/** `limits` holds the view and the limits of `planImage`. */
export const createPlanRequest = (frame, limits) => ({
    frame,
    satellite: frame.satellite,
    extent: frame.extent,
    ...limits
});

export const planSource = (request) => {
    const plan = planImage(request);
    const source = selectSource(
        request.frame.sizes,
        plan.sourceWidth,
        request.maxSourceWidth
    );
    return { plan, source };
};

/** True when `image` suits the view, and no larger size that it lacked has been listed. */
export const isImageSufficient = (image, request) => {
    const { frame, maxSourceWidth } = request;
    const expectedSource = selectSource(frame.sizes, image.sourceWidth, maxSourceWidth);
    const usedSource = frame.sizes.find((source) => source.url === image.url);
    return (
        (!usedSource || usedSource.width >= expectedSource.width) &&
        isPlanReusable({ plan: image, ...request })
    );
};

export const loadImage = ({ request, services, signal }) =>
    services.frameLoader.loadFrameImage({
        frame: request.frame,
        ...planSource(request),
        signal
    });
