// Validates autolinking and the release bundles without Xcode or the Android SDK.
const assert = require('node:assert/strict');
const {execFile} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {promisify} = require('node:util');
const logins = require('../dev/logins.json');
const {dependencies} = require('../package.json');

process.chdir(path.join(__dirname, '..'));

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = '.cache/phone-bundles';
const HOST_OS = {linux: 'linux64', darwin: 'osx', win32: 'win64'}[process.platform];
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HOST_OS}-bin/hermesc`;
const SERVER_URL = 'https://leadline.example.com';

const readTextFile = file => fs.readFileSync(file, 'utf8');
const runCommand = (command, args) =>
  promisify(execFile)(command, args, {env: {...process.env, LEADLINE_SERVER_URL: SERVER_URL}});
const runReactNativeCli = (...args) =>
  runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);

function hasNativeCode(packageName) {
  const packageDirectory = `node_modules/${packageName}`;
  return (
    fs.existsSync(`${packageDirectory}/android/build.gradle`) ||
    fs.readdirSync(packageDirectory).some(file => file.endsWith('.podspec'))
  );
}

function readManifestPermissions(moduleDirectory) {
  const manifestPath = `${moduleDirectory}/src/main/AndroidManifest.xml`;
  if (!fs.existsSync(manifestPath)) {
    return [];
  }
  return readTextFile(manifestPath).match(/android\.permission\.\w+/g) ?? [];
}

async function checkNativeLibraries() {
  const linkedLibraries = JSON.parse((await runReactNativeCli('config')).stdout).dependencies;
  const nativeLibraries = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  const declaredPermissions = readManifestPermissions('android/app');

  for (const name of nativeLibraries) {
    for (const platform of PLATFORMS) {
      assert(
        linkedLibraries[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}`,
      );
    }
    for (const permission of readManifestPermissions(`node_modules/${name}/android`)) {
      assert(
        declaredPermissions.includes(permission),
        `${name} adds ${permission}: declare or remove it in AndroidManifest.xml`,
      );
    }
  }
  console.log(`Autolinking finds ${nativeLibraries.length} native libraries on both platforms`);
}

async function checkBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  // Gradle and Xcode also pass --minify=false when Hermes is enabled.
  await runReactNativeCli(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--max-workers=1',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );

  const sourceMap = JSON.parse(readTextFile(`${bundlePath}.map`));
  const sources = sourceMap.sources.map(file => path.relative('.', file));
  assert(sources.includes('App.tsx'), `The ${platform} source map does not list App.tsx`);
  const toolingSources = sources.filter(file => /^(dev|test|bench)[/\\]|\.test\.tsx?$/.test(file));
  assert(
    toolingSources.length === 0,
    `The ${platform} bundle contains ${toolingSources.join(', ')}`,
  );

  const code = readTextFile(bundlePath);
  assert(code.includes(SERVER_URL), `The ${platform} bundle does not contain LEADLINE_SERVER_URL`);
  for (const {email, password} of logins) {
    assert(
      !code.includes(email) && !code.includes(password),
      `The ${platform} bundle contains the test login ${email}`,
    );
  }

  await runCommand(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  const megabytes = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${megabytes} MB of Hermes bytecode`);
}

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const check of [checkNativeLibraries(), ...PLATFORMS.map(checkBundle)]) {
  check.catch(error => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
