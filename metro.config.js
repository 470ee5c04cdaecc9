const { resolve } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite's web build is WebAssembly, and the chart's base tiles come in packs.
config.resolver.assetExts.push('wasm', 'pack');

// Metro caches modules with the settings already written in, so a build could get an earlier build's server.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_SUPABASE_'));
config.cacheVersion = JSON.stringify(settings.sort());

// Without this setting, tsconfig.json's paths lead to the adapter that sells nothing.
const billingAdapter = process.env.BILLING_ADAPTER?.trim();
if (billingAdapter) {
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(
      context,
      name === '@billing-adapter' ? resolve(__dirname, billingAdapter) : name,
      platform,
    );
}

module.exports = config;
