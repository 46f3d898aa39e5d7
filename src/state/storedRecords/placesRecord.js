import * as z from "zod/mini";

import { placesRestored, selectPlaces } from "@/state/reducers/placesReducer";
import { normalizePlaceName } from "@/utils/placeName";

const PLACE_SCHEMA = z.object({
    id: z.string().check(z.minLength(1)),
    name: z.pipe(z.string(), z.transform(normalizePlaceName)),
    lat: z.number().check(z.gte(-90), z.lte(90)),
    lon: z.number().check(z.gte(-180), z.lte(180)),
    order: z.int(),
    createdAt: z.iso.datetime({ offset: true }),
    source: z.enum(["device", "pin"])
});

const removeDuplicateIds = (places) =>
    places.filter(
        (place, index) => places.findIndex(({ id }) => id === place.id) === index
    );

const convertExtraDevicePlaces = (places) => {
    const devicePlace = places.find(({ source }) => source === "device");
    return places.map((place) =>
        place === devicePlace ? place : { ...place, source: "pin" }
    );
};

export default {
    key: "places",
    label: "places",
    version: 1,
    selectData: selectPlaces,
    createRestoreAction: placesRestored,
    parseData(storedData) {
        const validPlaces = storedData
            .map((entry) => PLACE_SCHEMA.safeParse(entry))
            .filter((result) => result.success)
            .map((result) => result.data)
            .sort((first, second) => first.order - second.order);
        const places = convertExtraDevicePlaces(removeDuplicateIds(validPlaces));
        return { data: places, isIntact: places.length === storedData.length };
    }
};
