import { useSelector } from "react-redux";

import AppText from "@/components/Common/AppText";
import Screen from "@/components/Common/Screen";
import env from "@/env";
import { selectPlaces } from "@/state/reducers/placesReducer";

import EmptyPlaces from "./EmptyPlaces";
import PlaceList from "./PlaceList";

const PlacesScreen = () => {
    const places = useSelector(selectPlaces);
    const hasPlaces = places.length > 0;

    const count = hasPlaces && (
        <AppText variant="secondary" color="secondaryText">
            {places.length} of {env.MAX_PLACE_COUNT}
        </AppText>
    );

    return (
        <Screen title="Places" accessory={count}>
            {hasPlaces ? <PlaceList places={places} /> : <EmptyPlaces />}
        </Screen>
    );
};

export default PlacesScreen;
