import { MINUTE_MS } from "@/utils/durations";
import { getTimelineFrames, mergeFrames, trimFrames } from "@/utils/frameList";

const createFrames = (minutes, fields) =>
    minutes.map((minute) => ({
        scanTime: new Date(minute * MINUTE_MS).toISOString(),
        ...fields
    }));

const getMinutes = (frames) =>
    frames.map((frame) => Date.parse(frame.scanTime) / MINUTE_MS);

const trimToThree = (frames) =>
    trimFrames({ frames, loopLength: 3, scanIntervalMs: MINUTE_MS });

describe("mergeFrames", () => {
    const lists = {
        heldFrames: createFrames([1, 3]),
        listedFrames: createFrames([1, 2, 3, 4])
    };

    test("adds only frames that are newer than the newest held frame", () => {
        expect(getMinutes(mergeFrames({ ...lists, isRebuild: false }))).toEqual([
            1, 3, 4
        ]);
    });

    test("adds every missing frame in a rebuild", () => {
        expect(getMinutes(mergeFrames({ ...lists, isRebuild: true }))).toEqual([
            1, 2, 3, 4
        ]);
    });

    test("gives a held frame the sizes that were listed later", () => {
        const sizes = [{ width: 625 }, { width: 1250 }];

        const [frame] = mergeFrames({
            heldFrames: createFrames([1], { status: "loaded", sizes: sizes.slice(0, 1) }),
            listedFrames: createFrames([1], { status: "pending", sizes })
        });

        expect(frame).toMatchObject({ status: "loaded", sizes });
    });
});

describe("trimFrames", () => {
    test("drops the oldest frames beyond loopLength", () => {
        const frames = createFrames([1, 2, 3, 4], { isSaved: true });

        expect(getMinutes(trimToThree(frames))).toEqual([2, 3, 4]);
    });

    test("keeps a saved frame until its successor is saved", () => {
        const frames = [
            ...createFrames([1, 2, 3], { isSaved: true }),
            ...createFrames([4])
        ];

        expect(getMinutes(trimToThree(frames))).toEqual([1, 2, 3, 4]);
    });

    test("drops a much older loop as soon as one new frame is saved", () => {
        const frames = [
            ...createFrames([1, 2, 3], { isSaved: true }),
            ...createFrames([100, 101]),
            ...createFrames([102], { isSaved: true })
        ];

        expect(getMinutes(trimToThree(frames))).toEqual([100, 101, 102]);
    });
});

test("getTimelineFrames omits a pending frame while an older one stands in for it", () => {
    const frames = [
        ...createFrames([1, 2, 3], { status: "loaded" }),
        ...createFrames([4], { status: "pending" })
    ];

    expect(getMinutes(getTimelineFrames(frames, 3))).toEqual([1, 2, 3]);
});
