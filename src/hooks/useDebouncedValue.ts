import { useEffect, useState } from "react";

const DELAY_MS = 200;

/** Returns `value` once it has stopped changing, so that typing sends one request. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedValue(value), DELAY_MS);
    return () => clearTimeout(timeout);
  }, [value]);
  return debouncedValue;
}
