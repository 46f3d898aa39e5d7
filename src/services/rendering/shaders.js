import { EQUATORIAL_RADIUS, POLAR_RADIUS } from "../../utils/geometry/fixedGrid.js";
import {
    FADE_END_ANGLE,
    FADE_START_ANGLE,
    ORBIT_RADIUS
} from "../../utils/geometry/footprint.js";
import { toRadians } from "../../utils/geometry/math.js";

// Each shader pairs an output projection, which turns a pixel into a surface normal, with
// a sampler, which returns an image's color at that normal. A normal's z axis points
// north, and its x axis through the equator at the image's central longitude.
// `image` takes the coordinates of its pass's `imageRect`. Linear terms belong in a pass's
// matrices and uniforms, because a shader repeats its work at every pixel.

const SCAN_SAMPLER = `
uniform shader image;
uniform float2 maskCenter;   // the unmasked rectangle, in scan angles
uniform float2 maskHalfSize;
uniform float2 logoCorner;   // the logo's top right corner
uniform float edgeSlope;     // a faded edge's opacity per radian

const float ORBIT_RADIUS = ${ORBIT_RADIUS};
const float ECCENTRICITY_SQUARED = ${1 - (POLAR_RADIUS / EQUATORIAL_RADIUS) ** 2};
const float FADE_START = ${Math.cos(toRadians(FADE_START_ANGLE))};
const float FADE_END = ${Math.cos(toRadians(FADE_END_ANGLE))};

// A GPU's atan can be off by a source pixel. Tangents here are below 0.16, where this
// series is within 0.01 source pixel.
float2 getSmallAngles(float2 tangents) {
    float2 squares = tangents * tangents;
    return tangents * (1 - squares * (1.0 / 3 - squares * (1.0 / 5)));
}

float2 getScanAngles(float3 normal) {
    float3 point = normal * inversesqrt(1 - ECCENTRICITY_SQUARED * normal.z * normal.z);
    float2 meridian = float2(ORBIT_RADIUS - point.x, point.z * (1 - ECCENTRICITY_SQUARED));
    return getSmallAngles(
        float2(point.y * inversesqrt(dot(meridian, meridian)), meridian.y / meridian.x));
}

half4 sampleImage(float3 normal) {
    float2 angles = getScanAngles(normal);
    float2 edgeDistance = maskHalfSize - abs(angles - maskCenter);
    float logoDistance = max(angles.x - logoCorner.x, angles.y - logoCorner.y);
    float4 ramps = saturate(float4(
        float3(edgeDistance, logoDistance) * edgeSlope,
        (normal.x - FADE_END) * (1 / (FADE_START - FADE_END))));
    return image.eval(angles) * half(smoothstep(0, 1, ramps.x * ramps.y * ramps.z * ramps.w));
}`;

const MERCATOR_SAMPLER = `
uniform shader image;
uniform float4 imageRect; // left, top, right and bottom, in radians
uniform float extendsToPoles;

// x = 2 atan(t.x) and y = 2 atanh(t.y). The built-in atan and log can be off by several
// pixels at zoom 10, so both angles are halved until a short series is exact.
float2 getMercator(float3 normal) {
    const float2 SIGNS = float2(1, -1);
    float cosLat = length(normal.xy);
    float2 t = float2(
        normal.x > 0 ? normal.y / (cosLat + normal.x) : (cosLat - normal.x) / (normal.y + 1e-12),
        normal.z / (1 + cosLat));
    for (int halving = 0; halving < 3; halving++) {
        t /= 1 + sqrt(abs(1 + SIGNS * t * t));
    }
    float2 squares = SIGNS * t * t;
    return 16 * t * (1 - squares * (1.0 / 3 - squares * (1.0 / 5 - squares / 7)));
}

half4 sampleImage(float3 normal) {
    float2 mercator = getMercator(normal);
    float2 isInside = step(imageRect.xw, mercator) * step(mercator, imageRect.zy);
    return image.eval(mercator) * half(max(isInside.x * isInside.y, extendsToPoles));
}`;

const MERCATOR_OUTPUT = `
uniform float2 mercatorOrigin;
uniform float2 mercatorPerPixel;
uniform float ditherAmplitude; // as a fraction of a channel's range

// The built-in sin and cos can be off by 2 pixels at zoom 7.
float2 getCosineAndSine(float angle) {
    float square = angle * angle / 4;
    float halfSine = angle / 2
        * (1 - square / 6 * (1 - square / 20 * (1 - square / 42 * (1 - square / 72))));
    float halfSineSquared = halfSine * halfSine;
    return float2(1 - 2 * halfSineSquared, 2 * halfSine * sqrt(abs(1 - halfSineSquared)));
}

// Pseudorandom values from -1 to 1, which depend on the pixel's position alone
float3 getNoise(float2 pixel) {
    float3 phases = fract(
        pixel.x * float3(0.7549, 0.3183, 0.4142) + pixel.y * float3(0.5698, 0.7321, 0.2361));
    return 2 * fract(251 * phases * (phases.yzx + 3)) - 1;
}

half4 main(float2 pixel) {
    float2 mercator = mercatorOrigin + pixel * mercatorPerPixel;
    float growth = exp(mercator.y);
    float cosLat = 2 * growth / (growth * growth + 1);
    float sinLat = growth * cosLat - 1;
    half4 color = sampleImage(float3(cosLat * getCosineAndSine(mercator.x), sinLat));
    half3 dither = half3(ditherAmplitude * getNoise(pixel)) * color.a;
    return half4(clamp(color.rgb + dither, 0, color.a), color.a);
}`;

// The inverse of projectLocation in camera.js, on a sphere of radius 1. `offset` points
// right and up from the view's center, and has a length of 1 at the horizon.
const GLOBE_OUTPUT = `
uniform float cameraDistance;  // from the sphere's center
uniform float horizonDistance; // from the camera
uniform float horizonRadius;   // in pixels
uniform float3x3 axes;         // columns: right, up and toward the camera

half4 main(float2 offset) {
    float discriminant = 1 - dot(offset, offset);

    // This form of the quadratic's root does not cancel when the camera is close.
    float scale = horizonDistance / (cameraDistance + sqrt(max(discriminant, 0)));
    float3 normal = axes * float3(offset * scale, cameraDistance - horizonDistance * scale);
    return sampleImage(normal) * half(saturate(0.5 + 0.5 * discriminant * horizonRadius));
}`;

export const SCAN_TO_MERCATOR = SCAN_SAMPLER + MERCATOR_OUTPUT;
export const SCAN_TO_GLOBE = SCAN_SAMPLER + GLOBE_OUTPUT;
export const MERCATOR_TO_GLOBE = MERCATOR_SAMPLER + GLOBE_OUTPUT;
