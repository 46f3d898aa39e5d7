import Navigation2 from "lucide-react-native/icons/navigation-2";
import { useDispatch, useSelector } from "react-redux";

import IconButton from "@/components/Common/IconButton";
import { resetBearing } from "@/state/thunks/cameraThunks";

const CompassButton = () => {
    const dispatch = useDispatch();
    const bearing = useSelector(
        (state) => Math.round(state.globe.viewport.bearing) % 360
    );
    if (bearing === 0) return null;

    return (
        <IconButton
            icon={Navigation2}
            label="Point north up"
            variant="overlay"
            onPress={() => dispatch(resetBearing())}
            style={{ transform: [{ rotate: `${-bearing}deg` }] }}
        />
    );
};

export default CompassButton;
