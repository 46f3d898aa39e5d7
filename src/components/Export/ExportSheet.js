import { useSelector } from "react-redux";

import Sheet from "@/components/Common/Sheet";
import {
    describeLoop,
    isJobActive,
    selectExportJob
} from "@/state/reducers/exportReducer";
import { selectExportSnapshot } from "@/state/selectors/exportSelectors";

import ExportContent from "./ExportContent";
import { formatLoopDescription } from "./exportText";

const TITLES = {
    queued: "Creating your video",
    rendering: "Creating your video",
    done: "Your video is ready",
    failed: "No video was made"
};

const ExportSheet = ({ isOpen, onClose }) => {
    const job = useSelector(selectExportJob);
    const snapshot = useSelector(selectExportSnapshot);
    const isActive = isJobActive(job);
    const loop = isActive || job?.status === "done" ? job : describeLoop(snapshot);

    // Only Cancel ends a running job, so that a stray tap does not discard it.
    const closeUnlessActive = () => {
        if (!isActive) onClose();
    };

    return (
        <Sheet
            isOpen={isOpen}
            onClose={closeUnlessActive}
            isDraggable={!isActive}
            title={TITLES[job?.status] ?? "Share this loop"}
            subtitle={formatLoopDescription(loop)}
        >
            <ExportContent job={job} snapshot={snapshot} onClose={onClose} />
        </Sheet>
    );
};

export default ExportSheet;
