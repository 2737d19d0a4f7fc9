const DEV_AND_TEST_IMPORTS = {
  group: ['@dev/*', '@test/*', '**/dev/*', '**/test/*', 'react-native-web'],
  message: 'Release code does not import development or test code.',
};
const NATIVE_IMPORTS = {
  group: [
    '@platform/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@sentry/*',
    'react-native-background-fetch',
    'react-native-device-info',
    'react-native-google-mobile-ads',
    'react-native-keychain',
    'react-native-share',
    'react-native-webview',
  ],
  message: 'Only entry points import native services. Use useServices().',
};
const SCREEN_IMPORTS = {
  group: ['@screens/*'],
  message: 'Only navigation imports screens. Move shared code out of them.',
};

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.*'],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  ignorePatterns: ['/build/', '/server/', '/src/api/schema.ts'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'react-native/no-inline-styles': 'error',
  },
  overrides: [
    restrictImports(
      ['src/**'],
      [DEV_AND_TEST_IMPORTS, NATIVE_IMPORTS, SCREEN_IMPORTS],
    ),
    restrictImports(
      ['src/navigation/**'],
      [DEV_AND_TEST_IMPORTS, NATIVE_IMPORTS],
    ),
    restrictImports(['index.js', 'src/platform/**'], [DEV_AND_TEST_IMPORTS]),
    {files: ['test/**'], env: {jest: true}},
  ],
};
