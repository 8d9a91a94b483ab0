const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidAppFile = require('./withAndroidAppFile');

/** From Android 12, `allowBackup="false"` no longer stops the transfer of data to a new phone. */
module.exports = function withDataExtractionRules(config) {
  config = withAndroidAppFile(config, 'src/main/res/xml/data_extraction_rules.xml');
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
