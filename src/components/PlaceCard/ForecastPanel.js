import Card from "@/components/Common/Card";
import { getForecastDays, getTemperatureRange } from "@/utils/forecastDays";

import ChartPanel from "./ChartPanel";
import ForecastRow from "./ForecastRow";

const ForecastPanel = ({ periods, timeZone, now }) => {
    const days = getForecastDays({ periods, timeZone, now });
    if (days.length === 0) {
        return (
            <ChartPanel
                title="Next three days"
                summary="Not available right now"
                sentence="The three-day forecast is not available right now."
            />
        );
    }

    const scale = getTemperatureRange(days);
    return (
        <Card hasSeparators testID="forecast-days">
            {days.map((day) => (
                <ForecastRow key={day.date} forecastDay={day} scale={scale} />
            ))}
        </Card>
    );
};

export default ForecastPanel;
