import reducer, {
    cameraStopped,
    layerSelected,
    satelliteOverridden
} from "@/state/reducers/globeReducer";
import {
    DEFAULT_SETTINGS,
    settingsChanged,
    settingsRestored
} from "@/state/reducers/settingsReducer";

const applyActions = (...actions) => actions.reduce(reducer, undefined);

const stopAt = (lon) => cameraStopped({ lat: 30, lon, zoom: 3, bearing: 0 });

test.each([
    [-104.9, "east"],
    [-105, "west"],
    [74, "east"],
    [76, "west"],
    [-200, "west"],
    [280, "east"]
])("the US layer at longitude %d uses the %s satellite", (lon, satellite) => {
    expect(applyActions(stopAt(lon)).satellite).toBe(satellite);
});

test("a full disk chip overrides the longitude rule for the US layer", () => {
    const state = applyActions(
        layerSelected({ layer: "west_full" }),
        layerSelected({ layer: "conus" }),
        stopAt(-80)
    );

    expect(state.satellite).toBe("west");
});

test("Automatic restores the longitude rule", () => {
    const state = applyActions(satelliteOverridden("west"), satelliteOverridden(null));

    expect(state.satellite).toBe("east");
});

test("a mesoscale layer takes the satellite of the view in which it was selected", () => {
    expect(applyActions(stopAt(-120), layerSelected({ layer: "meso1" })).satellite).toBe(
        "west"
    );
});

test("a mesoscale layer keeps its satellite when the camera crosses -105°", () => {
    expect(applyActions(layerSelected({ layer: "meso1" }), stopAt(-120)).satellite).toBe(
        "east"
    );
});

test("choosing the other satellite on a full disk shows that satellite's disk", () => {
    const state = applyActions(
        layerSelected({ layer: "east_full" }),
        satelliteOverridden("west")
    );

    expect(state.layer).toBe("west_full");
});

test("with Automatic, a full disk follows the camera across -105°", () => {
    const state = applyActions(
        layerSelected({ layer: "east_full" }),
        satelliteOverridden(null),
        stopAt(-130)
    );

    expect(state).toMatchObject({ layer: "west_full", satellite: "west" });
});

test("a full disk that is the default layer does not follow the camera", () => {
    const state = applyActions(
        settingsRestored({ ...DEFAULT_SETTINGS, defaultLayer: "west_full" }),
        stopAt(-90)
    );

    expect(state.layer).toBe("west_full");
});

test("the stored default layer is the first layer", () => {
    const state = applyActions(
        settingsRestored({ ...DEFAULT_SETTINGS, defaultLayer: "west_full" })
    );

    expect(state).toMatchObject({ layer: "west_full", satellite: "west" });
});

test("a new default layer is shown at once", () => {
    expect(applyActions(settingsChanged({ defaultLayer: "meso2" })).layer).toBe("meso2");
});

test("another setting leaves the layer unchanged", () => {
    const state = applyActions(
        layerSelected({ layer: "meso1" }),
        settingsChanged({ loopLength: 6 })
    );

    expect(state.layer).toBe("meso1");
});

test("the viewport's longitude is wrapped", () => {
    expect(applyActions(stopAt(-200)).viewport.lon).toBe(160);
});
