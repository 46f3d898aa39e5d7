import { useState } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/Common/AppText";
import Button from "@/components/Common/Button";
import SheetTextInput from "@/components/Common/SheetTextInput";
import env from "@/env";
import useAnnouncement from "@/hooks/useAnnouncement";
import { spacing } from "@/theme";
import {
    DEFAULT_PLACE_NAME,
    countCharacters,
    normalizePlaceName
} from "@/utils/placeName";

// Bounds a paste. `maxLength` counts UTF-16 code units, and one emoji takes up to 15.
const MAX_CODE_UNIT_COUNT = 1000;

const LENGTH_WARNING = `Only the first ${env.MAX_PLACE_NAME_LENGTH} characters will be saved.`;
const DISCARD_QUESTION = "Save this name before closing?";

const NameForm = ({
    initialName,
    isConfirmingDiscard,
    onEdit,
    onSave,
    onCancel,
    onDiscard
}) => {
    const [text, setText] = useState(initialName);
    const characterCount = countCharacters(text.trim());
    const isTooLong = characterCount > env.MAX_PLACE_NAME_LENGTH;

    useAnnouncement(isTooLong ? LENGTH_WARNING : null);
    useAnnouncement(isConfirmingDiscard ? DISCARD_QUESTION : null);

    const handleChangeText = (nextText) => {
        setText(nextText);
        onEdit(nextText);
    };
    const handleSave = () => onSave(normalizePlaceName(text));

    return (
        <>
            <View style={styles.field}>
                <View style={styles.labels}>
                    <AppText variant="secondaryLabel" color="secondaryText">
                        Name
                    </AppText>
                    <AppText
                        variant="secondary"
                        color={isTooLong ? "caution" : "secondaryText"}
                    >
                        {characterCount} of {env.MAX_PLACE_NAME_LENGTH}
                    </AppText>
                </View>
                <SheetTextInput
                    aria-label="Name"
                    value={text}
                    placeholder={DEFAULT_PLACE_NAME}
                    maxLength={MAX_CODE_UNIT_COUNT}
                    autoFocus
                    selectTextOnFocus
                    autoCapitalize="words"
                    autoCorrect={false}
                    clearButtonMode="while-editing"
                    enterKeyHint="done"
                    onChangeText={handleChangeText}
                    onSubmitEditing={handleSave}
                />
                {isTooLong && (
                    <AppText role="alert" variant="secondary" color="caution">
                        {LENGTH_WARNING}
                    </AppText>
                )}
            </View>
            {isConfirmingDiscard && (
                <AppText role="alert" variant="label">
                    {DISCARD_QUESTION}
                </AppText>
            )}
            <View style={styles.actions}>
                <Button
                    label={isConfirmingDiscard ? "Discard" : "Cancel"}
                    variant={isConfirmingDiscard ? "destructive" : "secondary"}
                    onPress={isConfirmingDiscard ? onDiscard : onCancel}
                    style={styles.action}
                />
                <Button label="Save" onPress={handleSave} style={styles.action} />
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    field: { gap: spacing.small },
    labels: { flexDirection: "row", justifyContent: "space-between" },
    actions: { flexDirection: "row", gap: spacing.medium },
    action: { flex: 1, paddingHorizontal: spacing.small }
});

export default NameForm;
