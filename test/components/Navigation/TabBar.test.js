import { fireEvent, screen } from "@testing-library/react-native";

import TabBar from "@/components/Navigation/TabBar";

import { renderWithStore } from "../../support/renderWithStore";

const ROUTES = ["index", "places", "settings"].map((name) => ({ key: name, name }));
const DESCRIPTORS = {
    index: { options: { title: "Globe" } },
    places: { options: { title: "Places" } },
    settings: { options: { title: "Settings" } }
};

const renderTabBar = (index) => {
    const navigation = { navigate: jest.fn() };
    renderWithStore(
        <TabBar
            state={{ routes: ROUTES, index }}
            descriptors={DESCRIPTORS}
            navigation={navigation}
        />
    );
    return navigation;
};

test("only the current tab is selected", () => {
    renderTabBar(1);

    expect(screen.getByRole(/tab|button/, { selected: true })).toHaveTextContent(
        "Places"
    );
});

test("a press on a tab opens its route", () => {
    const navigation = renderTabBar(0);

    fireEvent.press(screen.getByRole(/tab|button/, { name: /^Settings/ }));

    expect(navigation.navigate).toHaveBeenCalledWith("settings");
});
