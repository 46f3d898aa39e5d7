import { createPlaces } from "../../support/createPlaces";
import { openApp } from "./openApp";

/** Opens the pushed card of one Place. Other parameters are those of `openApp`. */
export const openPlaceCard = ({ fields = {}, storedData, ...appOptions } = {}) => {
    const places = createPlaces([fields]);
    return openApp({
        route: `/place/${places[0].id}`,
        storedData: { places, ...storedData },
        ...appOptions
    });
};

export const getForecastRows = (page) =>
    page.getByTestId("forecast-days").getByRole("button");
