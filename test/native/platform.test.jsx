import '../../src/platform/timeZones';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { dayOf, dayStart } from '../../domain/dates';
import { AboveKeyboard, FieldScrollView } from '../../src/platform/keyboard';
import { readStored, removeStored, writeStored } from '../../src/stores/storage';

const laidOut = (height) => ({ persist() {}, nativeEvent: { layout: { y: 0, height } } });

test('the room kept for the home bar slides under the keyboard', async () => {
  render(
    <SafeAreaInsetsContext value={{ bottom: 34 }}>
      <AboveKeyboard testID="frame" />
    </SafeAreaInsetsContext>,
  );
  await act(async () => {
    fireEvent(screen.getByTestId('frame'), 'layout', laidOut(800));
    const event = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });
    DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500 } });
  });
  expect(screen.getByTestId('frame')).toHaveStyle({ paddingBottom: 300 - 34 });
});

test.each([
  ['with the room below it', 40, 388],
  ['but never its label out of sight', 400, 568],
])('a form that the keyboard shortens scrolls the focused field into view, %s', (_story, roomBelow, y) => {
  const measureLayout = (_content, give) => give(0, 600, 300, 48);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout });
  render(<FieldScrollView testID="form" roomBelow={roomBelow} />);
  fireEvent(screen.getByTestId('form'), 'layout', laidOut(300));
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y });
});

test('days follow the company’s time zone, through a change of the clocks', () => {
  expect(dayOf('2026-01-31T18:30:00Z', 'Asia/Kolkata')).toBe('2026-02-01');
  expect(dayOf('2026-02-01T03:29:00Z', 'America/St_Johns')).toBe('2026-01-31');
  expect(dayStart('2026-03-29', 'Europe/Berlin').toISOString()).toBe('2026-03-28T23:00:00.000Z');
  expect(dayStart('2026-03-30', 'Europe/Berlin').toISOString()).toBe('2026-03-29T22:00:00.000Z');
});

test('a value too large for a row is kept in a file, replaced and removed', async () => {
  const [first, second] = ['é', 'ü'].map((letter) => letter.repeat(50_000));
  await writeStored('list', first);
  await writeStored('list', second);
  expect(await readStored(['list'])).toEqual([second]);
  await removeStored(['list']);
  expect(await readStored(['list'])).toEqual([null]);
});
