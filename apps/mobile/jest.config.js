const preset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = [
  '@noble',
  '@scure',
  '@shopify/flash-list',
  'lucide-react-native',
  'mrz',
  'yaml',
];
const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['<rootDir>/src/testing/mockNativeModules.ts'],
  transform: {
    '\\.mjs$': preset.transform['\\.[jt]sx?$'],
    '\\.onnx$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ...otherPatterns,
  ],
  clearMocks: true,
  // A worker's heap grows with each test file, and a large one cannot exit within Jest's 500 ms.
  workerIdleMemoryLimit: '300MB',
  // The first test of a file also pays for transforming lazily loaded modules.
  testTimeout: 120_000,
};
