const UNTRANSPILED = [
  '.*react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify',
  'uniwind',
  'sonner-native',
  'gifted-charts-core',
  'standard-navigation',
];

module.exports = {
  // On a cold cache, the first test that renders a route also compiles the whole app.
  testTimeout: 300_000,
  maxWorkers: 2,
  // The query cache keeps five-minute timers, which would hold a finished run open.
  forceExit: true,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup.js'],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/support/empty.js', '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`],
  })),
};
