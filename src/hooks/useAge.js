import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { useRedrawEvery } from './useRedrawEvery';

const AGE_TICK_MS = 60_000;

/** Such as "5 minutes ago", kept up to date. */
export function useAge(since) {
  useRedrawEvery(since && AGE_TICK_MS);
  return since && formatDistanceToNow(since, { addSuffix: true });
}
