const { listDependencies } = require('./listDependencies');
const { assertEmpty, runNodeScript } = require('./project');

/** The directories in which a package keeps each platform's native code. */
const SOURCE_DIRECTORIES = { android: ['android'], ios: ['ios', 'apple'] };

function runAutolinking(command, platform) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runNodeScript(require.resolve('expo/bin/autolinking'), args));
}

function listLinkedPackages(platform) {
  const { dependencies } = runAutolinking('react-native-config', platform);
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  return new Set([
    ...Object.keys(dependencies).filter((name) => dependencies[name].platforms[platform]),
    ...modules.map(({ packageName }) => packageName),
  ]);
}

function checkPlatform(platform) {
  const linkedPackages = listLinkedPackages(platform);
  const unlinkedPackages = listDependencies()
    .filter(({ fileNames }) =>
      SOURCE_DIRECTORIES[platform].some((name) => fileNames.includes(name)),
    )
    .map(({ name }) => name)
    .filter((name) => !linkedPackages.has(name));
  assertEmpty(unlinkedPackages, `These packages have ${platform} code that is not linked:`);
  return `${linkedPackages.size} packages on ${platform}`;
}

function checkAutolinking() {
  // Exits with an error when a native module is installed in two versions.
  runNodeScript(require.resolve('expo/bin/autolinking'), ['verify']);
  return ['android', 'ios'].map(checkPlatform).join(', ');
}

module.exports = { checkAutolinking };
