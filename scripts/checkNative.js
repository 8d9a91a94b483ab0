// Checks all that can be checked of the phone builds without the Android SDK or Xcode.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { checkAutolinking } = require('./nativeChecks/checkAutolinking');
const { checkBundle } = require('./nativeChecks/checkBundle');
const { checkCodegen } = require('./nativeChecks/checkCodegen');
const { checkPrivacySettings } = require('./nativeChecks/checkPrivacySettings');
const { checkProjectDrift } = require('./nativeChecks/checkProjectDrift');

/** Each check gets an empty directory for its output, and returns a summary or throws. */
const CHECKS = {
  projects: checkProjectDrift,
  privacy: checkPrivacySettings,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'android-bundle': (outputDirectory) => checkBundle('android', outputDirectory),
  'ios-bundle': (outputDirectory) => checkBundle('ios', outputDirectory),
};

function runCheck(name) {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'solalvo-check-'));
  try {
    if (!(name in CHECKS)) throw new Error(`Use one of: ${Object.keys(CHECKS).join(', ')}.`);
    console.log(`PASS ${name}: ${CHECKS[name](outputDirectory)}`);
  } catch (error) {
    console.error(`FAIL ${name}: ${error.message}`);
    process.exitCode = 1;
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

const requestedNames = process.argv.slice(2);
for (const name of requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS)) runCheck(name);
