const NAME_COLUMN_WIDTH = 50;

const formatDate = (timeMs) => {
    const [, day, month, year, time] = new Date(timeMs).toUTCString().split(" ");
    return `${day}-${month}-${year} ${time.slice(0, 5)}`;
};

const formatEntry = ({ fileName, timeMs, byteCount }) => {
    const text =
        fileName.length > NAME_COLUMN_WIDTH
            ? `${fileName.slice(0, NAME_COLUMN_WIDTH - 3)}..&gt;`
            : fileName;
    const gap = " ".repeat(Math.max(0, NAME_COLUMN_WIDTH - fileName.length));
    const size = String(byteCount).padStart(19);
    return `<a href="${fileName}">${text}</a>${gap} ${formatDate(timeMs)} ${size}`;
};

/** Returns nginx's index page for `entries` of { fileName, timeMs, byteCount }. */
export const formatListing = ({ directoryPath, entries }) =>
    [
        "<html>",
        `<head><title>Index of ${directoryPath}</title></head>`,
        "<body>",
        `<h1>Index of ${directoryPath}</h1><hr><pre><a href="../">../</a>`,
        ...[...entries]
            .sort((a, b) => (a.fileName < b.fileName ? -1 : 1))
            .map(formatEntry),
        "</pre><hr></body>",
        "</html>",
        ""
    ].join("\r\n");
