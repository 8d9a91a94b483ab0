const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Returns CHROMIUM_PATH or else the first Chromium on PATH, or undefined if no such file exists. */
function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : directories.flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
      );
  return candidatePaths.find((candidatePath) => fs.existsSync(candidatePath));
}

module.exports = { findChromium };
