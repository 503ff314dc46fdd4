import { useState } from 'react';

/** Gives a view's width, `guess` until it is known, and the `onLayout` that measures it. A hidden view keeps its last width. */
export function useWidth(guess = 0) {
  const [width, setWidth] = useState(guess);
  return [width, ({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)];
}
