import assert from 'node:assert/strict';
import {readdirSync, readFileSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {reactNative} from './commands.mjs';

const ON_BOTH = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@react-native-vector-icons/material-design-icons',
  '@sentry/react-native',
  'react-native-gesture-handler',
  'react-native-html-to-pdf',
  'react-native-iap',
  'react-native-localize',
  'react-native-nitro-modules',
  'react-native-safe-area-context',
  'react-native-screens',
];

export const NATIVE_LIBRARIES = {
  android: [...ON_BOTH, 'react-native-share'],
  ios: [...ON_BOTH, 'react-native-blob-util'],
};

export const checkAutolinking = platform => {
  const {dependencies, project} = JSON.parse(reactNative('config'));
  assert.ok(project[platform], `The ${platform} project was not found`);
  assert.deepEqual(
    Object.keys(dependencies)
      .filter(name => dependencies[name].platforms[platform])
      .sort(),
    [...NATIVE_LIBRARIES[platform]].sort(),
  );
};

const specName = library =>
  JSON.parse(readFileSync(`node_modules/${library}/package.json`, 'utf8'))
    .codegenConfig?.name;

export const checkCodegen = platform => {
  const folder = `build/codegen/${platform}`;
  rmSync(folder, {recursive: true, force: true});
  reactNative('codegen', '--platform', platform, '--outputPath', folder);

  const files = readdirSync(folder, {recursive: true}).map(file =>
    join('/', file),
  );
  for (const spec of NATIVE_LIBRARIES[platform].map(specName).filter(Boolean)) {
    assert.ok(
      files.some(file => file.endsWith(join('/', `${spec}.h`))),
      `Codegen wrote no ${spec}.h`,
    );
  }
};
