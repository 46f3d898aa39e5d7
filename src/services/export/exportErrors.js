const ERROR_MESSAGES = {
    download: "Some frames couldn't be downloaded",
    baseMap: "The map couldn't be drawn",
    composition: "A frame couldn't be drawn",
    encoding: "This phone couldn't encode the video",
    storage: "There isn't enough free space",
    interrupted: "The video stopped when you left Skyspool",
    unknown: "The video couldn't be created"
};

// expo-file-system has no code for a full disk. Android reports the errno name, and iOS
// the description of NSFileWriteOutOfSpaceError or of the POSIX error.
const STORAGE_FULL_PATTERN =
    /ENOSPC|STORAGE_FULL|no space left|out of space|enough space/i;

export const isStorageFullError = (error) =>
    Boolean(error) &&
    (STORAGE_FULL_PATTERN.test(`${error.code} ${error.message}`) ||
        isStorageFullError(error.cause));

/** An error of one export stage. reason is a key of ERROR_MESSAGES. */
export class ExportError extends Error {
    constructor(reason, cause) {
        super(`Export failed with reason "${reason}": ${cause.message}`);
        this.reason = reason;
        this.cause = cause;
    }
}

export const getErrorReason = (error) => {
    if (isStorageFullError(error)) return "storage";
    return error instanceof ExportError ? error.reason : "unknown";
};

export const getErrorMessage = (reason) => ERROR_MESSAGES[reason];
