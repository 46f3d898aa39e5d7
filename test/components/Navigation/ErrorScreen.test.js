import { render, screen } from "@testing-library/react-native";
import { hide as hideSplashScreen } from "expo-splash-screen";

import ErrorScreen from "@/components/Navigation/ErrorScreen";

import { pressButton } from "../../support/pressButton";

jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));

beforeEach(() => hideSplashScreen.mockClear());

test("the error has a heading", () => {
    render(<ErrorScreen />);

    expect(screen.getByRole("heading")).toHaveTextContent("Something went wrong");
});

test("Try again renders the app again", () => {
    const retry = jest.fn();
    render(<ErrorScreen retry={retry} />);

    pressButton("Try again");

    expect(retry).toHaveBeenCalledTimes(1);
});

test("the splash screen does not cover an error at launch", () => {
    render(<ErrorScreen />);

    expect(hideSplashScreen).toHaveBeenCalled();
});
