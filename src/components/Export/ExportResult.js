import Share from "lucide-react-native/icons/share";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import Button from "@/components/Common/Button";
import { closeExport, shareVideo } from "@/state/thunks/exportThunks";
import { spacing } from "@/theme";

import ExportMessage from "./ExportMessage";
import SaveButton from "./SaveButton";
import SaveMessage from "./SaveMessage";
import VideoPreview from "./VideoPreview";

const ExportResult = ({ job, onClose }) => {
    const dispatch = useDispatch();

    return (
        <View style={styles.container}>
            <VideoPreview job={job} />
            {job.shareStatus === "failed" && (
                <ExportMessage
                    icon={TriangleAlert}
                    color="caution"
                    title="Sharing couldn’t be opened"
                    detail="Try again, or save the video to your camera roll."
                />
            )}
            <SaveMessage saveStatus={job.saveStatus} />
            <Button label="Share" icon={Share} onPress={() => dispatch(shareVideo())} />
            <SaveButton saveStatus={job.saveStatus} />
            <View style={styles.footer}>
                <Button
                    label="Change options"
                    variant="plain"
                    style={styles.footerButton}
                    onPress={() => dispatch(closeExport())}
                />
                <Button
                    label="Done"
                    variant="plain"
                    style={styles.footerButton}
                    onPress={onClose}
                />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    container: { gap: spacing.medium },
    footer: { flexDirection: "row", flexWrap: "wrap" },
    footerButton: { flexGrow: 1, flexShrink: 1 }
});

export default ExportResult;
