import { readCache, writeCache } from '../../src/api/cache';
import { enqueue, loadOutbox, outboxItems } from '../../src/stores/outbox';
import { useSession } from '../../src/stores/session';

// AsyncStorage's own mock, held to the limits that its docs give for Android.
jest.mock('@react-native-async-storage/async-storage', () => {
  const storage = require('@react-native-async-storage/async-storage/jest/async-storage-mock');
  async function setItem(key, value) {
    const rows = Object.entries({ ...storage.__INTERNAL_MOCK_STORAGE__, [key]: value }).flat();
    if (value.length > 2e6) throw new Error('Row too big to fit into CursorWindow');
    if (rows.reduce((length, text) => length + text.length, 0) > 6e6)
      throw new Error('database or disk is full');
    return storage.setItem(key, value);
  }
  return { ...storage, setItem };
});

const linesOf = (length) =>
  Array.from({ length }, (_, n) => ({ productName: `Hex bolt ${n}`.padEnd(250), qty: '1' }));

test('a count of 100,000 lines is kept whole', async () => {
  await writeCache('count', linesOf(100_000));
  expect((await readCache('count')).data.length).toBe(100_000);
});

test('old replies give way to new ones, and to a draft of 10,000 lines', async () => {
  for (let reply = 1; reply <= 300; reply++) await writeCache(`reply ${reply}`, linesOf(100), reply);
  expect(await readCache('reply 1')).toBeNull();
  expect(await readCache('reply 300')).not.toBeNull();

  useSession.setState({ user: { id: 'ann' }, company: { id: 'bakery' } });
  await Promise.all([10_000, 1].map((length) => enqueue({ body: { lines: linesOf(length) } })));
  await loadOutbox();
  expect(outboxItems().map(({ body }) => body.lines.length)).toEqual([10_000, 1]);
});
