const { withAndroidManifest } = require('expo/config-plugins');

const withAndroidAppFile = require('./withAndroidAppFile');

/** react-native-image-crop-picker asks for storage access up to Android 10, and never after. */
const LAST_STORAGE_PERMISSION_SDK = '29';

/** Removes INTERNET from releases, and the storage permissions from Android 11 and later. */
module.exports = function withMinimalPermissions(config) {
  config = withAndroidAppFile(config, 'src/release/AndroidManifest.xml');
  return withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission']) {
      if (attributes['android:name'].endsWith('_EXTERNAL_STORAGE')) {
        attributes['android:maxSdkVersion'] = LAST_STORAGE_PERMISSION_SDK;
      }
    }
    return modConfig;
  });
};
