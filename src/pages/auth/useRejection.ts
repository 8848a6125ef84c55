import { useState } from "react";
import { getErrorMessage } from "../../api/errorMessages";
import { triggerHaptic } from "../../feedback/haptics";

/** Holds the message of a form's latest failed request, and the count that makes it shake. */
export function useRejection(initialMessage?: string) {
  const [message, setMessage] = useState(initialMessage);
  const [count, setCount] = useState(0);
  return {
    message,
    count,
    clearMessage: () => setMessage(undefined),
    reportError(error: unknown): void {
      triggerHaptic("error");
      setMessage(getErrorMessage(error));
      setCount((previousCount) => previousCount + 1);
    },
  };
}
