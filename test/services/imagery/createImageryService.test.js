import { createImageryService } from "@/services/imagery/createImageryService";

import { startReplayServer } from "../../../dev/replayServer";

const recordFirstHost = async (callService) => {
    const fetchResource = jest.fn().mockRejectedValue(new Error("No network"));
    const service = createImageryService({ httpClient: { fetchResource } });
    await expect(callService(service)).rejects.toThrow("No network");
    return new URL(fetchResource.mock.calls[0][0].url).host;
};

test.each([
    ["conus", "cdn.star.nesdis.noaa.gov"],
    ["radar", "opengeo.ncep.noaa.gov"]
])("lists %s at %s by default", async (layer, expectedHost) => {
    const host = await recordFirstHost((service) => service.listFrames({ layer }));
    expect(host).toBe(expectedHost);
});

test.each([
    ["east", "noaa-goes19.s3.amazonaws.com"],
    ["west", "noaa-goes18.s3.amazonaws.com"]
])("reads the archive of %s at %s by default", async (satellite, expectedHost) => {
    const host = await recordFirstHost((service) => service.fetchSectors({ satellite }));
    expect(host).toBe(expectedHost);
});

describe("with its default HTTP client", () => {
    let server;

    afterEach(() => server.close());

    test.each(["reset", 500])("lists frames after one fault of type %s", async (type) => {
        server = await startReplayServer();
        await server.publishFrame({ layer: "conus", scanTime: "2026-10-07T18:01:00Z" });
        server.injectFault({ type });
        const service = createImageryService({ imageryBaseUrl: server.url });
        expect(await service.listFrames({ layer: "conus" })).toHaveLength(1);
    });
});
