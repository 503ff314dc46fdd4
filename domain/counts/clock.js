import { correctedTap } from '../machines/taps.js';

const SLOWEST_REQUEST_MS = 30_000;

/**
 * When an entry was counted by the server's clock, between the freeze and now. A slow request looks like a slow clock,
 * which could put a slip after its correction, so an entry stays behind those of `ownEntries` that its phone made first.
 */
export function timeOfEntry({ claimedAt, fromPaper }, ownEntries, { sentAt, frozenAt, now }) {
  if (!claimedAt) return now;
  const claimed = Date.parse(claimedAt);
  const time =
    sentAt && !fromPaper ? Date.parse(correctedTap(claimedAt, sentAt, now)) : Math.min(claimed, now);
  const isOvertaken = (own) =>
    own.claimedAt && own.claimedAt <= claimed && own.countedAt - time <= SLOWEST_REQUEST_MS;
  const earliest = Math.max(time, Date.parse(frozenAt));
  return new Date(
    ownEntries.filter(isOvertaken).reduce((latest, own) => Math.max(latest, own.countedAt), earliest),
  );
}
