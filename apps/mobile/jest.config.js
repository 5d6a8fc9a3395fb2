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
  testTimeout: 120_000,
  maxWorkers: 2,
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
