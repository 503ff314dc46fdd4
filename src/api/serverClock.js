// A reply's Date header is in whole seconds and takes a while to arrive, so a smaller gap says nothing.
const LEAST_GAP_MS = 10_000;

let gap = 0;

export function noteServerTime(dateHeader) {
  const measured = Date.parse(dateHeader) - Date.now();
  gap = Math.abs(measured) > LEAST_GAP_MS ? measured : 0;
}

/** The time by the server's clock, for a phone whose own is wrong. */
export const serverNow = () => Date.now() + gap;
