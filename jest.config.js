const preset = require('jest-expo/jest-preset');

/** Packages that ship only ES modules, untranspiled source or fonts. */
const TO_TRANSFORM = 'p-limit|yocto-queue|mana-font|@gorhom|@shopify/flash-list';

const shared = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(.pnpm|', `(.pnpm|${TO_TRANSFORM}|`),
  ),
};
const aliases = { '^@/(.*)$': '<rootDir>/src/$1', '^~/(.*)$': '<rootDir>/$1' };

module.exports = {
  testTimeout: 120000,
  collectCoverageFrom: ['src/domain/**/*.ts'],
  coverageReporters: ['text-summary'],
  coverageThreshold: { global: { branches: 90, functions: 90, lines: 90, statements: 90 } },
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      moduleNameMapper: aliases,
    },
    {
      ...shared,
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      // The sheet's source is the build that Metro bundles.
      moduleNameMapper: { ...aliases, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
      globalSetup: '<rootDir>/test/support/compileCss.js',
      setupFilesAfterEnv: ['<rootDir>/test/support/setupScreens.ts'],
    },
  ],
};
