import { fireEvent, screen } from "@testing-library/react-native";

import TopControls from "@/components/Globe/TopControls";
import { cameraStopped } from "@/state/reducers/globeReducer";
import { radarToggled } from "@/state/reducers/loopsReducer";

import { installFakeClock } from "../../support/fakeClock";
import { launchLoops } from "../../support/launchLoops";

installFakeClock();

const launchControls = (actions) => launchLoops({ element: <TopControls />, actions });

const queryLegend = () => screen.queryByRole("img", { name: /^Radar colors/ });

test.each(["US", "Satellite East", "Satellite West", "Mesoscale 1", "Mesoscale 2"])(
    "a press on %s makes it the only checked layer",
    async (name) => {
        await launchControls();

        fireEvent.press(screen.getByRole("radio", { name }));

        expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName(name);
    }
);

test("the radar switch is off at launch", async () => {
    await launchControls();

    expect(screen.getByRole("switch", { name: "Radar" })).not.toBeChecked();
});

test("a press checks the radar switch", async () => {
    await launchControls();

    fireEvent.press(screen.getByRole("switch", { name: "Radar" }));

    expect(screen.getByRole("switch", { name: "Radar" })).toBeChecked();
});

test("there is no legend while radar is off", async () => {
    await launchControls();

    expect(queryLegend()).toBeNull();
});

test("the legend gives a screen reader the meaning of each color", async () => {
    await launchControls([radarToggled()]);

    expect(queryLegend()).toHaveAccessibleName(/light.*moderate.*heavy.*extreme/);
});

test("outside radar coverage, a message replaces the legend", async () => {
    await launchControls([
        radarToggled(),
        cameraStopped({ lat: 16, lon: -99, zoom: 5, bearing: 0 })
    ]);

    expect(screen.getByText("No radar in this area.")).toBeOnTheScreen();
    expect(queryLegend()).toBeNull();
});
