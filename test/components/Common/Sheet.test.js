import { act, screen } from "@testing-library/react-native";
import { BackHandler, Platform, Text } from "react-native";

import Sheet from "@/components/Common/Sheet";

import { pressButton } from "../../support/pressButton";
import { renderWithStore } from "../../support/renderWithStore";

const createSheet = (props) => (
    <Sheet isOpen title="Rename" onClose={() => {}} {...props}>
        <Text>Sheet content</Text>
    </Sheet>
);

afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
});

test("an open sheet shows its title as a heading", () => {
    renderWithStore(createSheet());

    expect(screen.getByRole("heading", { name: "Rename" })).toBeOnTheScreen();
});

test("the content is removed after the closing animation", () => {
    jest.useFakeTimers();
    renderWithStore(createSheet());

    screen.rerender(createSheet({ isOpen: false }));
    act(() => jest.advanceTimersByTime(1000));

    expect(screen.queryByText("Sheet content")).toBeNull();
});

test("a press on the backdrop calls onClose", () => {
    const onClose = jest.fn();
    renderWithStore(createSheet({ onClose }));

    pressButton("Close");

    expect(onClose).toHaveBeenCalledTimes(1);
});

test("Android's back button closes only the top sheet", () => {
    jest.replaceProperty(Platform, "OS", "android");
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    const closeBottom = jest.fn();
    const closeTop = jest.fn();
    const createSheets = (isTopOpen) => (
        <>
            {createSheet({ isOpen: isTopOpen, onClose: () => closeTop() })}
            {createSheet({ onClose: () => closeBottom() })}
        </>
    );
    renderWithStore(createSheets(false));
    screen.rerender(createSheets(true));

    const [, lastHandler] = addEventListener.mock.lastCall;

    expect(lastHandler()).toBe(true);
    expect(closeTop).toHaveBeenCalledTimes(1);
    expect(closeBottom).not.toHaveBeenCalled();
});
