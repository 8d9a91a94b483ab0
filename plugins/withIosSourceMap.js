const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const SOURCE_MAP_SETTING = `
# Keeps the bytecode's debug information out of the app, as Gradle does by default.
export SOURCEMAP_FILE="$PROJECT_DIR/build/main.jsbundle.map"
`;

/** Has a release write a source map, which makes its bytecode about a fifth smaller. */
module.exports = function withIosSourceMap(config) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const environmentPath = path.join(modConfig.modRequest.platformProjectRoot, '.xcode.env');
      await fs.appendFile(environmentPath, SOURCE_MAP_SETTING);
      return modConfig;
    },
  ]);
};
