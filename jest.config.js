const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@rneui',
  '@scure',
  'expo',
  'p-limit',
  'p-timeout',
  'react-native',
  'yocto-queue',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,services}/**/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.js'],
    // This caller makes Babel compile the code as Metro does, with the React Compiler.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
    // Both entry points must resolve to the same copy of the library.
    moduleNameMapper: {
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src/index.ts',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a run also compiles the app.
  testTimeout: 600_000,
  workerIdleMemoryLimit: '1500MB',
};
