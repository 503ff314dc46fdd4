import { useState } from 'react';
import { Button } from '../Button';
import { Stack } from '../Layout';

const STEP = 50;

/** For rows inside a scrolling page, where thousands cannot all be drawn. Gives the props of ShowMore. */
export function useShownCount(total) {
  const [count, setCount] = useState(STEP);
  return { count, left: total - count, onMore: () => setCount(count * 2) };
}

export const ShowMore = ({ left, onMore }) =>
  left > 0 && <Button kind="plain" label={`Show more (${left} left)`} onPress={onMore} />;

/** The first of `items`, and a button for more. */
export function ShownRows({ items, renderItem }) {
  const shown = useShownCount(items.length);
  return (
    <Stack>
      {items.slice(0, shown.count).map(renderItem)}
      <ShowMore {...shown} />
    </Stack>
  );
}
