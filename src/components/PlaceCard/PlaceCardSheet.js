import { useDispatch, useSelector } from "react-redux";

import Sheet from "@/components/Common/Sheet";
import useRetainedPlace from "@/hooks/useRetainedPlace";
import { cardClosed } from "@/state/reducers/placesReducer";

import PlaceCard from "./PlaceCard";

const PlaceCardSheet = () => {
    const dispatch = useDispatch();
    const openCardId = useSelector((state) => state.places.openCardId);
    const place = useRetainedPlace(openCardId);
    const closeCard = () => dispatch(cardClosed());

    return (
        <Sheet isOpen={openCardId !== null} onClose={closeCard}>
            {place && (
                <PlaceCard
                    key={place.id}
                    place={place}
                    onClose={closeCard}
                    onShowOnGlobe={closeCard}
                    onDelete={closeCard}
                />
            )}
        </Sheet>
    );
};

export default PlaceCardSheet;
