// Jest runs the app as each phone would, with the side of src/platform that the browser tests never load.
const onPhone = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/native'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native/support/nativeModules.js'],
  transformIgnorePatterns: [
    '/node_modules/(?!(jest-)?(@?react-native|@?expo|@react-navigation|@shopify|@formatjs|standard-navigation|uuid))',
    '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
  ],
  // React Native's own networking is not there, so requests go by way of Node's.
  moduleNameMapper: { '^axios$': 'axios/dist/node/axios.cjs' },
});

export default {
  projects: ['ios', 'android'].map(onPhone),
  globalSetup: '<rootDir>/test/native/support/startServer.cjs',
  globalTeardown: '<rootDir>/test/native/support/stopServer.cjs',
  testTimeout: 180_000,
};
