import { Keyboard } from "react-native";
import { getErrorMessage } from "../api/errorMessages";
import { getErrorCode } from "../api/errors";
import { reportFailure } from "./actionFeedback";
import { triggerHaptic } from "./haptics";

/** Shows a failure below the form field that its error code concerns, or else in a toast. */
export function createFailureHandler(
  setFieldError: (fieldName: string, message: string) => void,
  fieldNamesByCode: Record<string, string>,
): (error: unknown) => void {
  return (error) => {
    const fieldName = fieldNamesByCode[getErrorCode(error) ?? ""];
    if (!fieldName) return reportFailure(error);
    triggerHaptic("error");
    Keyboard.dismiss();
    setFieldError(fieldName, getErrorMessage(error));
  };
}
