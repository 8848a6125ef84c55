import { createContext } from "react";

/** True inside a `BottomSheet`, where controls adapt their background and keyboard handling. */
export const IsInsideSheetContext = createContext(false);
