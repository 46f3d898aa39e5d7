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

const ExportResult = ({ job }) => {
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
            <Button
                label="Change options"
                variant="plain"
                onPress={() => dispatch(closeExport())}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    container: { gap: spacing.medium }
});

export default ExportResult;
