import assert from 'node:assert/strict';
import {mkdirSync, readFileSync, rmSync} from 'node:fs';
import {relative} from 'node:path';
import {NATIVE_LIBRARIES} from './checkLinking.mjs';
import {reactNative, run} from './commands.mjs';

const BUNDLE_NAMES = {android: 'index.android.bundle', ios: 'main.jsbundle'};
const HERMESC_FOLDERS = {darwin: 'osx-bin', linux: 'linux64-bin'};

const NEVER_RELEASED = [
  /^src\/services\/localBilling\.js$/,
  /^src\/.*\.web\.js$/,
  /^(web|__tests__)\//,
  /^node_modules\/(react-native-web|react-dom)\//,
];

const modulesIn = sourceMap =>
  JSON.parse(readFileSync(sourceMap, 'utf8')).sources.map(source =>
    relative('.', source),
  );

// Importing a library that is not linked would crash the app.
const unlinkedLibraries = platform =>
  Object.values(NATIVE_LIBRARIES)
    .flat()
    .filter(library => !NATIVE_LIBRARIES[platform].includes(library));

export const checkReleaseBundle = platform => {
  const folder = `build/${platform}`;
  const bundle = `${folder}/${BUNDLE_NAMES[platform]}`;
  rmSync(folder, {recursive: true, force: true});
  mkdirSync(folder, {recursive: true});
  reactNative(
    'bundle',
    ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', 'index.js', '--assets-dest', folder],
    ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
  );

  const modules = modulesIn(`${bundle}.map`);
  assert.ok(
    modules.includes('src/services/storeBilling.js'),
    "The bundle lacks the store's Billing",
  );
  const unlinked = unlinkedLibraries(platform);
  const strays = modules.filter(
    path =>
      NEVER_RELEASED.some(pattern => pattern.test(path)) ||
      unlinked.some(library => path.startsWith(`node_modules/${library}/`)),
  );
  assert.deepEqual(strays, []);

  run(
    `node_modules/hermes-compiler/hermesc/${HERMESC_FOLDERS[process.platform]}/hermesc`,
    ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle],
  );
};
