import expoPreset from 'jest-expo/jest-preset.js';

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const [transformer, babelOptions] = expoPreset.transform[SCRIPT_PATTERN];

const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@exodus/bytes',
  'nanoid',
];

const sharedConfig = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGE_PREFIXES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['/dist/'],
};

export default {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/tests/e2e/', '<rootDir>/tests/services/'],
      transform: { [SCRIPT_PATTERN]: [transformer, babelOptions] },
      setupFiles: ['<rootDir>/tests/support/setUpTextDecoder.js'],
    },
    {
      ...sharedConfig,
      displayName: 'native',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      // Metro bundles this source. The CommonJS build has gesture callbacks that are not worklets.
      moduleNameMapper: {
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      testMatch: ['<rootDir>/tests/**/*.test.jsx', '<rootDir>/tests/services/**/*.test.js'],
      // The React Compiler is on, as in the release, so that render counts are representative.
      transform: {
        [SCRIPT_PATTERN]: [
          transformer,
          { ...babelOptions, caller: { ...babelOptions.caller, supportsReactCompiler: true } },
        ],
      },
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/tests/support/setUpTextDecoder.js',
      ],
      setupFilesAfterEnv: [
        '<rootDir>/tests/support/setUpNativeMocks.js',
        '<rootDir>/tests/support/app/consoleGuard.js',
      ],
    },
  ],
};
