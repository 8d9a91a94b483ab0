const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { PROJECT_ROOT, assertEmpty, runExpo } = require('./project');

const MAX_BYTECODE_BYTES = 5_000_000;
const FORBIDDEN_MODULE_PATTERN =
  /^\/(dev|test|e2e)\/|node_modules\/(react-native-web|react-dom|sql\.js)\//;
const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Bundles as Gradle and Xcode do. Returns the modules' paths, such as `/src/App.tsx`. */
function writeBundle(platform, bundlePath) {
  const sourceMapPath = `${bundlePath}.map`;
  runExpo([
    'export:embed',
    `--platform=${platform}`,
    '--entry-file=index.ts',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return sources;
}

/** Compiles with the flags of both release builds. Returns the bytecode's size in bytes. */
function compileBytecode(bundlePath) {
  const hermescDirectory = path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc');
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(path.join(hermescDirectory, HERMESC_PATHS[process.platform]), [
    '-O',
    '-w',
    '-output-source-map',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return fs.statSync(bytecodePath).size;
}

function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const modulePaths = writeBundle(platform, bundlePath);
  // Proves that the paths have the form that FORBIDDEN_MODULE_PATTERN expects.
  if (!modulePaths.includes('/src/App.tsx')) throw new Error('The source map lacks /src/App.tsx.');
  assertEmpty(
    modulePaths.filter((modulePath) => FORBIDDEN_MODULE_PATTERN.test(modulePath)),
    'The bundle contains preview or test modules:',
  );

  const byteCount = compileBytecode(bundlePath);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`The bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}.`);
  }
  return `${modulePaths.length} modules, ${(byteCount / 1e6).toFixed(2)} MB of bytecode`;
}

module.exports = { checkBundle, writeBundle };
