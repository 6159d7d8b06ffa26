import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Holds the last value while the screen is covered, so that its change animates on the return. */
export function useFocusedValue<Value>(value: Value): Value {
  const [focusedValue, setFocusedValue] = useState(value);
  if (useIsFocused() && focusedValue !== value) setFocusedValue(value);
  return focusedValue;
}
