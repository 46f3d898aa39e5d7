import { clampLocation, containsBounds, getBoundsCenter } from "./bounds.js";
import { getGlobeRadius } from "./camera.js";
import { getFootprintBounds, getViewingGeometry } from "./footprint.js";
import { clampValue, toRadians } from "./math.js";
import { getImageSize, getMaxScale, getMercatorSize } from "./mercator.js";
import { getVisibleBounds } from "./visibleBounds.js";

const DEFAULT_MARGIN_RATIO = 0.15;

// Resampling onto a skewed grid of the same pitch would lose detail.
const MAX_PIXELS_PER_SOURCE_PIXEL = 1.4;

// An image is kept until it has less than this fraction of a new plan's resolution, or
// until it leaves a gap inside this fraction of the globe's radius on screen.
const MIN_SHARPNESS_RATIO = 0.75;
const COVERED_HORIZON_RATIO = 0.96;

const getCosine = (degrees) => Math.cos(toRadians(degrees));

const getDevicePixelsPerEarthRadius = (view) => getGlobeRadius(view) * view.pixelRatio;

/** Returns the Mercator scale that gives one image pixel per device pixel. */
const getScreenScale = (view, bounds) => {
    // Mercator pixels grow toward the equator while the globe curves away from the
    // camera, so they appear largest at half the camera's latitude.
    const lat = clampValue(view.lat / 2, bounds.s, bounds.n);
    const foreshortening = Math.max(getCosine(lat - view.lat), 0.5);
    return getDevicePixelsPerEarthRadius(view) * getCosine(lat) * foreshortening;
};

/**
 * Plans the Web Mercator image of a scan: the part of its footprint that is in view, plus
 * `marginRatio` of the view on each side. Without a view, or with one that misses the
 * footprint, the plan covers all of it. `sourceWidth` is the source width that it needs.
 */
export const planImage = ({
    satellite,
    extent,
    view,
    maxPixelCount,
    maxSourceWidth,
    marginRatio = DEFAULT_MARGIN_RATIO
}) => {
    const footprint = getFootprintBounds({ satellite, extent });
    const visible = view && getVisibleBounds({ bounds: footprint, view, marginRatio });
    const bounds = visible ?? footprint;

    const focus = visible ? clampLocation(view, bounds) : getBoundsCenter(bounds);
    const { range, zenithCosine } = getViewingGeometry(focus, satellite);
    const scanWidthInEarthRadii = (extent.right - extent.left) * range;
    const scanWidthInMercator = scanWidthInEarthRadii / getCosine(focus.lat);

    const scale = Math.min(
        getMaxScale(bounds, maxPixelCount),
        (MAX_PIXELS_PER_SOURCE_PIXEL * maxSourceWidth) / scanWidthInMercator,
        view ? getScreenScale(view, bounds) : Infinity
    );
    const sourceWidthForScreen = view
        ? (getDevicePixelsPerEarthRadius(view) * scanWidthInEarthRadii) /
          Math.sqrt(zenithCosine)
        : Infinity;
    const sourceWidth = Math.min(
        scale * scanWidthInMercator,
        sourceWidthForScreen,
        maxSourceWidth
    );
    return {
        bounds,
        ...getImageSize(bounds, scale),
        sourceWidth: Math.ceil(sourceWidth)
    };
};

/**
 * Returns the smallest of `sizes` (in ascending width) that has `sourceWidth`, or else
 * the largest. A size above `maxSourceWidth` is used only when there is no other.
 */
export const selectSource = (sizes, sourceWidth, maxSourceWidth = Infinity) => {
    const allowedSizes = sizes.filter(({ width }) => width <= maxSourceWidth);
    return (
        allowedSizes.find(({ width }) => width >= sourceWidth) ??
        allowedSizes[allowedSizes.length - 1] ??
        sizes[0]
    );
};

const getPlanScale = ({ bounds, width }) => width / getMercatorSize(bounds).width;

/**
 * Returns true while an image made from `plan` is within `maxPixelCount`, covers what is
 * in view and is nearly as sharp as a new one. The other arguments are planImage's.
 */
export const isPlanReusable = ({ plan, ...request }) => {
    if (plan.width * plan.height > request.maxPixelCount) return false;

    const footprint = getFootprintBounds(request);
    const requiredBounds = request.view
        ? getVisibleBounds({
              bounds: footprint,
              view: request.view,
              horizonRatio: COVERED_HORIZON_RATIO
          })
        : footprint;
    if (!requiredBounds) return true;

    const newPlan = planImage(request);
    return (
        (containsBounds(plan.bounds, requiredBounds) ||
            containsBounds(plan.bounds, newPlan.bounds)) &&
        getPlanScale(plan) >= MIN_SHARPNESS_RATIO * getPlanScale(newPlan) &&
        plan.sourceWidth >= MIN_SHARPNESS_RATIO * newPlan.sourceWidth
    );
};
