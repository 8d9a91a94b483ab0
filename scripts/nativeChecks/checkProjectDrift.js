const fs = require('node:fs');
const path = require('node:path');

const { PROJECT_ROOT, assertEmpty, runExpo } = require('./project');

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
/** Building writes nothing here, so a file that prebuild does not generate is a leftover. */
const SOURCE_DIRECTORIES = ['android/app/src', 'ios/Solalvo'];
/** project.pbxproj has random ids and is edited by CocoaPods. Git ignores the other two. */
const IGNORED_PATH_PATTERN = /project\.pbxproj$|project\.xcworkspace|\.DS_Store$/;

function listFiles(root, directories) {
  return directories
    .flatMap((directory) =>
      fs
        .readdirSync(path.join(root, directory), { recursive: true })
        .map((filePath) => path.join(directory, filePath)),
    )
    .filter((filePath) => !IGNORED_PATH_PATTERN.test(filePath))
    .filter((filePath) => fs.statSync(path.join(root, filePath)).isFile());
}

function generateProjects(outputDirectory) {
  for (const inputPath of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, inputPath), path.join(outputDirectory, inputPath), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', outputDirectory, '--no-install']);
}

function haveSameContent(filePaths) {
  if (!filePaths.every((filePath) => fs.existsSync(filePath))) return false;
  const [first, second] = filePaths.map((filePath) => fs.readFileSync(filePath));
  return first.equals(second);
}

/** Generates the native projects in `outputDirectory` and compares the project's with them. */
function checkProjectDrift(outputDirectory) {
  generateProjects(outputDirectory);
  const filePaths = new Set([
    ...listFiles(outputDirectory, ['android', 'ios']),
    ...listFiles(PROJECT_ROOT, SOURCE_DIRECTORIES),
  ]);
  assertEmpty(
    [...filePaths].filter(
      (filePath) =>
        !haveSameContent([PROJECT_ROOT, outputDirectory].map((root) => path.join(root, filePath))),
    ),
    'These files differ from app.json and plugins/. Run `npm run prebuild:native`:',
  );
  return `${filePaths.size} files match their configuration`;
}

module.exports = { checkProjectDrift };
