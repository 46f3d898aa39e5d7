import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import Sheet from "@/components/Common/Sheet";
import useRetainedPlace from "@/hooks/useRetainedPlace";
import { cardClosed } from "@/state/reducers/placesReducer";

import PlaceCard from "./PlaceCard";
import RenameSheet from "./RenameSheet";

const PlaceCardSheet = () => {
    const dispatch = useDispatch();
    const openCardId = useSelector((state) => state.places.openCardId);
    const place = useRetainedPlace(openCardId);
    const [isRenaming, setIsRenaming] = useState(false);
    const closeCard = () => dispatch(cardClosed());

    if (!place) return null;
    return (
        <>
            {/* Two open modal sheets would hide each other from a screen reader. */}
            <Sheet isOpen={openCardId !== null && !isRenaming} onClose={closeCard}>
                <PlaceCard
                    key={place.id}
                    place={place}
                    onClose={closeCard}
                    onRename={() => setIsRenaming(true)}
                    onShowOnGlobe={closeCard}
                    onDelete={closeCard}
                />
            </Sheet>
            <RenameSheet
                place={place}
                isOpen={isRenaming}
                onClose={() => setIsRenaming(false)}
            />
        </>
    );
};

export default PlaceCardSheet;
