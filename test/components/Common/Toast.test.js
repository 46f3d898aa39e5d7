import { act, screen } from "@testing-library/react-native";

import Toast from "@/components/Common/Toast";
import { noticeShown } from "@/state/reducers/noticesReducer";
import { settingsChanged } from "@/state/reducers/settingsReducer";

import { pressButton } from "../../support/pressButton";
import { renderWithStore } from "../../support/renderWithStore";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the action button dispatches the notice's action", () => {
    const action = settingsChanged({ tempUnit: "C" });
    const { store } = renderWithStore(<Toast />, {
        actions: [noticeShown({ message: "Changed", actionLabel: "Undo", action })]
    });

    pressButton("Undo");

    expect(store.getState().settings.tempUnit).toBe("C");
});

test("a notice is dismissed after its display duration", () => {
    renderWithStore(<Toast />, { actions: [noticeShown({ message: "Changed" })] });
    expect(screen.getByText("Changed")).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(7000));

    expect(screen.queryByText("Changed")).toBeNull();
});
