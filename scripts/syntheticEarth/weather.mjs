import { smoothstep } from "./math.mjs";
import { advectField, sampleBillowNoise, sampleNoise } from "./noise.mjs";
import { sampleStorms } from "./storms.mjs";
import { sampleClouds } from "./textures.mjs";

/** Degrees a period: trade winds in the tropics and westerlies beyond. */
const getWind = (lon, lat) => ({
    east: -0.5 + 1.4 * smoothstep(16, 36, Math.abs(lat)),
    north: 0.3 * Math.sin(lon / 9)
});

// The cloud texture is nearly clear over North America, so a copy of the other hemisphere
// is added. Mirroring it keeps its cyclones turning the right way.
const sampleCloudSystems = (lon, lat) =>
    0.95 * sampleClouds(lon, lat) ** 0.8 +
    0.85 * sampleClouds(1.6 * lon + 150, -1.22 * lat) ** 0.9;

const sampleAmbientDepth = (lon, lat, phase) => {
    const wind = getWind(lon, lat);
    const advect = (sampleField) =>
        advectField(phase, (time) =>
            sampleField(lon - wind.east * time, lat - wind.north * time)
        );
    const systems = advect(sampleCloudSystems);
    const cells = advect((x, y) => sampleBillowNoise(x * 1.5 + y * 0.4, y * 1.8));
    const patches = advect((x, y) => sampleNoise(x * 0.13 + y * 0.07, y * 0.22));
    const cumulus =
        smoothstep(0, 1.8, patches) * Math.max(0, cells + 0.3 * patches - 0.6);
    return systems * (1 + 0.16 * cells * smoothstep(1.3, 0.3, systems)) + 0.3 * cumulus;
};

/** Returns the cloud `depth` and radar `reflectivity`. Both repeat with `phase` mod 1. */
export const sampleWeather = (lon, lat, phase) => {
    // A phase offset that varies by location keeps the whole image from fading at once.
    const localPhase =
        phase +
        0.35 * (Math.sin(lon * 0.9 + lat * 0.4) + Math.sin(lat * 1.1 - lon * 0.3));
    const storms = sampleStorms(lon, lat, localPhase);
    const ambientDepth =
        sampleAmbientDepth(lon, lat, localPhase) *
        (1 - 0.8 * storms.clearing) *
        smoothstep(1.5, 0.5, storms.depth);
    return {
        depth: storms.depth + ambientDepth,
        reflectivity: Math.max(
            storms.reflectivity,
            Math.min(34, (ambientDepth - 0.62) * 55)
        )
    };
};
