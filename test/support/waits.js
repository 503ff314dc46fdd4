import { setTimeout } from 'node:timers/promises';

const POLL_MS = 100;

const POLLS = 600;

/** Waits until `look` gives something, and gives that. */
export async function eventually(look) {
  for (let poll = 0; poll < POLLS; poll++) {
    const found = await look();
    if (found) return found;
    await setTimeout(POLL_MS);
  }
  throw new Error(`Never came true: ${look}`);
}

/** Waits until the browser holds the app's files, and so can reload with no signal. */
export const appIsKept = (phone) => phone.page.waitForFunction(() => navigator.serviceWorker.controller);

export const storedKeys = async (phone, start) =>
  (await phone.page.evaluate('Object.keys(localStorage)')).filter((key) => key.startsWith(start));

export const outboxIsEmpty = (phone) => eventually(async () => !(await storedKeys(phone, 'outbox/')).length);

/** Waits until the phone has the app and every master list, of which price lists come last. */
export async function readyForNoSignal(phone) {
  await appIsKept(phone);
  await eventually(async () =>
    (await storedKeys(phone, 'cache/')).some((key) => key.endsWith('/price-lists')),
  );
  return phone;
}
