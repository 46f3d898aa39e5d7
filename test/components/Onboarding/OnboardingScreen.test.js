import { act, screen, userEvent } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import OnboardingScreen from "@/components/Onboarding/OnboardingScreen";

import { createFakeLocationService } from "../../../dev/standIns/createFakeLocationService";
import { renderWithStore } from "../../support/renderWithStore";

const pressButton = (name) => userEvent.press(screen.getByRole("button", { name }));

const renderLocationStep = async (locationOptions) => {
    const locationService = createFakeLocationService(locationOptions);
    const { store } = renderWithStore(<OnboardingScreen />, {
        services: { locationService }
    });
    await pressButton("I understand");
    return { locationService, getSettings: () => store.getState().settings };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test("starts with the disclaimer", () => {
    renderWithStore(<OnboardingScreen />);

    expect(
        screen.getByText(/unofficial.*follow your local authorities/)
    ).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Allow" })).toBeNull();
});

test("explains location without prompting", async () => {
    const { locationService } = await renderLocationStep();

    expect(screen.getByRole("heading", { name: "See your own sky" })).toBeOnTheScreen();
    expect(locationService.promptCount).toBe(0);
});

test("Not now finishes without a prompt", async () => {
    const { locationService, getSettings } = await renderLocationStep();

    await pressButton("Not now");

    expect(getSettings().onboarded).toBe(true);
    expect(locationService.promptCount).toBe(0);
});

test.each([
    { promptAnswer: "granted", locationGranted: true },
    { promptAnswer: "denied", locationGranted: false }
])(
    "Allow finishes when the prompt is $promptAnswer",
    async ({ promptAnswer, locationGranted }) => {
        const { getSettings } = await renderLocationStep({ promptAnswer });

        await pressButton("Allow");

        expect(getSettings()).toMatchObject({ onboarded: true, locationGranted });
    }
);

test("Allow does not wait for a position", async () => {
    const { getSettings } = await renderLocationStep({ readResult: "pending" });

    await pressButton("Allow");

    expect(getSettings().onboarded).toBe(true);
});

test("Allow waits for the prompt's answer", async () => {
    const { locationService, getSettings } = await renderLocationStep();
    locationService.requestPermission = () => new Promise(() => {});

    await pressButton("Allow");

    expect(getSettings().onboarded).toBe(false);
    expect(screen.getByRole("button", { name: "Allow" })).toBeDisabled();
});

test("Allow finishes when the prompt fails", async () => {
    const { locationService, getSettings } = await renderLocationStep();
    locationService.requestPermission = () => Promise.reject(new Error("No activity"));

    await pressButton("Allow");

    expect(getSettings().onboarded).toBe(true);
});

test("Android's back button returns to the disclaimer", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    await renderLocationStep();
    const [, handleBack] = addEventListener.mock.lastCall;

    act(() => void handleBack());

    expect(screen.getByText("Not a warning service")).toBeOnTheScreen();
});
