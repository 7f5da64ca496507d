import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns `initialSize` until the view that receives `handleLayout` has been measured. */
export function useLayoutSize(initialSize: Size): {
  size: Size;
  handleLayout: (event: LayoutChangeEvent) => void;
} {
  const [size, setSize] = useState(initialSize);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen reports a width of zero.
    if (layout.width > 0 && (layout.width !== size.width || layout.height !== size.height))
      setSize(layout);
  }

  return { size, handleLayout };
}
