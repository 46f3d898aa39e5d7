import { useEffect, useState } from "react";

import { estimateDownloadByteCount } from "@/services/export/planSources";

import useServices from "./useServices";

/** Returns the bytes that an export of snapshot would download, or null until known. */
const useDownloadByteCount = (snapshot) => {
    const services = useServices();
    const [byteCount, setByteCount] = useState(null);

    useEffect(() => {
        let isCurrent = true;
        estimateDownloadByteCount({ snapshot, services }).then(
            (estimate) => isCurrent && setByteCount(estimate),
            (error) => console.warn(`Could not estimate the download: ${error.message}`)
        );
        return () => {
            isCurrent = false;
        };
    }, [snapshot, services]);

    return byteCount;
};

export default useDownloadByteCount;
