import Locate from "lucide-react-native/icons/locate";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import { useState } from "react";
import { ActivityIndicator } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import IconButton from "@/components/Common/IconButton";
import { requestLocation } from "@/state/thunks/locationThunks";

import LocationOffSheet from "./LocationOffSheet";

const ICONS = { undetermined: Locate, granted: LocateFixed, denied: LocateOff };

const Spinner = ({ color }) => <ActivityIndicator color={color} />;

const LocateButton = ({ style }) => {
    const dispatch = useDispatch();
    const { permission, canAskAgain, position, isCenteringPending } = useSelector(
        (state) => state.location
    );
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const isLocating = isCenteringPending && !position;
    const isBlocked = permission === "denied" && !canAskAgain;

    return (
        <>
            <IconButton
                icon={isLocating ? Spinner : ICONS[permission]}
                label="Center on my location"
                variant="overlay"
                aria-busy={isLocating}
                onPress={() =>
                    isBlocked ? setIsSheetOpen(true) : dispatch(requestLocation())
                }
                style={style}
            />
            <LocationOffSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
            />
        </>
    );
};

export default LocateButton;
