const fs = require('node:fs');
const path = require('node:path');

const { PROJECT_ROOT, readProjectFile } = require('./project');

/** Returns the name, top-level file names and codegen configuration of each direct dependency. */
function listDependencies() {
  const { dependencies } = JSON.parse(readProjectFile('package.json'));
  return Object.keys(dependencies).map((name) => ({
    name,
    fileNames: fs.readdirSync(path.join(PROJECT_ROOT, 'node_modules', name)),
    codegenConfig: JSON.parse(readProjectFile(`node_modules/${name}/package.json`)).codegenConfig,
  }));
}

module.exports = { listDependencies };
