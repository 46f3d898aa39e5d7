import { useState } from "react";

import Sheet from "@/components/Common/Sheet";

import NameForm from "./NameForm";

/**
 * Asks for a Place's name. Saving calls `onSave(name)` with the normalized name, then
 * `onClose`. Closing after an edit asks for confirmation first.
 */
const NameSheet = ({ isOpen, title, subtitle, initialName, onSave, onClose }) => {
    const [status, setStatus] = useState("unchanged");
    const [wasOpen, setWasOpen] = useState(isOpen);
    const [formKey, setFormKey] = useState(0);

    // The form stays mounted while the sheet closes, so each opening resets it.
    if (isOpen !== wasOpen) {
        setWasOpen(isOpen);
        if (isOpen) {
            setStatus("unchanged");
            setFormKey(formKey + 1);
        }
    }

    const handleClose = () =>
        status === "unchanged" ? onClose() : setStatus("confirming");

    const handleSave = (name) => {
        onSave(name);
        onClose();
    };

    return (
        <Sheet
            isOpen={isOpen}
            isDraggable={status === "unchanged"}
            title={title}
            subtitle={subtitle}
            onClose={handleClose}
        >
            <NameForm
                key={formKey}
                initialName={initialName}
                isConfirmingDiscard={status === "confirming"}
                onEdit={(name) =>
                    setStatus(name === initialName ? "unchanged" : "edited")
                }
                onSave={handleSave}
                onCancel={handleClose}
                onDiscard={onClose}
            />
        </Sheet>
    );
};

export default NameSheet;
