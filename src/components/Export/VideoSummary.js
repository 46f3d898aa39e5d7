import { StyleSheet } from "react-native";

import Card from "@/components/Common/Card";
import { getDurationSeconds } from "@/services/export/videoFormat";
import { spacing } from "@/theme";

import VideoFigure from "./VideoFigure";
import { formatSeconds } from "./exportText";

const VideoSummary = ({ frameCount, fps, repeatCount, widthPx, heightPx }) => {
    const seconds = formatSeconds(getDurationSeconds({ frameCount, fps, repeatCount }));
    const figures = [
        { label: "Frames", value: `${frameCount}`, spokenText: `${frameCount} frames` },
        {
            label: "Duration",
            value: `${seconds} s`,
            spokenText: `Duration ${seconds} seconds`
        },
        {
            label: "Resolution",
            value: `${widthPx} × ${heightPx}`,
            spokenText: `Resolution ${widthPx} by ${heightPx} pixels`
        }
    ];

    return (
        <Card style={styles.card}>
            {figures.map(({ label, value, spokenText }) => (
                <VideoFigure
                    key={label}
                    value={value}
                    label={label}
                    maxFontScale={1.6}
                    aria-label={spokenText}
                    style={styles.figure}
                />
            ))}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        flexWrap: "wrap",
        gap: spacing.small,
        paddingHorizontal: spacing.small,
        paddingVertical: spacing.medium
    },
    figure: { flexGrow: 1, alignItems: "center" }
});

export default VideoSummary;
