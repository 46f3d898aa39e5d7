import { HOUR_MS, MINUTE_MS, SECOND_MS } from "./src/utils/durations.js";

const MEGABYTE = 1e6;
const MEGAPIXEL = 1e6;

export default {
    // Endpoints
    IMAGERY_BASE_URL: "https://cdn.star.nesdis.noaa.gov",
    EAST_ARCHIVE_URL: "https://noaa-goes19.s3.amazonaws.com",
    WEST_ARCHIVE_URL: "https://noaa-goes18.s3.amazonaws.com",
    RADAR_BASE_URL: "https://opengeo.ncep.noaa.gov",
    WEATHER_BASE_URL: "https://api.weather.gov",

    // Intervals and timeouts
    MESOSCALE_POLL_INTERVAL_MS: MINUTE_MS,
    CONUS_POLL_INTERVAL_MS: 5 * MINUTE_MS,
    FULL_DISK_POLL_INTERVAL_MS: 10 * MINUTE_MS,
    RADAR_POLL_INTERVAL_MS: 2 * MINUTE_MS,
    BACKGROUND_MAX_AGE_MS: 10 * MINUTE_MS,
    RADAR_MAX_OFFSET_MS: 5 * MINUTE_MS,
    // The server keeps 2 h of scans and answers an expired time with an empty image.
    RADAR_RETENTION_MS: 115 * MINUTE_MS,
    FORECAST_MAX_AGE_MS: 30 * MINUTE_MS,
    POINT_MAX_AGE_MS: 24 * HOUR_MS,
    OBSERVATION_MAX_AGE_MS: 2 * HOUR_MS,
    REQUEST_TIMEOUT_MS: 15 * SECOND_MS,
    DOWNLOAD_IDLE_TIMEOUT_MS: 15 * SECOND_MS,
    LOCATION_TIMEOUT_MS: 15 * SECOND_MS,
    SNAPSHOT_TIMEOUT_MS: 20 * SECOND_MS,

    // Response size limits
    MAX_LISTING_BYTES: 32 * MEGABYTE,
    MAX_XML_BYTES: 2 * MEGABYTE,
    MAX_WEATHER_BYTES: 2 * MEGABYTE,
    MAX_IMAGE_BYTES: 40 * MEGABYTE,

    // Image limits
    MAX_CACHE_BYTES: 300 * MEGABYTE,
    MAX_TEXTURE_SIZE: 4096,
    // The next five counts add up to this one; a frame's count covers its replacement.
    MAX_MOUNTED_PIXEL_COUNT: 32 * MEGAPIXEL,
    LOOP_PIXEL_COUNT: 18 * MEGAPIXEL,
    RADAR_PIXEL_COUNT: 8 * MEGAPIXEL,
    BACKGROUND_PIXEL_COUNT: 1 * MEGAPIXEL,
    PAUSED_FRAME_PIXEL_COUNT: 3.2 * MEGAPIXEL,
    MAX_FRAME_PIXEL_COUNT: 1.8 * MEGAPIXEL,

    // Product limits
    MAX_POLL_FAILURE_COUNT: 3,
    STALE_INTERVAL_COUNT: 3,
    MIN_LOOP_LENGTH: 6,
    MAX_LOOP_LENGTH: 24,
    MAX_ZOOM: 10,
    MAX_PLACE_COUNT: 50,
    MAX_PLACE_NAME_LENGTH: 40,
    MAX_VIDEO_SIZE: 3840
};
