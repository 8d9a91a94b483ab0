const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../..');

function readProjectFile(filePath) {
  return fs.readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8');
}

/** Returns the script's stdout. Throws an error that holds its stderr when it fails. */
function runNodeScript(scriptPath, args) {
  return execFileSync(process.execPath, [scriptPath, ...args], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

function runExpo(args) {
  return runNodeScript('scripts/runExpo.js', args);
}

function assertEmpty(items, message) {
  if (items.length > 0) throw new Error([message, ...items].join('\n  '));
}

module.exports = { PROJECT_ROOT, assertEmpty, readProjectFile, runExpo, runNodeScript };
