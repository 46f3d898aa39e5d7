import useCardLayout from "@/hooks/useCardLayout";
import { getRainOutlook } from "@/utils/rainOutlook";

import ChartArea from "./ChartArea";
import ChartPanel from "./ChartPanel";
import RainLine from "./RainLine";

const BASE_HEIGHT = 96;

const RainPanel = ({ weather: { hourlyPop, periods }, timeZone, now }) => {
    const height = BASE_HEIGHT * useCardLayout().fontScale;
    const outlook = getRainOutlook({ hourlyPop, periods, timeZone, now });
    if (!outlook) {
        return (
            <ChartPanel
                title="Rain"
                summary="Not available right now"
                sentence="The chance of rain is not available right now."
            />
        );
    }

    const { title, summary, sentence, hours, peak } = outlook;
    return (
        <ChartPanel title={title} summary={summary} sentence={sentence}>
            <ChartArea height={height} testID="rain-chart">
                {(width) => (
                    <RainLine
                        hours={hours}
                        peak={peak}
                        timeZone={timeZone}
                        width={width}
                        height={height}
                    />
                )}
            </ChartArea>
        </ChartPanel>
    );
};

export default RainPanel;
