import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { refreshTokenStore } from '../../src/platform/secrets';
import { SignInScreen } from '../../src/screens/account/SignInScreen';
import { THEMES } from '../../src/theme/themes';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: process.env.SERVER_URL } } }));
configure({ asyncUtilTimeout: 30_000 });

const BUILT_IN = process.env.SERVER_URL;
const OTHER = BUILT_IN.replace('127.0.0.1', 'localhost');

const openSignIn = () =>
  render(
    <QueryClientProvider client={new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })}>
      <PaperProvider theme={THEMES.light}>
        <SignInScreen />
      </PaperProvider>
    </QueryClientProvider>,
  );

function connectTo(address) {
  fireEvent.changeText(screen.getByLabelText('Server address'), address);
  fireEvent.press(screen.getByText('Connect'));
}

test('in Expo Go, sign-in offers a code and says why there are no passkeys', async () => {
  openSignIn();
  await screen.findByText(/They do not work in Expo Go/);
  expect(screen.getByText('Send me a code')).toBeOnTheScreen();
});

test('a phone starts with the server it was built for, and can be moved to another', async () => {
  openSignIn();
  await screen.findByText(`Server: ${BUILT_IN}`);
  fireEvent.press(screen.getByText('Change'));
  connectTo('our server');
  await screen.findByText('Enter an address such as stock.example.com');
  connectTo(`${OTHER.replace('http://', '')}/app/home`);
  await screen.findByText(`Server: ${OTHER}`);
});

test('the keychain gives a token only for the server that issued it', async () => {
  await refreshTokenStore.write(BUILT_IN, 'token');
  expect(await refreshTokenStore.read(OTHER)).toBeNull();
  expect(await refreshTokenStore.read(BUILT_IN)).toBe('token');
});
