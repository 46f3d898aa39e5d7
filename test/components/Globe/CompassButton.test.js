import { fireEvent, screen } from "@testing-library/react-native";

import CompassButton from "@/components/Globe/CompassButton";
import { cameraStopped } from "@/state/reducers/globeReducer";

import { renderWithStore } from "../../support/renderWithStore";

const renderCompass = (bearing) =>
    renderWithStore(<CompassButton />, {
        actions: [cameraStopped({ lat: 30, lon: -90, zoom: 4, bearing })]
    });

const queryCompass = () => screen.queryByRole("button", { name: "Point north up" });

test.each([0, 0.3, 359.8])("the compass is hidden at bearing %d", (bearing) => {
    renderCompass(bearing);

    expect(queryCompass()).toBeNull();
});

test("a press turns north up around the same center", () => {
    const { store } = renderCompass(40);

    fireEvent.press(queryCompass());

    expect(store.getState().globe.cameraRequest).toMatchObject({
        lat: 30,
        lon: -90,
        bearing: 0
    });
});
