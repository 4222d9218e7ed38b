import { useState } from 'react';

/** Returns `[{ width, height }, handleLayout]`, where `handleLayout` is the `onLayout` of a view. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  function handleLayout(event) {
    const { width, height } = event.nativeEvent.layout;
    setSize({ width, height });
  }
  return [size, handleLayout];
}
