import env from "@/env";
import { MINUTE_MS } from "@/utils/durations";
import { getScanAngles } from "@/utils/geometry/fixedGrid";
import { getMesoscaleExtent } from "@/utils/layers";

import { parseRadarImageUrl } from "../../../dev/samples/sampleFrames";
import { createFakeImageryService } from "../../../dev/standIns/createFakeImageryService";

const CONUS = { layer: "conus", satellite: "east", frameCount: 3 };
const MESOSCALE = { layer: "meso1", satellite: "east", frameCount: 3 };

const listTimes = async (service, parameters) =>
    (await service.listFrames(parameters)).map(({ scanTime }) => scanTime.slice(11, 16));

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2026-06-01T18:02:30Z") }));
afterEach(() => jest.useRealTimers());

describe("listings", () => {
    test("lists recent scans, oldest first", async () => {
        const service = createFakeImageryService();

        expect(await listTimes(service, CONUS)).toEqual(["17:45", "17:50", "17:55"]);
    });

    test("lists a newer scan on the next call", async () => {
        const service = createFakeImageryService();
        await service.listFrames(CONUS);

        expect(await listTimes(service, CONUS)).toEqual(["17:50", "17:55", "18:00"]);
    });

    test("never lists a scan in the future", async () => {
        const service = createFakeImageryService();
        await service.listFrames(CONUS);
        await service.listFrames(CONUS);

        expect((await listTimes(service, CONUS)).at(-1)).toBe("18:00");
    });

    test("catches up with the clock", async () => {
        const service = createFakeImageryService();
        await service.listFrames(MESOSCALE);
        jest.advanceTimersByTime(10 * MINUTE_MS);

        expect(await listTimes(service, MESOSCALE)).toEqual(["18:09", "18:10", "18:11"]);
    });

    test("adds the age offset to every scan's age", async () => {
        const service = createFakeImageryService({ ageOffsetMs: 60 * MINUTE_MS });

        expect(await listTimes(service, CONUS)).toEqual(["16:45", "16:50", "16:55"]);
    });

    test("gives each frame of the longest loop its own URL", async () => {
        const frames = await createFakeImageryService().listFrames({
            ...CONUS,
            frameCount: env.MAX_LOOP_LENGTH
        });

        expect(new Set(frames.map(({ url }) => url)).size).toBe(env.MAX_LOOP_LENGTH);
    });

    test("logs each call", async () => {
        const service = createFakeImageryService();
        await service.listFrames(CONUS);

        expect(service.calls).toEqual([{ method: "listFrames", ...CONUS }]);
    });
});

describe("sectors", () => {
    test("reports the extent of a sector's frames as its outline", async () => {
        const service = createFakeImageryService();
        const [frame] = await service.listFrames(MESOSCALE);

        const [sector] = await service.fetchSectors({ satellite: "east" });

        expect(sector.extent).toEqual(await service.fetchFrameExtent({ frame }));
    });

    test("moves only the scans that follow the move", async () => {
        const service = createFakeImageryService();
        const center = { lat: 40, lon: -80 };
        const [firstFrame] = await service.listFrames(MESOSCALE);
        const firstExtent = await service.fetchFrameExtent({ frame: firstFrame });

        service.moveSector({ ...MESOSCALE, center });
        const frames = await service.listFrames(MESOSCALE);

        expect(
            await Promise.all(frames.map((frame) => service.fetchFrameExtent({ frame })))
        ).toEqual([
            firstExtent,
            firstExtent,
            getMesoscaleExtent(getScanAngles(center, "east"))
        ]);
    });
});

describe("radar", () => {
    test("lists two hours of scans without a frame count", async () => {
        const times = await listTimes(createFakeImageryService(), { layer: "radar" });

        expect([times[0], times.at(-1)]).toEqual(["16:02", "18:00"]);
    });

    test("puts the box and the size in an image's URL", () => {
        const image = {
            bounds: { w: -105, s: 30, e: -90, n: 45 },
            width: 600,
            height: 760
        };

        const url = createFakeImageryService().getRadarImageUrl({
            ...image,
            scanTime: "2026-06-01T18:00:00.000Z"
        });

        expect(parseRadarImageUrl(url)).toMatchObject(image);
    });
});

describe("faults", () => {
    test("fails only the named target", async () => {
        const service = createFakeImageryService({ failingTargets: ["radar"] });

        await expect(service.listFrames({ layer: "radar" })).rejects.toThrow("radar");
        await expect(service.listFrames(CONUS)).resolves.toHaveLength(3);
    });

    test("answers a held request only after its release", async () => {
        const service = createFakeImageryService({ heldTargets: ["conus"] });
        const onListed = jest.fn();
        const request = service.listFrames(CONUS).then(onListed);
        await jest.advanceTimersByTimeAsync(MINUTE_MS);
        expect(onListed).not.toHaveBeenCalled();

        service.release("conus");
        await request;

        expect(onListed).toHaveBeenCalled();
    });

    test("rejects a held request when it is aborted", async () => {
        const service = createFakeImageryService({ heldTargets: ["conus"] });
        const controller = new AbortController();
        const request = service.listFrames({ ...CONUS, signal: controller.signal });

        controller.abort();

        await expect(request).rejects.toMatchObject({ name: "AbortError" });
    });

    test("times out when the delay exceeds the request timeout", async () => {
        const service = createFakeImageryService({ delayMs: MINUTE_MS });
        const request = service.listFrames(CONUS);

        jest.advanceTimersByTime(env.REQUEST_TIMEOUT_MS);

        await expect(request).rejects.toThrow("timed out");
    });
});
