import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { Size } from '@/models/page';

/** Returns a view's size and its `onLayout` handler. The size is the window's until the view is measured. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState({ width, height });
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      // A hidden screen measures zero.
      if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    },
  ];
}
