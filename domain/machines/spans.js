/** A stop or a run as a span. One that is still open reaches up to `now`. */
export const spanOf = (record, now) => ({
  ...record,
  start: +new Date(record.start),
  end: +new Date(record.end ?? now),
});

export const byStart = (a, b) => a.start - b.start;

export const lengthOf = (spans) => spans.reduce((total, { start, end }) => total + end - start, 0);

/** The time covered by spans that may be in any order and overlap. */
export function merged(spans) {
  const covered = [];
  for (const { start, end } of [...spans].sort(byStart)) {
    const last = covered[covered.length - 1];
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else if (end > start) covered.push({ start, end });
  }
  return covered;
}

/** The time that two lists share. Each piece names the span `of` the first list, and the one it lies `within`. */
export function shared(spans, others) {
  const pieces = [];
  for (let [index, otherIndex] = [0, 0]; index < spans.length && otherIndex < others.length;) {
    const of = spans[index];
    const within = others[otherIndex];
    const start = Math.max(of.start, within.start);
    const end = Math.min(of.end, within.end);
    if (end > start) pieces.push({ start, end, of, within });
    if (of.end < within.end) index++;
    else otherIndex++;
  }
  return pieces;
}

/** Makes a list of spans that may overlap, by giving shared time to the one that began later. */
export function flattened(spans) {
  const pieces = [];
  const begun = [];
  let time = -Infinity;
  function advanceTo(until) {
    while (begun.length && time < until) {
      const latest = begun[begun.length - 1];
      const end = Math.min(latest.end, until);
      if (end > time) pieces.push({ ...latest, start: time, end });
      time = Math.max(time, end);
      if (latest.end <= until) begun.pop();
    }
    time = until;
  }
  for (const span of [...spans].sort(byStart)) {
    advanceTo(span.start);
    begun.push(span);
  }
  advanceTo(Infinity);
  return pieces;
}

/** The parts of `spans` that lie inside `bounds`. */
export const clipped = (spans, bounds) =>
  shared(spans, bounds).map(({ of, start, end }) => ({ ...of, start, end }));

/** `top` laid over `bottom`, which shows only through its gaps. */
export function overlaid(bottom, top) {
  const gaps = [...top, { start: Infinity }].map(({ start }, index) => ({
    start: top[index - 1]?.end ?? -Infinity,
    end: start,
  }));
  return [...clipped(bottom, gaps), ...top].sort(byStart);
}
