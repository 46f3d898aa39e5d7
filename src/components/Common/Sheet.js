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
    const [isMounted, setIsMounted] = useState(false);
    if (isOpen && !isMounted) setIsMounted(true);

    useBackHandler(isOpen, onClose);

    useEffect(() => {
        if (!isOpen) return;
        setOpenSheetCount((count) => count + 1);
        return () => setOpenSheetCount((count) => count - 1);
    }, [isOpen, setOpenSheetCount]);

    useEffect(() => {
        if (isOpen || !isMounted) return;
        const timer = setTimeout(() => setIsMounted(false), CLOSE_DURATION_MS);
        return () => clearTimeout(timer);
    }, [isOpen, isMounted]);

    if (!isMounted) return null;
    return (
        <Portal>
            {/* The portal host renders all sheets as one array, without keys. */}
            <SheetPanel key={id} {...props} />
        </Portal>
    );
};

export default Sheet;
