import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { storeWork } from '../api/cache';
import { flashError } from '../components/Flashes';
import { scopeOf, useSession } from '../stores/session';
import { readStored, removeStored } from '../stores/storage';

const PAUSE_MS = 400;

const lineCount = (values) =>
  Object.values(values).reduce((count, value) => count + (Array.isArray(value) ? value.length : 0), 0);

/**
 * Keeps what is typed into a form on the phone until it is saved, and puts it back when the form opens again.
 * `onRestored` is then called with it.
 */
export function useKeptInput(name, form, onRestored) {
  const key = `typed/${useSession(scopeOf)}/${name}`;
  const [restored, setRestored] = useState(false);
  const timer = useRef(null);
  const edited = useRef(false);

  const restore = useEffectEvent(([kept]) => {
    if (!kept) return;
    form.reset(kept, { keepDefaultValues: true });
    edited.current = true;
    setRestored(true);
    onRestored?.(kept);
  });

  useEffect(() => {
    readStored([key]).then((stored) => restore(stored));
    function keep() {
      if (!timer.current) return;
      clearTimeout(timer.current);
      timer.current = null;
      storeWork(key, form.getValues()).catch(flashError);
    }
    // What a form fills in by itself is not worth keeping. A person's edit carries a type, or adds or removes a line.
    let lines = lineCount(form.getValues());
    const subscription = form.watch((values, { type, name: field }) => {
      const before = lines;
      lines = lineCount(values);
      edited.current ||= type === 'change' || Boolean(field && before && Math.abs(lines - before) === 1);
      if (edited.current) timer.current ??= setTimeout(keep, PAUSE_MS);
    });
    const appState = AppState.addEventListener('change', keep);
    return () => {
      subscription.unsubscribe();
      appState.remove();
      keep();
    };
  }, [key, form]);

  function forget() {
    clearTimeout(timer.current);
    timer.current = null;
    edited.current = false;
    setRestored(false);
    return removeStored([key]);
  }

  function discard() {
    form.reset();
    return forget();
  }
  return { restored, forget, discard };
}
