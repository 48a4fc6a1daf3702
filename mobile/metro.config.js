const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');
const { withLateSharedScript } = require('./plugins/late-shared-script');

const config = getDefaultConfig(__dirname);

// These are written into the bundle, yet Metro's cache would outlive a change to them.
config.cacheVersion = JSON.stringify([getConfig(__dirname).exp, process.env.EXPO_PUBLIC_API_URL]);

// A module runs when it is first used, so launch pays only for what Home needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The same icons as plain SVG elements, which a browser draws in a fraction of the time.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    platform === 'web' ? name.replace(/^lucide-react-native\//, 'lucide-react/') : name,
    platform,
  );

// The browser's QR decoder ships with the web app.
config.resolver.assetExts.push('wasm');

config.serializer.customSerializer = withLateSharedScript(config.serializer.customSerializer);

module.exports = config;
