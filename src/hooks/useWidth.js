import { useState } from 'react';

/** Gives a view's width, 0 until it is known, and the `onLayout` that measures it. A hidden view keeps its last width. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)];
}
