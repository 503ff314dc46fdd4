// Jest runs the phone's side of src/platform, which the browser tests never load.
export default {
  preset: 'jest-expo',
  roots: ['<rootDir>/test/native'],
  globalSetup: '<rootDir>/test/native/startServer.cjs',
  globalTeardown: '<rootDir>/test/native/stopServer.cjs',
  testTimeout: 120_000,
  transformIgnorePatterns: [
    '/node_modules/(?!(jest-)?(@?react-native|@?expo|@react-navigation|@shopify|standard-navigation|uuid))',
  ],
  // React Native's own networking is not there, so requests go by way of Node's.
  moduleNameMapper: { '^axios$': 'axios/dist/node/axios.cjs' },
};
