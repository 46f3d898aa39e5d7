import { Portal } from "@gorhom/portal";
import { use, useEffect, useId, useState } from "react";

import useBackHandler from "@/hooks/useBackHandler";

import SheetPanel from "./SheetPanel";
import { SetOpenSheetCountContext } from "./SheetProvider";

const CLOSE_DURATION_MS = 350;

/**
 * A scrolling bottom sheet above the tab bar, as tall as its content. The backdrop, a
 * drag down and Android's back button call `onClose`; the sheet closes when `isOpen`
 * becomes false. `isDraggable={false}` disables the drag for a sheet that may refuse.
 */
const Sheet = (props) => {
    const { isOpen, onClose } = props;
    const id = useId();
    const setOpenSheetCount = use(SetOpenSheetCountContext);
    const [phase, setPhase] = useState("closed");
    const [openCount, setOpenCount] = useState(0);
    if (isOpen && phase !== "open") {
        setPhase("open");
        setOpenCount(openCount + 1);
    }
    if (!isOpen && phase === "open") setPhase("closing");

    useBackHandler(isOpen, onClose);

    useEffect(() => {
        if (!isOpen) return;
        setOpenSheetCount((count) => count + 1);
        return () => setOpenSheetCount((count) => count - 1);
    }, [isOpen, setOpenSheetCount]);

    useEffect(() => {
        if (phase !== "closing") return;
        const timer = setTimeout(() => setPhase("closed"), CLOSE_DURATION_MS);
        return () => clearTimeout(timer);
    }, [phase]);

    if (phase === "closed") return null;

    // The portal host renders all sheets as one array, without keys. Each opening gets a
    // new panel, because one that is closing ignores a request to open.
    return (
        <Portal>
            <SheetPanel key={`${id}${openCount}`} {...props} />
        </Portal>
    );
};

export default Sheet;
