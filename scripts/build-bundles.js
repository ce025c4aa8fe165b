// Builds the Android and iOS release bundles into build/, compiles them to Hermes bytecode, and
// exits with status 1 if either fails a check in find-bundle-violations.js.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { findBundleViolations } = require('./find-bundle-violations');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const REACT_NATIVE_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');
const HERMESC_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/hermes-compiler/hermesc');
const HERMESC_BY_HOST_PLATFORM = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/**
 * @param {string} executablePath
 * @param {string[]} commandArguments
 */
function runCommand(executablePath, commandArguments) {
  execFileSync(executablePath, commandArguments, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
}

/**
 * Metro writes an index source map, with one section for each module.
 * @param {string} sourceMapPath
 * @returns {string[]} POSIX paths relative to the project root.
 */
function readSourcePaths(sourceMapPath) {
  const { sections } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return sections
    .flatMap((section) => section.map.sources)
    .map((source) => path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'));
}

/**
 * Passes Metro and hermesc the options of React Native's Gradle release build.
 * @param {'android' | 'ios'} platform
 * @returns {import('./find-bundle-violations').BundleSummary}
 */
function buildBundle(platform) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = path.join(outputDirectory, 'index.js.map');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    REACT_NATIVE_CLI_PATH,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(path.join(HERMESC_DIRECTORY, HERMESC_BY_HOST_PLATFORM[process.platform]), [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  return {
    sourcePaths: readSourcePaths(sourceMapPath),
    bytecodeBytes: fs.statSync(bytecodePath).size,
  };
}

for (const platform of ['android', 'ios']) {
  const bundle = buildBundle(platform);
  const sizeMegabytes = (bundle.bytecodeBytes / 1_000_000).toFixed(2);
  console.log(`${platform}: ${bundle.sourcePaths.length} modules, ${sizeMegabytes} MB of bytecode`);

  for (const violation of findBundleViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
