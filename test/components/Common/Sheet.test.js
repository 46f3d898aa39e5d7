import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Platform, Text, TextInput } from "react-native";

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

test("a sheet keeps its state when an earlier sheet is removed", () => {
    jest.useFakeTimers();
    const createSheets = (isFirstOpen) => (
        <>
            {createSheet({ isOpen: isFirstOpen })}
            <Sheet isOpen onClose={() => {}}>
                <TextInput aria-label="Name" />
            </Sheet>
        </>
    );
    renderWithStore(createSheets(true));
    fireEvent.changeText(
        screen.getByLabelText("Name", { includeHiddenElements: true }),
        "Farm"
    );

    screen.rerender(createSheets(false));
    act(() => jest.advanceTimersByTime(1000));

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Farm");
});

describe("the screen behind a sheet", () => {
    const createScreen = (isOpen) => (
        <>
            <Text>Screen content</Text>
            {createSheet({ isOpen })}
        </>
    );

    const isHiddenFromTalkBack = (element) =>
        element !== null &&
        (element.props.importantForAccessibility === "no-hide-descendants" ||
            isHiddenFromTalkBack(element.parent));

    test("is hidden from VoiceOver", () => {
        renderWithStore(createScreen(true));

        const sheet = screen.getByLabelText("Rename");

        expect(sheet).toHaveProp("accessibilityViewIsModal", true);
    });

    test("is hidden from TalkBack", () => {
        renderWithStore(createScreen(true));

        const content = screen.getByText("Screen content", {
            includeHiddenElements: true
        });

        expect(isHiddenFromTalkBack(content)).toBe(true);
    });

    test("is accessible again once the sheet closes", () => {
        renderWithStore(createScreen(true));

        screen.rerender(createScreen(false));

        expect(screen.getByText("Screen content")).toBeOnTheScreen();
    });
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

test("a sheet that reopens while it closes gets a new panel", () => {
    renderWithStore(createSheet());
    const firstContent = screen.getByText("Sheet content");

    screen.rerender(createSheet({ isOpen: false }));
    screen.rerender(createSheet());

    expect(firstContent).not.toBeOnTheScreen();
    expect(screen.getByText("Sheet content")).toBeOnTheScreen();
});
