import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useRef, useState } from 'react';
import { scopeOf, useSession } from '../stores/session';

const PAUSE_MS = 400;

/** Keeps what is typed into a form on the phone until it is saved, and puts it back when the form opens again. */
export function useKeptInput(name, form) {
  const key = `typed/${useSession(scopeOf)}/${name}`;
  const [restored, setRestored] = useState(false);
  const timer = useRef(null);

  useEffect(() => {
    AsyncStorage.getItem(key).then((kept) => {
      if (!kept) return;
      form.reset(JSON.parse(kept), { keepDefaultValues: true });
      setRestored(true);
    });
    function keep() {
      clearTimeout(timer.current);
      timer.current = null;
      AsyncStorage.setItem(key, JSON.stringify(form.getValues()));
    }
    // Only a person's edits carry a type; values that the form fills in by itself are not worth keeping.
    let edited = false;
    const subscription = form.watch((_values, { type, name: field }) => {
      edited = Boolean(field) && (edited || type === 'change');
      if (edited) timer.current ??= setTimeout(keep, PAUSE_MS);
    });
    return () => {
      subscription.unsubscribe();
      if (timer.current) keep();
    };
  }, [key, form]);

  function forget() {
    clearTimeout(timer.current);
    timer.current = null;
    setRestored(false);
    return AsyncStorage.removeItem(key);
  }

  function discard() {
    form.reset();
    return forget();
  }
  return { restored, forget, discard };
}
