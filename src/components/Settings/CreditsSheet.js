import { openBrowserAsync } from "expo-web-browser";
import { useDispatch } from "react-redux";

import Button from "@/components/Common/Button";
import Sheet from "@/components/Common/Sheet";
import { noticeShown } from "@/state/reducers/noticesReducer";
import { colors } from "@/theme";

import CreditRow from "./CreditRow";
import SettingsSection from "./SettingsSection";
import { CREDIT_SECTIONS } from "./credits";

const CreditsSheet = ({ isOpen, onClose }) => {
    const dispatch = useDispatch();

    const openLink = async (url) => {
        try {
            await openBrowserAsync(url, {
                toolbarColor: colors.sheet,
                controlsColor: colors.accent
            });
        } catch {
            dispatch(noticeShown({ message: `Couldn’t open a browser. Visit ${url}` }));
        }
    };

    return (
        <Sheet
            isOpen={isOpen}
            onClose={onClose}
            title="Data credits"
            subtitle="Skyspool is built on public data and open source."
        >
            {CREDIT_SECTIONS.map(({ title, credits }) => (
                <SettingsSection key={title} title={title}>
                    {credits.map(({ name, description, url }) => (
                        <CreditRow
                            key={name}
                            name={name}
                            description={description}
                            onPress={() => openLink(url)}
                        />
                    ))}
                </SettingsSection>
            ))}
            <Button label="Done" variant="secondary" onPress={onClose} />
        </Sheet>
    );
};

export default CreditsSheet;
