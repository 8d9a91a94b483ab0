const withAppGradleReplacement = require('./withAppGradleReplacement');

// Without the variables, debug builds work and Gradle refuses to package a release.
const RELEASE_SIGNING_CONFIG = `signingConfigs {
        release {
            def keystorePath = System.getenv('SOLALVO_KEYSTORE_PATH')
            storeFile = keystorePath ? file(keystorePath) : null
            storePassword = System.getenv('SOLALVO_KEYSTORE_PASSWORD')
            keyAlias = System.getenv('SOLALVO_KEY_ALIAS')
            keyPassword = System.getenv('SOLALVO_KEY_PASSWORD')
        }`;

/** Signs releases with a key from the environment. Expo's template uses its public debug key. */
module.exports = function withReleaseSigning(config) {
  config = withAppGradleReplacement(config, {
    pattern: /signingConfigs \{/,
    replacement: RELEASE_SIGNING_CONFIG,
  });
  return withAppGradleReplacement(config, {
    pattern: /(release \{)(?:\s*\/\/.*)*(\s*)signingConfig signingConfigs\.debug/,
    replacement: '$1$2signingConfig signingConfigs.release',
  });
};
