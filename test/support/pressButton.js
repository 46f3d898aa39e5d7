import { fireEvent, screen } from "@testing-library/react-native";

export const pressButton = (name) =>
    fireEvent.press(screen.getByRole("button", { name }));
