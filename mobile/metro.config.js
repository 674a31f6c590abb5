const { getDefaultConfig } = require('expo/metro-config');

// Release builds for Android and iOS block cleartext HTTP. Localhost is for trying the web build.
const ALLOWED_API_URL = /^(https:\/\/[^\s/?#]+|http:\/\/(\w+\.)?localhost(:\d+)?)(\/[^\s?#]*)?$/;

module.exports = () => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!ALLOWED_API_URL.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's https:// URL, but it is "${apiUrl}".`,
    );
  }

  const config = getDefaultConfig(__dirname);
  // Babel inlines both settings, but Metro's cache key omits them: a rebuild would keep old values.
  config.cacheVersion = JSON.stringify([apiUrl, process.env.EXPO_PUBLIC_SENTRY_DSN]);
  return config;
};
