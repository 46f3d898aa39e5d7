import { setUpTests } from "react-native-reanimated";

setUpTests();

// The sheet measures itself on the UI thread, which Jest lacks.
jest.mock("@gorhom/bottom-sheet", () => ({
    __esModule: true,
    ...require("@gorhom/bottom-sheet/mock")
}));
