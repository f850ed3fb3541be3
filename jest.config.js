const shared = {
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Metro uses this package's source; its CommonJS build has no worklet closures.
    '^react-native-draggable-flatlist$':
      '<rootDir>/node_modules/react-native-draggable-flatlist/src/index.tsx',
    // The package's react-native export is an .mjs file, which Jest does not transform.
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
};

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify',
  'standard-navigation',
];

function createScreenProject(platform) {
  return {
    ...shared,
    displayName: platform,
    moduleNameMapper: {
      ...shared.moduleNameMapper,
      // Metro follows the browser field of this package; Jest does not.
      '^jszip$': '<rootDir>/node_modules/jszip/dist/jszip.min.js',
    },
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setupScreens.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
      setupFilesAfterEnv: ['<rootDir>/test/setupProperties.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
