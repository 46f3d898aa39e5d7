import RotateCw from "lucide-react-native/icons/rotate-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import { closeExport, startExport } from "@/state/thunks/exportThunks";
import { spacing } from "@/theme";

import ExportMessage from "./ExportMessage";

const ADVICE = {
    download: "Check your connection and try again. Frames that arrived are kept.",
    offline: "You’re offline. Reconnect and try again.",
    storage: "Free up some space on your phone, then try again.",
    interrupted: "Keep Skyspool open until the video is ready.",
    other: "Try again. If it keeps happening, close and reopen Skyspool."
};

const ExportFailure = ({ job }) => {
    const dispatch = useDispatch();
    const isOnline = useSelector((state) => state.network.isOnline);
    const reason =
        job.errorReason === "download" && !isOnline ? "offline" : job.errorReason;

    return (
        <View style={styles.container}>
            <ExportMessage
                icon={TriangleAlert}
                color="caution"
                title={job.error}
                detail={ADVICE[reason] ?? ADVICE.other}
            />
            <Button
                label="Try again"
                icon={RotateCw}
                onPress={() => dispatch(startExport())}
            />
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

export default ExportFailure;
