import {
    act,
    configure,
    fireEvent,
    screen,
    waitFor
} from "@testing-library/react-native";
import { AccessibilityInfo, AppState } from "react-native";

import KeepAwake from "@/components/Common/KeepAwake";
import ExportSheet from "@/components/Export/ExportSheet";
import { connectivityChanged } from "@/state/reducers/networkReducer";

import { createExportFixture, stallEncoder } from "../../support/exportFixture";
import { pressButton } from "../../support/pressButton";
import { renderWithStore } from "../../support/renderWithStore";
import { setAppState } from "../../support/setAppState";

configure({ asyncUtilTimeout: 15000 });

const openSheet = async ({ frameCount = 12, actions } = {}) => {
    const fixture = createExportFixture({ frameCount });
    const onClose = jest.fn();
    renderWithStore(<ExportSheet isOpen onClose={onClose} />, { ...fixture, actions });
    await screen.findByText(/MB|at least 2/);
    return { ...fixture, onClose };
};

const openRenderingSheet = async () => {
    const fixture = await openSheet();
    const encodingStarted = stallEncoder(fixture);
    pressButton("Create video");
    await act(() => encodingStarted);
    return fixture;
};

const openFinishedSheet = async (configureServices) => {
    const fixture = await openSheet();
    configureServices?.(fixture.services);
    pressButton("Create video");
    await screen.findByText("Your video is ready");
    return fixture;
};

beforeEach(() => {
    AppState.currentState = "active";
    jest.spyOn(console, "warn").mockImplementation(() => {});
});

describe("options", () => {
    test("show the frame count, duration, resolution and download size", async () => {
        await openSheet();

        expect(screen.getByLabelText("12 frames")).toBeOnTheScreen();
        expect(screen.getByText("1.5 s")).toBeOnTheScreen();
        expect(screen.getByText("1170 × 2532")).toBeOnTheScreen();
        expect(screen.getByText(/Downloads about 1.2 MB/)).toBeOnTheScreen();
    });

    test("default to 8 fps, one play and a caption", async () => {
        await openSheet();

        expect(screen.getByRole("radio", { name: "8 frames per second" })).toBeChecked();
        expect(screen.getByRole("radio", { name: "Play once" })).toBeChecked();
        expect(
            screen.getByRole("switch", { name: "Show time and credit" })
        ).toBeChecked();
    });

    test("update the duration for fps and repeat", async () => {
        await openSheet();

        fireEvent.press(screen.getByRole("radio", { name: "4 frames per second" }));
        fireEvent.press(screen.getByRole("radio", { name: "Play 5 times" }));

        expect(screen.getByText("15 s")).toBeOnTheScreen();
    });

    test("warn when a download is needed offline", async () => {
        await openSheet({ actions: [connectivityChanged(false)] });

        expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    });

    test("disable Create video below 2 frames", async () => {
        await openSheet({ frameCount: 1 });

        expect(screen.getByRole("button", { name: "Create video" })).toBeDisabled();
    });
});

describe("while rendering", () => {
    test("the sheet shows the progress and the current step", async () => {
        await openRenderingSheet();

        expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 86 });
        expect(screen.getByLabelText("Making the video, in progress")).toBeOnTheScreen();
    });

    test("a screen reader announces the current step", async () => {
        await openRenderingSheet();

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
            "Making the video"
        );
    });

    test("the screen stays awake", async () => {
        await openRenderingSheet();

        expect(screen.UNSAFE_queryByType(KeepAwake)).not.toBeNull();
    });

    test("a tap on the backdrop does not close the sheet", async () => {
        const { onClose } = await openRenderingSheet();

        pressButton("Close");

        expect(onClose).not.toHaveBeenCalled();
    });

    test("the second tap of a double tap does not cancel the job", async () => {
        const { getJob } = await openSheet();

        pressButton("Create video");
        pressButton("Cancel");

        await screen.findByText("Your video is ready");
        expect(getJob().status).toBe("done");
    });

    test("Cancel returns to the options", async () => {
        await openRenderingSheet();

        fireEvent.press(
            await screen.findByRole("button", { name: "Cancel", disabled: false })
        );

        await screen.findByText(/nothing to download/);
        expect(screen.getByText("Cancelled. No video was made.")).toBeOnTheScreen();
    });

    test("a move to the background shows why the job stopped", async () => {
        await openRenderingSheet();

        await setAppState("background");

        expect(
            screen.getByText("The video stopped when you left Skyspool")
        ).toBeOnTheScreen();
    });
});

describe("a finished video", () => {
    test("shows its first frame", async () => {
        await openFinishedSheet();

        expect(screen.getByLabelText("First frame of the video")).toHaveProp("source", {
            uri: "data:image/jpeg;base64,AA=="
        });
    });

    test("shows its real resolution after a retry", async () => {
        await openFinishedSheet(({ videoEncoder }) => (videoEncoder.maxLongEdge = 1920));

        expect(screen.getByText("880 × 1920")).toBeOnTheScreen();
        expect(screen.getByText("Reduced for this phone")).toBeOnTheScreen();
    });

    test("confirms a save", async () => {
        await openFinishedSheet();

        pressButton("Save to camera roll");

        expect(await screen.findByText("Saved to camera roll")).toBeOnTheScreen();
    });

    test("links to the system settings after a denied save", async () => {
        const { services } = await openFinishedSheet(
            ({ mediaLibrary }) => (mediaLibrary.isPermissionGranted = false)
        );
        pressButton("Save to camera roll");

        fireEvent.press(await screen.findByRole("link", { name: "Open Settings" }));

        expect(services.systemSettings.open).toHaveBeenCalledTimes(1);
    });

    test("reports a share sheet that failed to open", async () => {
        await openFinishedSheet(
            ({ sharingService }) => (sharingService.isFailing = true)
        );

        expect(await screen.findByText("Sharing couldn’t be opened")).toBeOnTheScreen();
    });

    test("has a Done button that closes the sheet", async () => {
        const { onClose } = await openFinishedSheet();

        pressButton("Done");

        expect(onClose).toHaveBeenCalledTimes(1);
    });

    test("is deleted when the sheet closes", async () => {
        const { onClose, listExportFiles } = await openFinishedSheet();

        screen.rerender(<ExportSheet isOpen={false} onClose={onClose} />);

        await waitFor(() => expect(listExportFiles()).toEqual([]));
    });
});

test("Try again restarts a failed export", async () => {
    const { fetchResponse } = await openSheet();
    fetchResponse.mockRejectedValueOnce(new Error("Network request failed"));
    pressButton("Create video");
    await screen.findByText("Some frames couldn't be downloaded");

    pressButton("Try again");

    expect(await screen.findByText("Your video is ready")).toBeOnTheScreen();
});
