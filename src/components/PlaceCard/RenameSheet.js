import { useDispatch } from "react-redux";

import NameSheet from "@/components/Places/NameSheet";
import { placeRenamed } from "@/state/reducers/placesReducer";

const RenameSheet = ({ place, isOpen, onClose }) => {
    const dispatch = useDispatch();

    return (
        <NameSheet
            isOpen={isOpen}
            title="Rename place"
            initialName={place.name}
            onSave={(name) => dispatch(placeRenamed({ id: place.id, name }))}
            onClose={onClose}
        />
    );
};

export default RenameSheet;
