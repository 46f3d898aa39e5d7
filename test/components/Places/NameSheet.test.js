import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import NameSheet from "@/components/Places/NameSheet";

import { pressButton } from "../../support/pressButton";
import { renderWithStore } from "../../support/renderWithStore";

const onSave = jest.fn();
const onClose = jest.fn();

const createSheet = (props) => (
    <NameSheet
        isOpen
        title="Rename"
        initialName="Farm"
        onSave={onSave}
        onClose={onClose}
        {...props}
    />
);
const typeName = (text) => fireEvent.changeText(screen.getByLabelText("Name"), text);

beforeEach(() => {
    jest.clearAllMocks();
    renderWithStore(createSheet());
});

test("Save passes the normalized name and closes", () => {
    typeName("  Cabin ");

    pressButton("Save");

    expect(onSave).toHaveBeenCalledWith("Cabin");
    expect(onClose).toHaveBeenCalledTimes(1);
});

test("the keyboard's Done key saves", () => {
    fireEvent(screen.getByLabelText("Name"), "submitEditing");

    expect(onSave).toHaveBeenCalledWith("Farm");
});

test("Cancel closes an unchanged name without a question", () => {
    pressButton("Cancel");

    expect(onClose).toHaveBeenCalledTimes(1);
});

test.each(["Cancel", "Close"])("%s asks before it discards typed text", (buttonName) => {
    typeName("Cabin");

    pressButton(buttonName);

    expect(screen.getByText("Save this name before closing?")).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
});

test("Discard closes without saving", () => {
    typeName("Cabin");
    pressButton("Cancel");

    pressButton("Discard");

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onSave).not.toHaveBeenCalled();
});

test("typing again withdraws the question", () => {
    typeName("Cabin");
    pressButton("Cancel");

    typeName("Cabin 2");

    expect(screen.queryByText("Discard")).toBeNull();
});

test("the counter counts an emoji sequence once", () => {
    typeName("👨‍👩‍👧‍👦 Home");

    expect(screen.getByText("6 of 40")).toBeOnTheScreen();
});

test("a name over the limit shows a warning", () => {
    typeName("a".repeat(41));

    expect(screen.getByText(/Only the first 40 characters/)).toBeOnTheScreen();
});

test("reopening during the closing animation resets the text", () => {
    typeName("Cabin");

    screen.rerender(createSheet({ isOpen: false }));
    screen.rerender(createSheet({ initialName: "Lyon" }));

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Lyon");
});

test("a screen reader announces the question about an edited name", () => {
    typeName("Cabin");

    pressButton("Cancel");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        "Save this name before closing?"
    );
});
