import { usePathname } from "expo-router";

import Toast from "@/components/Common/Toast";
import { LOOP_BAR_HEIGHT, spacing } from "@/theme";

/** On the Globe, the toast lies above the loop bar, whose controls stay usable. */
const RouteToast = () => {
    const isGlobe = usePathname() === "/";

    return <Toast bottomOffset={isGlobe ? LOOP_BAR_HEIGHT + spacing.tiny : 0} />;
};

export default RouteToast;
