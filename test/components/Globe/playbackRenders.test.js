import { fireEvent, screen } from "@testing-library/react-native";
import { useImperativeHandle, useState } from "react";

import GlobeScreen from "@/components/Globe/GlobeScreen";
import LoopBar from "@/components/LoopBar/LoopBar";
import useServices, { ServicesContext } from "@/hooks/useServices";
import { baseMapInstalled } from "@/state/reducers/globeReducer";
import { placesRestored } from "@/state/reducers/placesReducer";
import { playbackPaused } from "@/state/reducers/playbackReducer";
import { advanceFrame } from "@/state/thunks/playbackThunks";

import { createNumberedPlaces } from "../../support/createPlaces";
import { installFakeClock } from "../../support/fakeClock";
import { launchLoops } from "../../support/launchLoops";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));

installFakeClock();

const Camera = ({ ref }) => {
    useImperativeHandle(ref, () => ({ jumpTo: () => {} }));
    return null;
};

const mapLibre = {
    Camera,
    Map: "Map",
    GeoJSONSource: "GeoJSONSource",
    ImageSource: "ImageSource",
    Layer: "Layer"
};

const GlobeWithMap = () => {
    const [services] = useState({ ...useServices(), mapLibre });
    return (
        <ServicesContext value={services}>
            <GlobeScreen />
        </ServicesContext>
    );
};

const listNodes = (root) => root.findAll(() => true);

test("a playback step renders only the loop bar and two layers, with 50 Places", async () => {
    const app = await launchLoops({
        element: <GlobeWithMap />,
        actions: [
            baseMapInstalled({ tilesUrl: "file:///tiles", glyphsUrl: "file:///glyphs" }),
            placesRestored(createNumberedPlaces(50)),
            playbackPaused()
        ]
    });
    fireEvent(screen.UNSAFE_getByType("Map"), "didFinishLoadingStyle");
    await app.dispatch(playbackPaused());
    await app.dispatch(advanceFrame(), 0);
    const propsByNode = new Map(
        listNodes(screen.UNSAFE_root).map((node) => [node, node.props])
    );

    await app.dispatch(advanceFrame(), 0);

    // A component that renders gives each of its elements a new props object.
    const loopBarNodes = listNodes(screen.UNSAFE_getByType(LoopBar));
    const renderedTypes = listNodes(screen.UNSAFE_root)
        .filter((node) => node.props !== propsByNode.get(node))
        .filter((node) => !loopBarNodes.includes(node))
        .map((node) => node.type.name ?? node.type);
    expect(renderedTypes).toEqual(["ImageSource", "Layer", "ImageSource", "Layer"]);
});
