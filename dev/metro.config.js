require('../scripts/polyfill-node-20');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** React Native and its asset registry become react-native-web. No other module is replaced. */
const WEB_MODULES = {
  'react-native': 'react-native-web',
  'react-native/asset-registry': 'react-native-web/asset-registry',
  'react-native/Libraries/Image/AssetRegistry': 'react-native-web/asset-registry',
};

function resolveRequest(context, moduleName, platform) {
  const webContext = { ...context, preferNativePlatform: false };
  return context.resolveRequest(webContext, WEB_MODULES[moduleName] ?? moduleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(path.dirname(__dirname)), {
  // A bundling error reaches the caller in the HTTP response.
  reporter: { update() {} },
  resolver: {
    platforms: ['web'],
    resolveRequest,
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
  },
  // The browser needs none of React Native's start-up modules.
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
});
