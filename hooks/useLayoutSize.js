import { useState } from 'react';

/** Returns `[size, onLayout]`. `size` is `estimatedSize` until the view has been laid out. */
export function useLayoutSize(estimatedSize) {
  const [size, setSize] = useState(null);

  function updateSize({ nativeEvent: { layout } }) {
    // A screen that another one covers can report an empty layout.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return [size ?? estimatedSize, updateSize];
}
