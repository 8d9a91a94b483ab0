const fs = require('node:fs');
const path = require('node:path');

const { listDependencies } = require('./listDependencies');
const { assertEmpty, runNodeScript } = require('./project');

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

function checkCodegen(outputDirectory) {
  const specNames = listDependencies().flatMap(({ codegenConfig }) => codegenConfig?.name ?? []);

  for (const platform of ['android', 'ios']) {
    const platformDirectory = path.join(outputDirectory, platform);
    runNodeScript(CODEGEN_SCRIPT, ['-p', '.', '-t', platform, '-o', platformDirectory]);
    const outputPaths = fs.readdirSync(platformDirectory, { recursive: true });
    assertEmpty(
      specNames.filter((name) => !outputPaths.some((outputPath) => outputPath.includes(name))),
      `Codegen wrote no ${platform} file for these specs:`,
    );
  }
  return `${specNames.length} specs on both platforms`;
}

module.exports = { checkCodegen };
