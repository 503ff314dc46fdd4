// One person's way through a count: the line on top, what they have typed for it, and where a tap or a scan leads.
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { BASE_UNIT, findScanned, readTyped, splitScan } from '../../../../domain/counts/keying';
import { placeKey } from '../../../../domain/counts/stockCount';
import { Decimal } from '../../../../domain/decimal';
import { storeWork } from '../../../api/cache';
import { flashError } from '../../../components/Flashes';
import { currentScope } from '../../../stores/session';
import { readStored } from '../../../stores/storage';

const NOTHING_TYPED = { typed: {}, typedAt: null, problem: null };

const keptOf = ({ key, typed, typedAt, addsOne, paperTime }) => ({ key, typed, typedAt, addsOne, paperTime });

const now = () => new Date().toISOString();

const buzz = (kind) => notificationAsync(NotificationFeedbackType[kind]).catch(() => {});

export class Counter {
  /** Goes on where this person left off, with any digits that a restart interrupted. */
  static async resume(copy, format) {
    const scope = currentScope();
    const storageKey = `typed/${scope}/stock-counts/${copy.id}`;
    const [kept] = await readStored([storageKey]);
    const store = createStore(() => ({ ...NOTHING_TYPED, filter: 'uncounted', storing: 0, ...kept }));
    store.subscribe((state, before) => {
      if (!shallow(keptOf(state), keptOf(before))) storeWork(storageKey, keptOf(state)).catch(flashError);
    });
    return Object.assign(new Counter(), { scope, copy, list: copy.list, format, store, set: store.setState });
  }

  get #state() {
    return this.store.getState();
  }

  type = (unitId, text) =>
    this.set({ typed: { ...this.#state.typed, [unitId]: text }, typedAt: now(), problem: null });

  /** Enters whatever is typed. Gives false, and shows why, if it is not a quantity. */
  settle = () => {
    // Signing out also closes the screen. The digits then wait for their owner, out of anyone else's outbox.
    if (this.scope !== currentScope()) return false;
    const { key, typed, typedAt } = this.#state;
    const line = this.list.line(key);
    const { qty, problem } = line ? readTyped(line, typed) : {};
    this.set(problem ? { problem } : NOTHING_TYPED);
    if (qty) this.enter(line, qty, typedAt);
    return !problem;
  };

  /** The next line does not wait for storage. If that fails, the figure comes back on screen. */
  async enter(line, qty, countedAt = now()) {
    const { paperTime } = this.#state;
    const key = placeKey(line);
    const entry = paperTime ? { qty, countedAt: paperTime, fromPaper: true } : { qty, countedAt };
    const figure = qty === null ? 'cleared' : this.format.qty(qty, line.productUnit);
    this.set({ lastKey: key, storing: this.#state.storing + 1 });
    try {
      await this.copy.enter(line, entry, `${line.productName} on ${line.shelfCode}: ${figure}`);
    } catch (error) {
      flashError(error);
      if (this.list.line(key)) this.set({ key, typed: { [BASE_UNIT]: qty }, typedAt: countedAt });
    }
    this.set({ storing: this.#state.storing - 1 });
  }

  goTo = (key) => this.settle() && this.set({ key, unknownCode: null });

  next = () => {
    const { key, filter, typed } = this.#state;
    const isSkipped = !Object.values(typed).some(Boolean) && this.list.after(null, filter)[0] === key;
    this.goTo(this.list.after(key, filter)[0] ?? (isSkipped ? key : null));
  };

  walk = (filter) => {
    if (this.settle()) this.set({ filter, key: this.list.after(null, filter)[0] });
  };

  /** Enter, pressed in the field of `unitId` by a person or by a keyboard-style scanner. */
  submit = (unitId) => {
    const scanned = splitScan(this.list, this.#state.typed[unitId]?.trim() ?? '');
    if (!scanned) return this.next();
    this.type(unitId, scanned.figure);
    this.scan(scanned.code);
  };

  scan = (code) => {
    if (!this.settle()) return;
    const { key, isShelf } = findScanned(this.list, code, this.list.line(this.#state.key)?.shelfId);
    buzz(key ? 'Success' : 'Error');
    if (!key) return this.set({ unknownCode: code });
    this.goTo(key);
    const line = this.list.line(key);
    if (this.#state.addsOne && !isShelf)
      this.enter(
        line,
        Decimal(line.countedQty ?? '0')
          .plus('1')
          .toString(),
      );
  };
}
