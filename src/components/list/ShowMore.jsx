import { useState } from 'react';
import { Button } from '../Button';

const STEP = 50;

/** For rows inside a scrolling page, where thousands cannot all be drawn. Gives the props of ShowMore. */
export function useShownCount(total) {
  const [count, setCount] = useState(STEP);
  return { count, left: total - count, onMore: () => setCount(count * 2) };
}

export const ShowMore = ({ left, onMore }) =>
  left > 0 && <Button kind="plain" label={`Show more (${left} left)`} onPress={onMore} />;
