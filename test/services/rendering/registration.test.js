import { getMercatorY } from "@/utils/geometry/mercator";
import { getMesoscaleExtent } from "@/utils/layers";

import { createTestRenderer } from "../../support/rendering/createTestRenderer";
import {
    createScan,
    decodeImage,
    findMarker,
    getDistance,
    getSourcePoint
} from "../../support/rendering/testImages";

const renderer = createTestRenderer();

const EAST_CONUS = { layer: "conus", satellite: "east", width: 625 };
const WEST_CONUS = { layer: "conus", satellite: "west", width: 625 };
const EAST_FULL_DISK = { layer: "east_full", satellite: "east", width: 1808 };
const WEST_FULL_DISK = { layer: "west_full", satellite: "west", width: 1808 };
const MESOSCALE = {
    layer: "meso1",
    satellite: "east",
    width: 1000,
    extent: getMesoscaleExtent({ x: -0.04088, y: 0.11088 })
};

const getLocation = ({ bounds: { n, s, e, w }, width, height }, [x, y]) => {
    const mercatorY =
        getMercatorY(n) + (y / height) * (getMercatorY(s) - getMercatorY(n));
    return {
        lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI,
        lon: w + (x / width) * (e - w)
    };
};

test.each([
    ["Miami in CONUS East", EAST_CONUS, 25.76, -80.19, 2],
    ["Seattle in CONUS East", EAST_CONUS, 47.61, -122.33, 3],
    ["Halifax in CONUS East", EAST_CONUS, 44.65, -63.57, 2],
    ["Honolulu in CONUS West", WEST_CONUS, 21.31, -157.86, 2],
    ["Salt Lake City in CONUS West", WEST_CONUS, 40.76, -111.89, 2],
    ["Buenos Aires in the East full disk", EAST_FULL_DISK, -34.6, -58.38, 2],
    ["Dakar in the East full disk", EAST_FULL_DISK, 14.69, -17.45, 2],
    ["Anchorage in the West full disk", WEST_FULL_DISK, 61.22, -149.9, 2],
    ["Auckland in the West full disk", WEST_FULL_DISK, -36.85, 174.76, 2],
    ["the antimeridian in the West full disk", WEST_FULL_DISK, 10, -180, 2],
    ["Des Moines in a mesoscale sector", MESOSCALE, 41.59, -93.62, 0.2],
    ["St. Louis in a mesoscale sector", MESOSCALE, 38.63, -90.2, 0.2]
])(
    "a marker on %s lands within half a source pixel",
    async (_, frame, lat, lon, span) => {
        const scan = await createScan({ ...frame, markers: [{ lat, lon }] });
        const bounds = {
            n: lat + span,
            s: lat - span / 2,
            e: lon + span / 2,
            w: lon - span
        };
        const plan = { bounds, width: 120, height: 120 };

        const { bytes } = await renderer.reprojectFrame({ ...scan, ...plan });

        const drawnLocation = getLocation(plan, findMarker(await decodeImage(bytes)));
        const source = { ...scan, width: frame.width };
        const error = getDistance(
            getSourcePoint(source, drawnLocation),
            getSourcePoint(source, { lat, lon })
        );
        expect(error).toBeLessThan(0.5);
    }
);
