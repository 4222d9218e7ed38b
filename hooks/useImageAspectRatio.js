import { useState } from 'react';

const LETTER_ASPECT_RATIO = 8.5 / 11;

/** Returns `[aspectRatio, handleLoad]`, where `handleLoad` is the `onLoad` of an expo-image. */
export function useImageAspectRatio() {
  const [aspectRatio, setAspectRatio] = useState(LETTER_ASPECT_RATIO);
  return [aspectRatio, ({ source }) => setAspectRatio(source.width / source.height)];
}
