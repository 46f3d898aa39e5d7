import { Image, StyleSheet } from "react-native";

import Card from "@/components/Common/Card";
import { getDurationSeconds } from "@/services/export/videoFormat";
import { colors, radii, spacing } from "@/theme";

import VideoFigure from "./VideoFigure";
import { formatByteCount, formatSeconds } from "./exportText";

const VideoPreview = ({ job }) => {
    const { fps, repeatCount, widthPx, heightPx } = job;
    const frameCount = job.frameTimes.length;
    const seconds = formatSeconds(getDurationSeconds({ frameCount, fps, repeatCount }));
    const repeatText = repeatCount > 1 ? `, ${repeatCount} times` : "";
    const details = [
        {
            value: `${seconds} s`,
            label: `${frameCount} frames at ${fps} fps${repeatText}`
        },
        {
            value: `${widthPx} × ${heightPx}`,
            label: job.isSizeReduced ? "Reduced for this phone" : "Full resolution"
        },
        { value: formatByteCount(job.byteCount), label: "MP4 video" }
    ];

    return (
        <Card style={styles.card}>
            <Image
                accessible
                aria-label="First frame of the video"
                source={{ uri: job.posterUri }}
                style={[styles.poster, { aspectRatio: widthPx / heightPx }]}
            />
            <Card hasSeparators style={styles.details}>
                {details.map(({ value, label }) => (
                    <VideoFigure
                        key={label}
                        value={value}
                        label={label}
                        maxFontScale={1.3}
                        style={styles.detail}
                    />
                ))}
            </Card>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.gutter,
        padding: spacing.medium
    },
    poster: {
        width: "38%",
        borderRadius: radii.control,
        backgroundColor: colors.space
    },
    details: { flex: 1, alignSelf: "stretch", paddingHorizontal: 0 },
    detail: { flexGrow: 1, justifyContent: "center", paddingVertical: spacing.small }
});

export default VideoPreview;
