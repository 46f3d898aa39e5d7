import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import AppText from "@/components/Common/AppText";
import Card from "@/components/Common/Card";
import KeepAwake from "@/components/Common/KeepAwake";
import ProgressBar from "@/components/Common/ProgressBar";
import { spacing } from "@/theme";

import CancelButton from "./CancelButton";
import ExportFootnote from "./ExportFootnote";
import ExportStep from "./ExportStep";
import VideoSummary from "./VideoSummary";

const STEPS = [
    { label: "Downloading full-resolution frames", stages: ["downloading"] },
    { label: "Rendering your view", stages: ["capturing", "composing"] },
    { label: "Making the video", stages: ["encoding"] }
];

const getStepStatus = (index, currentIndex) => {
    if (index === currentIndex) return "current";
    return index < currentIndex ? "done" : "pending";
};

const ExportProgress = ({ job }) => {
    const currentIndex = STEPS.findIndex(({ stages }) => stages.includes(job.stage));

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(STEPS[currentIndex].label);
    }, [currentIndex]);

    return (
        <View style={styles.container}>
            <KeepAwake />
            <VideoSummary {...job} frameCount={job.frameTimes.length} />
            <Card style={styles.container}>
                {STEPS.map(({ label }, index) => (
                    <ExportStep
                        key={label}
                        label={label}
                        status={getStepStatus(index, currentIndex)}
                    />
                ))}
                <View style={styles.progressRow}>
                    <View style={styles.progressBar}>
                        <ProgressBar progress={job.progress} label="Video progress" />
                    </View>
                    <AppText aria-hidden variant="label" style={styles.percentage}>
                        {Math.round(job.progress * 100)}%
                    </AppText>
                </View>
            </Card>
            <CancelButton />
            <ExportFootnote>
                {job.isSizeReduced
                    ? "Trying a smaller size that this phone can encode"
                    : "Keep Skyspool open until the video is ready"}
            </ExportFootnote>
        </View>
    );
};

const styles = StyleSheet.create({
    container: { gap: spacing.medium },
    progressRow: { flexDirection: "row", alignItems: "center", gap: spacing.small },
    progressBar: { flex: 1 },
    percentage: { minWidth: 40, textAlign: "right" }
});

export default ExportProgress;
