import env from "@/env";
import { createFrameLoader } from "@/services/frames/createFrameLoader";
import { getFixedExtent } from "@/utils/layers";

import { createFakeFileSystem } from "../../../dev/standIns/createFakeFileSystem";
import {
    JPEG_BYTES,
    PNG_BYTES,
    createResponse,
    createStubFeed,
    waitForAbort
} from "../../support/createStubFeed";

const source = { url: "stub://conus/1250", byteCount: JPEG_BYTES.length };
const imageRequest = {
    source,
    frame: { layer: "conus", satellite: "east", extent: getFixedExtent("conus", "east") },
    plan: { bounds: { n: 50, s: 20, e: -60, w: -130 }, width: 70, height: 40 }
};

const createLoader = () => {
    const feed = createStubFeed();
    const fileSystem = createFakeFileSystem({ fetchResponse: feed.fetchResponse });
    const reprojectFrame = jest.fn(async () => ({ bytes: PNG_BYTES, extension: "png" }));
    const loader = createFrameLoader({ fileSystem, frameRenderer: { reprojectFrame } });
    return { loader, feed, fileSystem, reprojectFrame };
};

afterEach(() => jest.useRealTimers());

test("loadFrameImage writes the reprojected bytes to localPath", async () => {
    const { loader, fileSystem } = createLoader();

    const { localPath } = await loader.loadFrameImage(imageRequest);

    expect(await fileSystem.readBytes(localPath)).toEqual(PNG_BYTES);
});

test("the same plan is reprojected once", async () => {
    const { loader, reprojectFrame } = createLoader();

    await loader.loadFrameImage(imageRequest);
    await loader.loadFrameImage(imageRequest);

    expect(reprojectFrame).toHaveBeenCalledTimes(1);
});

test("an image whose signal aborted during reprojection is not cached", async () => {
    const { loader, reprojectFrame } = createLoader();
    const controller = new AbortController();
    const blankBytes = new Uint8Array(PNG_BYTES.length);
    reprojectFrame.mockImplementationOnce(async () => {
        controller.abort();
        return { bytes: blankBytes, extension: "png" };
    });
    await Promise.allSettled([
        loader.loadFrameImage({ ...imageRequest, signal: controller.signal })
    ]);

    await loader.loadFrameImage(imageRequest);

    expect(reprojectFrame).toHaveBeenCalledTimes(2);
});

test("reprojections do not evict another frame's source", async () => {
    const limit = jest.replaceProperty(env, "MAX_CACHE_BYTES", 3 * PNG_BYTES.length);
    const { loader } = createLoader();
    limit.restore();
    const otherSource = { ...source, url: "stub://east_full/678" };
    await loader.loadSourceFile({ source: otherSource });

    for (const width of [10, 20, 30, 40]) {
        const plan = { ...imageRequest.plan, width };
        await loader.loadFrameImage({ ...imageRequest, plan });
    }

    expect(await loader.hasSourceFile(otherSource)).toBe(true);
});

test("concurrent requests share one download", async () => {
    const { loader, feed } = createLoader();

    await Promise.all([
        loader.loadSourceFile({ source }),
        loader.loadSourceFile({ source })
    ]);

    expect(feed.downloadedUrls).toHaveLength(1);
});

test("a shared download restarts when the caller that began it aborts", async () => {
    const { loader, feed } = createLoader();
    const controller = new AbortController();
    feed.overrideDownload = (url, signal) => {
        feed.overrideDownload = () => undefined;
        setTimeout(() => controller.abort());
        return waitForAbort(signal);
    };

    const results = await Promise.allSettled([
        loader.loadSourceFile({ source, signal: controller.signal }),
        loader.loadSourceFile({ source })
    ]);

    expect(results.map((result) => result.status)).toEqual(["rejected", "fulfilled"]);
});

test("an undecodable source is removed from the cache", async () => {
    const { loader, reprojectFrame } = createLoader();
    reprojectFrame.mockRejectedValue(new Error("Cannot decode"));

    await expect(loader.loadFrameImage(imageRequest)).rejects.toThrow("Cannot decode");

    expect(await loader.hasSourceFile(source)).toBe(false);
});

test.each([
    ["XML", Uint8Array.from(Buffer.from("<ServiceExceptionReport/>"))],
    ["a truncated PNG", PNG_BYTES.slice(0, -1)]
])("a radar response with %s is rejected", async (name, bytes) => {
    const { loader, feed } = createLoader();
    feed.overrideDownload = () => createResponse(bytes);

    await expect(
        loader.loadSourceFile({ source: { url: "stub://radar" } })
    ).rejects.toThrow("not a complete image");
});

test("a listed size past the limit is refused without a request", async () => {
    const { loader, feed } = createLoader();
    const largeSource = { ...source, byteCount: env.MAX_IMAGE_BYTES + 1 };

    await expect(loader.loadSourceFile({ source: largeSource })).rejects.toThrow(
        "exceeds"
    );

    expect(feed.downloadedUrls).toEqual([]);
});

describe("the idle timeout", () => {
    const startDownload = async () => {
        jest.useFakeTimers();
        const { loader, fileSystem } = createLoader();
        fileSystem.download = jest.fn(({ signal }) => waitForAbort(signal));
        loader.loadSourceFile({ source }).catch(() => {});
        await jest.advanceTimersByTimeAsync(0);
        return fileSystem.download.mock.lastCall[0];
    };

    test("aborts a download after 15 s without progress", async () => {
        const { signal } = await startDownload();

        await jest.advanceTimersByTimeAsync(15000);

        expect(signal.aborted).toBe(true);
    });

    test("restarts with each progress event", async () => {
        const { signal, onProgress } = await startDownload();

        await jest.advanceTimersByTimeAsync(14000);
        onProgress(4);
        await jest.advanceTimersByTimeAsync(14000);

        expect(signal.aborted).toBe(false);
    });
});

test("after warmUp, the first frame lists no directory", async () => {
    const { loader, fileSystem } = createLoader();
    await loader.warmUp();
    const listFiles = jest.spyOn(fileSystem, "listFiles");

    await loader.loadFrameImage(imageRequest);

    expect(listFiles).not.toHaveBeenCalled();
});

test("a failed warmUp does not affect the first frame", async () => {
    const { loader, fileSystem } = createLoader();
    fileSystem.failNextCall("listFiles");
    await loader.warmUp();

    const { localPath } = await loader.loadFrameImage(imageRequest);

    expect(await fileSystem.exists(localPath)).toBe(true);
});
