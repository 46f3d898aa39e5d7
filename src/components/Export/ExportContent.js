import { useEffect } from "react";
import { useDispatch } from "react-redux";

import useIsForeground from "@/hooks/useIsForeground";
import { isJobActive } from "@/state/reducers/exportReducer";
import { closeExport, interruptExport } from "@/state/thunks/exportThunks";

import ExportFailure from "./ExportFailure";
import ExportOptions from "./ExportOptions";
import ExportProgress from "./ExportProgress";
import ExportResult from "./ExportResult";

const ExportContent = ({ job, snapshot, onClose }) => {
    const dispatch = useDispatch();
    const isForeground = useIsForeground();

    useEffect(() => {
        if (!isForeground) dispatch(interruptExport());
    }, [dispatch, isForeground]);

    // The sheet unmounts its content once it has slid away.
    useEffect(
        () => () => {
            dispatch(closeExport());
        },
        [dispatch]
    );

    if (isJobActive(job)) return <ExportProgress job={job} />;
    if (job?.status === "done") return <ExportResult job={job} onClose={onClose} />;
    if (job?.status === "failed") return <ExportFailure job={job} />;
    return (
        <ExportOptions snapshot={snapshot} wasCancelled={job?.status === "cancelled"} />
    );
};

export default ExportContent;
