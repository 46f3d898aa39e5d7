import { useDispatch, useSelector } from "react-redux";

import IconButton from "@/components/Common/IconButton";
import { resetBearing } from "@/state/thunks/cameraThunks";

import CompassNeedle from "./CompassNeedle";

const CompassButton = () => {
    const dispatch = useDispatch();
    const bearing = useSelector(
        (state) => Math.round(state.globe.viewport.bearing) % 360
    );
    if (bearing === 0) return null;

    return (
        <IconButton
            icon={CompassNeedle}
            label="Point north up"
            variant="overlay"
            onPress={() => dispatch(resetBearing())}
            style={{ transform: [{ rotate: `${-bearing}deg` }] }}
        />
    );
};

export default CompassButton;
