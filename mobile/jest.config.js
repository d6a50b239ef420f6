const { buildMapPage } = require('./scripts/buildMapPage');

buildMapPage();

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@formatjs',
  'color',
  'uuid',
];

module.exports = {
  globalSetup: './test/startSampleServer.js',
  globalTeardown: './test/stopSampleServer.js',
  // The first render in each file transpiles React Native.
  testTimeout: 240_000,
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.jsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/nativeMocks.js'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    // Node's HTTP adapter lets screens call the real server.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
  })),
};
