const { availableParallelism } = require('node:os');

// These packages publish only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  'sonner-native',
  '@shopify/flash-list',
  '@gorhom',
  'd3-',
  'internmap',
];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests'],
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // The first screen test of a run with a cold cache transforms React Native.
  testTimeout: 180_000,
  // The default leaves one core unused, which is half of a 2-core machine.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    createProject('ios', ['<rootDir>/tests/**/*.test.ts?(x)']),
    createProject('android', ['<rootDir>/tests/native/*.test.ts?(x)']),
  ],
};
