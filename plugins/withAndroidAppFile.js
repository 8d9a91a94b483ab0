const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Copies plugins/android/`filePath` to android/app/`filePath`. */
module.exports = function withAndroidAppFile(config, filePath) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await fs.cp(
        path.join(__dirname, 'android', filePath),
        path.join(modConfig.modRequest.platformProjectRoot, 'app', filePath),
      );
      return modConfig;
    },
  ]);
};
