import { StyleSheet, View } from "react-native";

import useNow from "@/hooks/useNow";
import usePlaceWeather from "@/hooks/usePlaceWeather";
import { spacing } from "@/theme";
import { MINUTE_MS } from "@/utils/durations";

import CurrentConditions from "./CurrentConditions";
import CurrentSkeleton from "./CurrentSkeleton";
import ForecastPanel from "./ForecastPanel";
import ForecastSkeleton from "./ForecastSkeleton";
import PlaceActions from "./PlaceActions";
import PlaceHeader from "./PlaceHeader";
import RainPanel from "./RainPanel";
import SunPanel from "./SunPanel";
import WeatherStatus from "./WeatherStatus";

const CLOCK_INTERVAL_MS = MINUTE_MS / 4;

/** The content of the sheet and of the pushed screen. Only the sheet has `onClose`. */
const PlaceCard = ({ place, onClose, onRename, onShowOnGlobe, onDelete }) => {
    const now = useNow(CLOCK_INTERVAL_MS);
    const placeWeather = usePlaceWeather(place, { isUrgent: true });
    const { weather, status, timeZone } = placeWeather;

    return (
        <View style={styles.card}>
            <PlaceHeader place={place} timeZone={timeZone} now={now} onClose={onClose} />
            <WeatherStatus {...placeWeather} now={now} />
            {status === "loading" && <CurrentSkeleton />}
            {weather?.current && (
                <CurrentConditions current={weather.current} now={now} />
            )}
            <PlaceActions
                place={place}
                onRename={onRename}
                onShowOnGlobe={onShowOnGlobe}
                onDelete={onDelete}
            />
            {status === "loading" && <ForecastSkeleton />}
            {status === "ready" && (
                <>
                    <RainPanel weather={weather} timeZone={timeZone} now={now} />
                    <ForecastPanel
                        periods={weather.periods}
                        timeZone={timeZone}
                        now={now}
                    />
                </>
            )}
            <SunPanel place={place} timeZone={timeZone} now={now} />
        </View>
    );
};

const styles = StyleSheet.create({
    card: { gap: spacing.medium }
});

export default PlaceCard;
