// A family server on a home network may use plain HTTP, which an Android release build refuses. Android
// cannot allow it by address range, so parseServerAddress is what keeps it to private addresses.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:usesCleartextTraffic'] =
      'true';
    return mod;
  });
