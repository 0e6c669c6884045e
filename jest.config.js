const transformIgnorePatterns = [
  'node_modules/(?!(react-native|@react-native|@react-navigation|@shopify|react-redux|@reduxjs|immer|nanoid|react-error-boundary|fast-check|pure-rand|uqr))',
];

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/unit/seedPropertyTests.ts'],
      transformIgnorePatterns,
    },
    {
      displayName: 'components',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/unit/**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/unit/seedPropertyTests.ts',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/unit/setUpReanimated.ts'],
      transformIgnorePatterns,
    },
  ],
};
