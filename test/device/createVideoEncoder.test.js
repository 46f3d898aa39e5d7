import { createVideoEncoder } from "@/services/device/createVideoEncoder";

import VideoEncoder from "../../modules/video-encoder";

jest.mock("../../modules/video-encoder", () => ({
    encodeVideo: jest.fn(),
    cancelEncoding: jest.fn(),
    addListener: jest.fn()
}));

const OPTIONS = {
    imageUris: ["file:///0.jpg", "file:///1.jpg"],
    outputUri: "file:///video.mp4",
    widthPx: 1170,
    heightPx: 2532,
    fps: 8,
    bitRate: 12e6
};

const subscription = { remove: jest.fn() };
const onProgress = jest.fn();
let controller;

const encodeVideo = () =>
    createVideoEncoder().encodeVideo({
        ...OPTIONS,
        signal: controller.signal,
        onProgress
    });

beforeEach(() => {
    jest.resetAllMocks();
    VideoEncoder.addListener.mockReturnValue(subscription);
    controller = new AbortController();
});

test("passes only serializable options to the module", async () => {
    await encodeVideo();

    expect(VideoEncoder.encodeVideo.mock.calls).toEqual([[OPTIONS]]);
});

test("forwards progress events", async () => {
    const encoding = encodeVideo();
    const [, listener] = VideoEncoder.addListener.mock.lastCall;

    listener({ progress: 0.5 });
    await encoding;

    expect(onProgress).toHaveBeenCalledWith(0.5);
});

test("cancels the module's encoding on abort", async () => {
    const encoding = encodeVideo();

    controller.abort();
    await encoding;

    expect(VideoEncoder.cancelEncoding).toHaveBeenCalledTimes(1);
});

test("does not cancel a later encoding when its signal aborts after the end", async () => {
    await encodeVideo();

    controller.abort();

    expect(VideoEncoder.cancelEncoding).not.toHaveBeenCalled();
});

test("starts nothing with an aborted signal", async () => {
    controller.abort();

    await expect(encodeVideo()).rejects.toThrow("aborted");
    expect(VideoEncoder.encodeVideo).not.toHaveBeenCalled();
});

test("rejects with the module's error and removes its listener", async () => {
    VideoEncoder.encodeVideo.mockRejectedValue({ code: "ERR_UNSUPPORTED_SIZE" });

    await expect(encodeVideo()).rejects.toEqual({ code: "ERR_UNSUPPORTED_SIZE" });
    expect(subscription.remove).toHaveBeenCalledTimes(1);
});
