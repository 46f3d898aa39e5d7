import CircleCheck from "lucide-react-native/icons/circle-check";
import Download from "lucide-react-native/icons/download";
import { useDispatch } from "react-redux";

import Button from "@/components/Common/Button";
import { saveVideo } from "@/state/thunks/exportThunks";

import ExportMessage from "./ExportMessage";

const SaveButton = ({ saveStatus }) => {
    const dispatch = useDispatch();

    if (saveStatus === "saved") {
        return (
            <ExportMessage
                icon={CircleCheck}
                color="accent"
                title="Saved to camera roll"
            />
        );
    }
    return (
        <Button
            label={saveStatus === "saving" ? "Saving…" : "Save to camera roll"}
            icon={Download}
            variant="secondary"
            isDisabled={saveStatus === "saving"}
            onPress={() => dispatch(saveVideo())}
        />
    );
};

export default SaveButton;
