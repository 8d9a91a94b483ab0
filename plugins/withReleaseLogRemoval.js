const withAndroidAppFile = require('./withAndroidAppFile');
const withAppGradleReplacement = require('./withAppGradleReplacement');

/**
 * Has R8 remove debug logging from releases: react-native-html-to-pdf logs each report's HTML.
 * The template's proguard-android.txt sets -dontoptimize, under which R8 removes no call.
 */
module.exports = function withReleaseLogRemoval(config) {
  config = withAndroidAppFile(config, 'release-rules.pro');
  return withAppGradleReplacement(config, {
    pattern: /getDefaultProguardFile\("proguard-android\.txt"\)/,
    replacement: 'getDefaultProguardFile("proguard-android-optimize.txt"), "release-rules.pro"',
  });
};
