// Writes the licences of the fonts and of every npm package in the phone app, for its Licences screen.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { writeBundle } = require('./nativeChecks/checkBundle');
const { listDependencies } = require('./nativeChecks/listDependencies');
const { PROJECT_ROOT, readProjectFile } = require('./nativeChecks/project');

const OUTPUT_PATH = path.join(PROJECT_ROOT, 'src/screens/licences/licences.json');
const PACKAGE_DIRECTORY_PATTERN = /(node_modules\/(@[^/]+\/)?[^/]+\/)+/;
/** These have no licence file. They are parts of React Native, whose licence is listed. */
const REACT_NATIVE_PART_PATTERN = /\/(@react-native|metro-runtime)\//;

const FONTS = [
  { name: 'Bricolage Grotesque', licencePath: 'assets/fonts/BricolageGrotesque-OFL.txt' },
  { name: 'Inter', licencePath: 'assets/fonts/Inter-OFL.txt' },
];

/** Joins hard-wrapped lines and drops ruled ones, so that the text fits a narrow screen. */
function readParagraphs(licencePath) {
  return readProjectFile(licencePath)
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

function readPackageLicence(directory) {
  const { name, license, licenses } = JSON.parse(readProjectFile(`${directory}package.json`));
  const fileName = fs
    .readdirSync(path.join(PROJECT_ROOT, directory))
    .find((candidateName) => /^licen[cs]e/i.test(candidateName));
  if (!fileName) throw new Error(`Package "${name}" has no licence file.`);
  const spdxId = license ?? licenses[0].type;
  return { name, spdxId, paragraphs: readParagraphs(`${directory}${fileName}`) };
}

function listBundledModules() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'solalvo-licences-'));
  try {
    return ['android', 'ios'].flatMap((platform) =>
      writeBundle(platform, path.join(outputDirectory, platform)),
    );
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

/** A direct dependency can be native code only, which no bundle shows. */
function listPackageDirectories() {
  const directories = new Set([
    ...listBundledModules().flatMap((file) => file.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []),
    ...listDependencies().map(({ name }) => `node_modules/${name}/`),
  ]);
  return [...directories].filter((directory) => !REACT_NATIVE_PART_PATTERN.test(directory));
}

const fontLicences = FONTS.map(({ name, licencePath }) => ({
  name,
  spdxId: 'OFL-1.1',
  paragraphs: readParagraphs(licencePath),
}));
// Two versions of one package get one entry.
const packageLicences = listPackageDirectories()
  .map(readPackageLicence)
  .sort((first, second) => first.name.localeCompare(second.name, 'en'))
  .filter(({ name }, index, licences) => name !== licences[index - 1]?.name);

fs.writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify([...fontLicences, ...packageLicences], null, 2)}\n`,
);
