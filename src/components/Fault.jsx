import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { useScrollIntoView } from '../platform/keyboard';
import { Text } from './Text';

// Room for the field or line above the message, and time for the form's refusal to take its place by the button.
const MARGINS = { above: 96, below: 24 };
const SETTLE_MS = 80;

// Faults appear together, from the top down, and only the first is scrolled to.
let pendingScroll = null;
function scrollSoon(scroll) {
  pendingScroll ??= setTimeout(() => {
    pendingScroll = null;
    scroll();
  }, SETTLE_MS);
}

/** What is wrong with the field or line above it. Each refusal brings it into view. */
export function Fault({ children }) {
  const text = useRef(null);
  const scrollIntoView = useScrollIntoView();
  const reveal = useEffectEvent(() => text.current && scrollIntoView?.(text.current, MARGINS));
  const attempt = useFormContext()?.formState.submitCount;
  useEffect(() => scrollSoon(() => reveal()), [attempt]);
  return (
    <Text ref={text} size={14} tone="danger">
      {children}
    </Text>
  );
}
