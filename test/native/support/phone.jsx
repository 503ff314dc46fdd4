// The whole app, used as a person would use it.
import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { getDrawerStatusFromState } from '@react-navigation/drawer';
import { timeoutManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import axios from 'axios';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Platform } from 'react-native';
import App from '../../../App';
import { Menu } from '../../../src/navigation/Menu';
import { Overlay } from '../../../src/platform/Overlay';
import { HomeScreen } from '../../../src/screens/home/HomeScreen';

const SIZE = { width: 360, height: 740, scale: 2, fontScale: 1 };
Dimensions.set({ window: SIZE, screen: SIZE });
configure({ asyncUtilTimeout: 30_000 });

// A phone shows these as a red or yellow box. Updates outside `act` are only the server answering.
const complaints = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockImplementation());
afterEach(() => {
  const said = complaints.flatMap((spy) => spy.mock.calls.splice(0)).map((words) => words.join(' '));
  expect(said.filter((words) => !words.includes('act(...)'))).toEqual([]);
});

// The query library's five-minute timers must not keep Jest waiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (task, delay) => setTimeout(task, delay).unref(),
  setInterval,
  clearTimeout,
  clearInterval,
});

/** A browser shows text anywhere, but a phone only inside Text. */
function strayTexts(node) {
  if (typeof node === 'string') return [node];
  return ['Text', 'RNSVGTSpan'].includes(node.type) ? [] : node.children.flatMap(strayTexts);
}

export const sheets = () => screen.UNSAFE_queryAllByType(Overlay);

/** Only the top sheet can be touched while there is one. */
const inReach = () => within(sheets().at(-1) ?? screen.UNSAFE_root);

export async function until(check) {
  const result = await waitFor(check);
  expect(strayTexts(screen.UNSAFE_root)).toEqual([]);
  return result;
}

export const sees = (text) => until(() => inReach().getAllByText(text));

export async function tap(name) {
  const target = await until(() => {
    const found = inReach().queryAllByLabelText(name).at(-1) ?? inReach().getAllByText(name).at(-1);
    expect(found).toBeEnabled();
    return found;
  });
  await act(async () => fireEvent.press(target));
}

/** Jest does not follow the drawer as it slides, so its rows count as hidden even while it is open. */
export async function chooseInMenu(...titles) {
  await tap('Menu');
  const menu = screen.UNSAFE_getByType(Menu);
  expect(getDrawerStatusFromState(menu.props.state)).toBe('open');
  for (const title of titles)
    fireEvent.press(within(menu).getByLabelText(title, { includeHiddenElements: true }));
}

export const field = (label) => until(() => inReach().getByLabelText(label));

export const type = async (label, text) => fireEvent.changeText(await field(label), text);

/** A view that the phone itself draws, such as a picker or the camera. */
export const nativeView = (name) => until(() => screen.UNSAFE_root.find((node) => node.type === name));

export async function select(label, option) {
  if (Platform.OS === 'ios') await tap(label);
  const [picker, position] = await until(() => {
    const view = inReach().getByLabelText(label);
    const labels = view.props.items.map((item) => item.label);
    expect(labels).toContain(option);
    return [view, labels.indexOf(option)];
  });
  if (Platform.OS === 'android') return fireEvent(picker, 'select', { nativeEvent: { position } });
  fireEvent(picker, 'change', {
    nativeEvent: { newIndex: position, newValue: picker.props.items[position].value },
  });
  await tap('Done');
}

export async function pickDate(label, date) {
  if (Platform.OS === 'android') mockAndroidDialogDateChange(date);
  await tap(label);
  if (Platform.OS === 'android') return;
  fireEvent(await nativeView('RNDateTimePicker'), 'change', { nativeEvent: { timestamp: +date } });
  await tap('Done');
}

/** Tells a view that it is as wide as the phone. */
export function layOut(view) {
  const nativeEvent = { layout: { x: 0, y: 0, ...SIZE } };
  fireEvent(view, 'layout', { nativeEvent });
}

export function willChooseFile(name, text) {
  const result = new File(Paths.cache, name);
  result.write(text);
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ result, canceled: false });
}

/** Taps a button, and gives the file that reaches the share sheet. */
export async function share(button) {
  shareAsync.mockClear();
  await tap(button);
  await until(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  return { name: file.name, mimeType, text: await file.text() };
}

export async function codeFor(email) {
  const { data: output } = await axios.get(process.env.SERVER_OUTPUT_URL, { responseType: 'text' });
  return output.match(`Sign-in code for ${email}: (\\d+)\n`)[1];
}

export const launch = () => render(<App />);

/** Launches the app of someone who is signed in, and goes straight to a screen. */
export async function launchAt(name, params) {
  launch();
  const home = await until(() => screen.UNSAFE_getByType(HomeScreen));
  await act(async () => home.props.navigation.navigate(name, params));
}
