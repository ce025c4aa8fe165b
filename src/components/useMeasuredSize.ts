import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size in whole points, null before its first layout, and its onLayout handler. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const [width, height] = [Math.round(layout.width), Math.round(layout.height)];
    // A hidden screen reports a zero size; the last real one stays valid.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) {
      setSize({ width, height });
    }
  }

  return [size, handleLayout];
}
