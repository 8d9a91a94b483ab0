const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

function assignColors(modConfig, colors) {
  for (const [name, value] of Object.entries(colors)) {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, { name, value });
  }
  return modConfig;
}

/**
 * Colours what Android draws itself, in both themes: `accent` for the date dialog, the text cursor
 * and the selection handles, and `background` for the window behind the screens.
 */
module.exports = function withAndroidThemeColors(config, { light, dark }) {
  config = withAndroidColors(config, (modConfig) => assignColors(modConfig, light));
  config = withAndroidColorsNight(config, (modConfig) => assignColors(modConfig, dark));
  return withAndroidStyles(config, (modConfig) => {
    const attributes = {
      colorAccent: '@color/accent',
      'android:windowBackground': '@color/background',
    };
    for (const [name, value] of Object.entries(attributes)) {
      modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
        add: true,
        parent: Styles.getAppThemeGroup(),
        name,
        value,
      });
    }
    return modConfig;
  });
};
