import { toRadians } from "../../src/utils/geometry/math.js";
import { mixValues, smoothstep } from "./math.mjs";
import { advectField, sampleBillowNoise, sampleNoise } from "./noise.mjs";

// Each model takes `x` (east) and `y` (north) in storm radii and returns the cloud
// `depth` (opaque from about 1) and the radar `reflectivity` in dBZ.

const sampleVortex = ({ x, y, phase, twist, sampleField }) => {
    const radius = Math.hypot(x, y);
    const rotationPerPeriod = 0.3 / (radius + 0.2);
    const spiralAngle = Math.atan2(y, x) + twist * Math.log(radius + 0.04);
    return advectField(phase, (time) => {
        const angle = spiralAngle - rotationPerPeriod * time;
        return sampleField(radius * Math.cos(angle), radius * Math.sin(angle));
    });
};

const sampleSpiralFields = (x, y, phase) => ({
    streaks: sampleVortex({
        x,
        y,
        phase,
        twist: 2.3,
        sampleField: (u, v) => sampleNoise(u * 2.2 + 5, v * 2.2 + 3)
    }),
    cells: sampleVortex({
        x,
        y,
        phase,
        twist: 0.2,
        sampleField: (u, v) => sampleBillowNoise(u * 9, v * 9)
    })
});

const sampleHurricane = (x, y, phase) => {
    const radius = Math.hypot(x, y);
    const { streaks, cells } = sampleSpiralFields(x, y, phase);
    const spiralAngle = Math.atan2(y, x) + 2.6 * Math.log(radius + 0.04);
    const band = 0.5 + 0.5 * Math.cos(2 * spiralAngle + 0.4 * streaks);
    const core = smoothstep(0.62, 0.14, radius - 0.1 * band - 0.08 * (x + y));
    const envelope = smoothstep(1.4, 0.4, radius - 0.2 * (x + y));
    const outsideEye = smoothstep(0.016, 0.062, radius + 0.003 * cells);
    const bandDepth = Math.max(0, 0.1 + 0.85 * band + 0.17 * streaks + 0.2 * cells);
    const coreDepth = 1.75 + 0.075 * streaks + 0.05 * cells + 0.1 * band;
    const eyewall = smoothstep(0.2, 0.07, radius);
    const rain = 14 * core + 17 * eyewall + 27 * band + 3.5 * streaks + 5 * cells;
    return {
        depth: mixValues(
            0.4,
            mixValues(envelope * bandDepth, coreDepth, core),
            outsideEye
        ),
        reflectivity:
            Math.min(rain + 4, 44 + 3 * cells) *
            smoothstep(1.3, 0.6, radius) *
            smoothstep(0.04, 0.075, radius)
    };
};

const sampleCyclone = (x, y, phase) => {
    const radius = Math.hypot(x, y);
    const { streaks, cells } = sampleSpiralFields(x, y, phase);
    const spiralAngle = Math.atan2(y, x) + 3.1 * Math.log(radius + 0.04);
    const band = smoothstep(-0.9, 1, Math.cos(spiralAngle + 0.6 + 0.3 * streaks));
    const envelope = smoothstep(1.45, 0.7, radius);
    const bandDepth = 0.95 + 0.17 * streaks + 0.12 * cells;
    const showerDepth = 0.4 * Math.max(0, cells - 0.2);
    return {
        depth: envelope * mixValues(showerDepth, bandDepth, band),
        reflectivity: envelope * band * (19 + 4 * streaks + 4 * cells)
    };
};

const SQUALL_LINE_TILT = toRadians(32);

// Positions along the line and anvil radii of its thunderstorms, from south to north.
const THUNDERSTORMS = [
    { along: -1.12, radius: 0.06 },
    { along: -0.9, radius: 0.12 },
    { along: -0.6, radius: 0.2 },
    { along: -0.33, radius: 0.17 },
    { along: -0.05, radius: 0.31 },
    { along: 0.3, radius: 0.27 },
    { along: 0.62, radius: 0.33 }
];

/** `offset` is the distance ahead of the line. `roughness` displaces the anvils' edges. */
const sampleThunderstorms = (along, offset, roughness) => {
    let anvil = 0;
    let updraft = 0;
    for (const { along: center, radius } of THUNDERSTORMS) {
        const u = (along - center) / radius;
        const v = offset / radius;
        const anvilDistance = Math.hypot((u - 0.35) / 1.15, v + 0.1) + roughness;
        // An anvil's upwind edge is sharp, and its downwind edge is diffuse.
        const edgeWidth = 0.2 + 0.6 * smoothstep(-0.2, 1.2, u);
        const dome = smoothstep(1 + edgeWidth, 1 - edgeWidth, anvilDistance);
        anvil += dome * (1 - 0.55 * Math.min(1, anvil));
        updraft = Math.max(updraft, smoothstep(0.6, 0, Math.hypot(u / 1.6, v)));
    }
    return { anvil, updraft };
};

const sampleSquallLine = (x, y, phase) => {
    const along = x * Math.sin(SQUALL_LINE_TILT) + y * Math.cos(SQUALL_LINE_TILT);
    const across = x * Math.cos(SQUALL_LINE_TILT) - y * Math.sin(SQUALL_LINE_TILT);
    const advect = (sampleField) =>
        advectField(phase, (time) => sampleField(x - 0.13 * time, y - 0.1 * time));
    const cells = advect((u, v) => sampleBillowNoise(u * 11, v * 10));
    const lobes = advect((u, v) => sampleNoise(u * 2.6 + 2, v * 2.6 + 7));
    const fibers = advect((u, v) => sampleNoise(u * 1.5 + v, v * 9 - u * 6));

    const offset = across + 0.2 * along ** 2 - 0.12 + 0.02 * lobes;
    const { anvil, updraft } = sampleThunderstorms(
        along,
        offset,
        0.06 * lobes - 0.03 * cells
    );
    const shieldDistance = Math.hypot((along - 0.45) / 1.15, (offset + 0.14) / 0.62);
    const shield = smoothstep(1.05, 0.15, shieldDistance + 0.09 * lobes + 0.04 * fibers);
    const inflow = smoothstep(1.6, 0.5, Math.hypot(along + 0.3, (offset - 0.25) * 2.2));
    const cumulus = inflow * Math.max(0, cells + 0.5 * lobes - 0.7);
    const line = Math.exp(-((offset / 0.06) ** 2)) * Math.min(1, anvil);
    const stratiform = smoothstep(0.1, -0.02, offset) * smoothstep(0.25, 0.8, shield);
    return {
        depth:
            anvil * (1 + 0.04 * fibers + 0.025 * cells) +
            updraft * (0.4 + 0.2 * cells) +
            shield * (0.8 + 0.1 * fibers + 0.04 * cells) +
            0.36 * cumulus * smoothstep(0.9, 0, anvil + shield),
        reflectivity: Math.max(
            line * (41 + 3 * cells) + 13 * updraft,
            stratiform * (29 + 3 * lobes + 2 * cells),
            smoothstep(0.5, 1.1, anvil) * (17 + 3 * lobes + 2 * cells)
        )
    };
};

const MAX_DISTANCE_IN_RADII = 1.9;

/** `radius` is in degrees of latitude. */
export const STORMS = {
    gulfHurricane: { lat: 25.6, lon: -87, radius: 5, sampleModel: sampleHurricane },
    plainsSquallLine: { lat: 37.5, lon: -97, radius: 6, sampleModel: sampleSquallLine },
    pacificCyclone: { lat: 43, lon: -130, radius: 7, sampleModel: sampleCyclone },
    hawaiiHurricane: { lat: 18, lon: -152, radius: 4, sampleModel: sampleHurricane }
};

const stormList = Object.values(STORMS);

/** `clearing` (0 to 1) is how much of the ambient cloud the storms displace. */
export const sampleStorms = (lon, lat, phase) => {
    const total = { depth: 0, reflectivity: 0, clearing: 0 };
    for (const storm of stormList) {
        const x = ((lon - storm.lon) * Math.cos(toRadians(storm.lat))) / storm.radius;
        const y = (lat - storm.lat) / storm.radius;
        const distance = Math.sqrt(x * x + y * y);
        if (distance > MAX_DISTANCE_IN_RADII) continue;
        const { depth, reflectivity } = storm.sampleModel(x, y, phase);
        total.depth += depth;
        total.reflectivity = Math.max(total.reflectivity, reflectivity);
        total.clearing = Math.max(total.clearing, smoothstep(1.4, 0.4, distance));
    }
    return total;
};
