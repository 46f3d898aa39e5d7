import moment from "moment";

// Not in cacheDirectory, which the system may empty while a job runs.
export const getExportsDirectory = (fileSystem) =>
    `${fileSystem.documentDirectory}/exports`;

export const getJobDirectory = (fileSystem, jobId) =>
    `${getExportsDirectory(fileSystem)}/${jobId}`;

/** Recipients see this name. */
export const formatVideoFileName = (scanTime) =>
    `Skyspool-${moment.utc(scanTime).format("YYYY-MM-DD-HHmm")}Z.mp4`;

/** Never rejects: what it cannot remove, the next export or launch removes. */
export const removeDirectory = async (fileSystem, directory) => {
    try {
        await fileSystem.remove(directory);
    } catch (error) {
        console.warn(`Could not remove ${directory}: ${error.message}`);
    }
};
