import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** True just after `value` changes, when a tap is the second half of a double tap on the old UI. */
export function useIsSettling(value: unknown): boolean {
  const [settledValue, setSettledValue] = useState(value);

  useEffect(() => {
    if (value === settledValue) return undefined;
    const timeoutId = setTimeout(() => setSettledValue(value), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [value, settledValue]);

  return value !== settledValue;
}
