const { withAppBuildGradle } = require('expo/config-plugins');

/** Edits android/app/build.gradle. Throws when Expo's template no longer contains `pattern`. */
module.exports = function withAppGradleReplacement(config, { pattern, replacement }) {
  return withAppBuildGradle(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!pattern.test(contents)) throw new Error(`app/build.gradle has no match for ${pattern}.`);
    modConfig.modResults.contents = contents.replace(pattern, replacement);
    return modConfig;
  });
};
