import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";

import Button from "@/components/Common/Button";
import { cancelExport } from "@/state/thunks/exportThunks";

// The button appears where "Create video" was, so a double tap would land on it.
const DOUBLE_TAP_INTERVAL_MS = 600;

const CancelButton = () => {
    const dispatch = useDispatch();
    const [isDisabled, setIsDisabled] = useState(true);

    useEffect(() => {
        const timer = setTimeout(() => setIsDisabled(false), DOUBLE_TAP_INTERVAL_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <Button
            label="Cancel"
            variant="secondary"
            isDisabled={isDisabled}
            onPress={() => dispatch(cancelExport())}
        />
    );
};

export default CancelButton;
