import { useEffect, useRef } from 'react';

const DOUBLE_PRESS_INTERVAL_MS = 250;

/**
 * Returns a press handler that calls either `onPress` or `onDoublePress`.
 * `onPress` waits for a second press only if `onDoublePress` is given.
 */
export function useDoublePress<Value>(
  onPress: (value: Value) => void,
  onDoublePress?: () => void,
): (value: Value) => void {
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  if (!onDoublePress) {
    return onPress;
  }

  return (value) => {
    if (timeoutRef.current !== undefined) {
      clearTimeout(timeoutRef.current);
      timeoutRef.current = undefined;
      onDoublePress();
      return;
    }

    timeoutRef.current = setTimeout(() => {
      timeoutRef.current = undefined;
      onPress(value);
    }, DOUBLE_PRESS_INTERVAL_MS);
  };
}
