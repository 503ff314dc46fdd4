import { STOP_KINDS } from '../../../../domain/machines/schemas';
import { durationText, timesText } from '../../../../domain/machines/wording';
import { capitalized } from '../../../../domain/words';

export const KIND_TONES = { unplanned: 'danger', planned: 'action' };

export const KIND_OPTIONS = STOP_KINDS.map((value) => ({ value, label: capitalized(value) }));

/** A stop as a row or a card shows it. */
export const stopSummary = (stop, format) => ({
  title: stop.reason,
  subtitle: capitalized(timesText(stop, format)),
  figure: stop.end ? durationText(Date.parse(stop.end) - Date.parse(stop.start)) : 'Open',
  figureTone: KIND_TONES[stop.kind],
  note: capitalized(stop.kind),
});
