import Navigation from "lucide-react-native/icons/navigation";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import { selectIsLocationGranted } from "@/state/reducers/locationReducer";
import { selectDevicePlace } from "@/state/reducers/placesReducer";
import { addMyLocation } from "@/state/thunks/locationThunks";

/** Renders only while location is granted and there is no device Place. */
const AddLocationButton = (props) => {
    const dispatch = useDispatch();
    const isGranted = useSelector(selectIsLocationGranted);
    const devicePlace = useSelector(selectDevicePlace);
    const [isPending, setIsPending] = useState(false);

    if (!isGranted || devicePlace) return null;

    const handlePress = async () => {
        setIsPending(true);
        await dispatch(addMyLocation());
        setIsPending(false);
    };

    return (
        <Button
            label={isPending ? "Finding you…" : "Add my location"}
            icon={Navigation}
            isDisabled={isPending}
            onPress={handlePress}
            {...props}
        />
    );
};

export default AddLocationButton;
