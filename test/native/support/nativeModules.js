// Stand-ins for the native modules that jest-expo leaves empty. Where a library has its own, that is used.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

for (const dialog of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
  require('react-native').NativeModules[`RNC${dialog}Picker`] = {};

jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [{ granted: true }],
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// The "PDF" holds the page that it was made from.
jest.mock('expo-print', () => ({
  async printToFileAsync({ html }) {
    const { File, Paths } = require('expo-file-system');
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(html);
    return { uri: file.uri };
  },
}));

// Nothing is laid out here. This is the half of FlashList's own jestSetup that works in 2.0.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(740),
    measureFirstChildLayout: sized(740),
    measureItemLayout: sized(100),
  };
});

// Hermes has none of these, so a library that needs one fails here too.
delete Array.prototype.toSorted;
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
])
  delete Intl[name];

// Loading the app blocks Node for so long that it would reuse a connection that the server has since closed.
require('node:http').globalAgent.keepAlive = false;
