import { act, screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import PinRevealingView from "@/components/Globe/PinRevealingView";
import { DEFAULT_VIEWPORT, mapResized } from "@/state/reducers/globeReducer";
import {
    provisionalPinCleared,
    provisionalPinDropped
} from "@/state/reducers/placesReducer";
import { unprojectPoint } from "@/utils/geometry/camera";

import { renderWithStore } from "../../support/renderWithStore";

const MAP_SIZE = { width: 390, height: 844, pixelRatio: 3 };
const ANIMATION_DURATION_MS = 500;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const dropPinAt = (y) => {
    const { store } = renderWithStore(<PinRevealingView />, {
        actions: [mapResized(MAP_SIZE)]
    });
    const location = unprojectPoint({ ...DEFAULT_VIEWPORT, ...MAP_SIZE }, [195, y]);
    act(() => void store.dispatch(provisionalPinDropped(location)));
    return store;
};

const getFinalOffset = () => {
    jest.advanceTimersByTime(ANIMATION_DURATION_MS);
    const { transform } = getAnimatedStyle(screen.getByTestId("pin-revealing-view"));
    return transform[0].translateY;
};

test("a pin low on the screen moves into the top fifth", () => {
    dropPinAt(600);

    const pinY = 600 + getFinalOffset();

    expect(pinY).toBeGreaterThan(0);
    expect(pinY).toBeLessThan(MAP_SIZE.height / 5);
});

test("a pin near the top stays where it is", () => {
    dropPinAt(100);

    expect(getFinalOffset()).toBe(0);
});

test("the map returns when the name sheet closes", () => {
    const store = dropPinAt(600);
    jest.advanceTimersByTime(ANIMATION_DURATION_MS);

    act(() => void store.dispatch(provisionalPinCleared()));

    expect(getFinalOffset()).toBe(0);
});
