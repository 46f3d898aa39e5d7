import { useState } from "react";
import { useSelector } from "react-redux";

import { selectPlaceById } from "@/state/reducers/placesReducer";

/** Returns the Place, or the last one found, so that a closing card keeps its content. */
const useRetainedPlace = (placeId) => {
    const place = useSelector((state) => selectPlaceById(state, placeId));
    const [retainedPlace, setRetainedPlace] = useState(place);
    if (place && place !== retainedPlace) setRetainedPlace(place);
    return place ?? retainedPlace;
};

export default useRetainedPlace;
