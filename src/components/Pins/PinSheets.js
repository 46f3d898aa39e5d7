import { useEffect, useMemo, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import NameSheet from "@/components/Places/NameSheet";
import { triggerHaptic } from "@/services/device/haptics";
import { provisionalPinCleared } from "@/state/reducers/placesReducer";
import { savePin } from "@/state/thunks/placeThunks";
import { formatCoordinates } from "@/utils/coordinateText";
import { suggestPinName } from "@/utils/pinName";

const PinSheets = () => {
    const dispatch = useDispatch();
    const provisionalPin = useSelector((state) => state.places.provisionalPin);

    // The sheet keeps showing the last pin while it closes.
    const [shownPin, setShownPin] = useState(provisionalPin);
    if (provisionalPin && provisionalPin !== shownPin) setShownPin(provisionalPin);
    const suggestedName = useMemo(() => shownPin && suggestPinName(shownPin), [shownPin]);

    useEffect(() => {
        if (provisionalPin) triggerHaptic();
    }, [provisionalPin]);

    if (!shownPin) return null;
    return (
        <NameSheet
            isOpen={provisionalPin !== null}
            title="New place"
            subtitle={formatCoordinates(shownPin)}
            initialName={suggestedName}
            onSave={(name) => dispatch(savePin(name))}
            onClose={() => dispatch(provisionalPinCleared())}
        />
    );
};

export default PinSheets;
