import { Children, cloneElement } from "react";

/** As in the wrapper, only direct children receive `source`. */
export const bindLayersToSource = (children, source) =>
    Children.toArray(children).map((child) => cloneElement(child, { source }));
