// Bundles the release entry point for iOS and Android, and compiles each bundle with Hermes.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const HERMES_BINARIES = {darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe'};
const HERMES_DIRECTORY = path.dirname(require.resolve('hermes-compiler/package.json'));
const EXCLUDED_SOURCE = /^(dev|testing|js\/platform\/web)\//;

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, {cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit']});
}

function checkBundledSources(sourceMapPath) {
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const excluded = sources.filter((source) => EXCLUDED_SOURCE.test(path.relative(ROOT_DIRECTORY, source)));
  if (excluded.length > 0) {
    throw new Error(`The release bundle contains excluded sources: ${excluded.join(', ')}`);
  }
}

function buildBundle(platform) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'dist/phone', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.mkdirSync(outputDirectory, {recursive: true});
  runCommand('react-native', [
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  checkBundledSources(`${bundlePath}.map`);
  const compilerPath = path.join(HERMES_DIRECTORY, 'hermesc', HERMES_BINARIES[process.platform]);
  runCommand(compilerPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(`${path.relative(ROOT_DIRECTORY, bytecodePath)}: ${fs.statSync(bytecodePath).size} bytes`);
}

if (!process.env.PLANA_SERVER_URL) {
  console.warn('PLANA_SERVER_URL is not set. The bundles will compile, but they will refuse to start.');
}
['ios', 'android'].forEach(buildBundle);
