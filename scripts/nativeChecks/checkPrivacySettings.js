const fs = require('node:fs');
const path = require('node:path');

const { PROJECT_ROOT, assertEmpty, readProjectFile } = require('./project');

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const EXTRACTION_RULES = 'android/app/src/main/res/xml/data_extraction_rules.xml';
const APP_GRADLE = 'android/app/build.gradle';
const PRIVACY_MANIFEST = 'ios/Solalvo/PrivacyInfo.xcprivacy';

/** The signature picker needs these up to Android 10. */
const ALLOWED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const REQUIRED_SETTINGS = [
  [MAIN_MANIFEST, /android:allowBackup="false"/],
  [MAIN_MANIFEST, /android:dataExtractionRules="@xml\/data_extraction_rules"/],
  [MAIN_MANIFEST, /READ_EXTERNAL_STORAGE" android:maxSdkVersion="29"/],
  [MAIN_MANIFEST, /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="29"/],
  [EXTRACTION_RULES, /<cloud-backup>\s*<exclude domain="root"/],
  [EXTRACTION_RULES, /<device-transfer>\s*<exclude domain="root"/],
  [APP_GRADLE, /release \{\s*signingConfig signingConfigs\.release/],
  [APP_GRADLE, /"proguard-android-optimize\.txt"\), "release-rules\.pro"/],
  ['android/gradle.properties', /^android\.enableMinifyInReleaseBuilds=true$/m],
  ['android/app/release-rules.pro', /-assumenosideeffects class android\.util\.Log \{[^}]* d\(/],
  [PRIVACY_MANIFEST, /<key>NSPrivacyTracking<\/key>\s*<false\/>/],
  [PRIVACY_MANIFEST, /<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/],
  ['ios/Solalvo.xcodeproj/project.pbxproj', /PrivacyInfo\.xcprivacy in Resources/],
];

function listPermissions(manifestPath) {
  const elements = readProjectFile(manifestPath).match(/<uses-permission[^>]*>/g) ?? [];
  return elements.map((element) => ({
    name: element.match(/android:name="([^"]+)"/)[1],
    isRemoved: element.includes('tools:node="remove"'),
  }));
}

/** Covers the npm packages' manifests. Those of Maven libraries are merged only by Gradle. */
function listReleasePermissions() {
  const libraryManifests = Object.keys(JSON.parse(readProjectFile('package-lock.json')).packages)
    .map((packagePath) => path.join(packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(path.join(PROJECT_ROOT, manifestPath)));
  const appPermissions = [MAIN_MANIFEST, RELEASE_MANIFEST].flatMap(listPermissions);
  const removedNames = appPermissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);

  const permissions = [...appPermissions, ...libraryManifests.flatMap(listPermissions)];
  const names = new Set(permissions.map(({ name }) => name));
  return [...names].filter((name) => !removedNames.includes(name));
}

function checkPrivacySettings() {
  assertEmpty(
    listReleasePermissions().filter((name) => !ALLOWED_PERMISSIONS.includes(name)),
    'The Android release would ask for these permissions:',
  );
  assertEmpty(
    REQUIRED_SETTINGS.filter(([filePath, pattern]) => !pattern.test(readProjectFile(filePath))).map(
      ([filePath, pattern]) => `${filePath}: ${pattern}`,
    ),
    'These settings are missing:',
  );
  return 'no network permission, backup, debug log or debug key in a release';
}

module.exports = { checkPrivacySettings };
