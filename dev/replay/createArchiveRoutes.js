const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';
const RANGE_PATTERN = /^bytes=(\d+)-(\d+)$/;

const formatObject = ([key, { timeMs }]) =>
    `<Contents><Key>${key}</Key>` +
    `<LastModified>${new Date(timeMs).toISOString()}</LastModified>` +
    "<ETag>&quot;00000000000000000000000000000000&quot;</ETag><Size>350000</Size>" +
    "<StorageClass>STANDARD</StorageClass></Contents>";

export const formatBucketListing = ({ prefix, files }) => {
    const objects = [...files].filter(([key]) => key.startsWith(prefix));
    return (
        `${XML_DECLARATION}<ListBucketResult xmlns="http://s3.amazonaws.com/doc/2006-03-01/">` +
        `<Name>noaa-goes</Name><Prefix>${prefix}</Prefix><KeyCount>${objects.length}</KeyCount>` +
        "<MaxKeys>1000</MaxKeys><IsTruncated>false</IsTruncated>" +
        `${objects.map(formatObject).sort().join("")}</ListBucketResult>`
    );
};

const selectRange = (bytes, rangeHeader) => {
    const match = RANGE_PATTERN.exec(rangeHeader);
    if (!match) return { body: bytes };
    const start = Number(match[1]);
    const end = Math.min(Number(match[2]), bytes.length - 1);
    return {
        status: 206,
        headers: { "Content-Range": `bytes ${start}-${end}/${bytes.length}` },
        body: bytes.subarray(start, end + 1)
    };
};

/** Serves both S3 buckets, whose keys differ by spacecraft number. */
export const createArchiveRoutes =
    ({ catalog }) =>
    (url, requestHeaders) => {
        const files = catalog.archiveFiles;
        if (url.pathname === "/" && url.searchParams.get("list-type") === "2") {
            const prefix = url.searchParams.get("prefix") ?? "";
            return {
                contentType: "application/xml",
                body: formatBucketListing({ prefix, files })
            };
        }
        const file = files.get(url.pathname.slice(1));
        if (!file) return null;
        return {
            contentType: "application/x-netcdf",
            ...selectRange(file.getBytes(), requestHeaders.range)
        };
    };
