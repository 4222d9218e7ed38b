import { useEffect, useState } from 'react';

export const PRESS_GUARD_DURATION_MS = 350;

/**
 * Returns the `disabled` and `onPress` props of a control that ignores presses briefly after it
 * mounts and after each press. Without it, the second tap of a double tap would press the button
 * that replaced the first one.
 */
export function usePressGuard(onPress) {
  const [isDisabled, setIsDisabled] = useState(true);

  useEffect(() => {
    if (!isDisabled) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setIsDisabled(false), PRESS_GUARD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isDisabled]);

  function disableAndPress() {
    setIsDisabled(true);
    onPress();
  }

  return { disabled: isDisabled, onPress: disableAndPress };
}
