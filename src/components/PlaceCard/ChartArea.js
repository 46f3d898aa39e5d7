import { useState } from "react";
import { View } from "react-native";

/** Calls `children(width)` once the available width is known. */
const ChartArea = ({ height, testID, children }) => {
    const [width, setWidth] = useState(0);

    return (
        <View
            testID={testID}
            style={{ height }}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
            {width > 0 && children(width)}
        </View>
    );
};

export default ChartArea;
