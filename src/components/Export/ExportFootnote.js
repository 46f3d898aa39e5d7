import { StyleSheet } from "react-native";

import AppText from "@/components/Common/AppText";

const ExportFootnote = ({ isCaution = false, children }) => (
    <AppText
        variant="secondary"
        color={isCaution ? "caution" : "secondaryText"}
        style={styles.text}
    >
        {children}
    </AppText>
);

const styles = StyleSheet.create({
    text: { textAlign: "center" }
});

export default ExportFootnote;
