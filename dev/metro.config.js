const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

/** Resolves a module as a browser bundler would, with react-native-web as react-native. */
function resolveForBrowser(context, moduleName) {
  return context.resolveRequest(
    {
      ...context,
      mainFields: ['browser', 'module', 'main'],
      preferNativePlatform: false,
      // ES module builds can use import.meta, which a Metro bundle cannot.
      isESMImport: false,
      unstable_conditionNames: ['browser'],
    },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    'web',
  );
}

// One Metro server builds for phones and for the browser preview.
module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: [...phoneConfig.resolver.platforms, 'web'],
    resolveRequest: (context, moduleName, platform) =>
      platform === 'web'
        ? resolveForBrowser(context, moduleName)
        : context.resolveRequest(context, moduleName, platform),
  },
});
