import assert from 'node:assert/strict';
import {existsSync, readFileSync} from 'node:fs';
import {NATIVE_LIBRARIES} from './checkLinking.mjs';
import {withReleaseSettings, XCODE_PROJECT} from './xcodeSettings.mjs';

const MANIFEST = 'src/main/AndroidManifest.xml';
const PDF_MODULE =
  'node_modules/react-native-html-to-pdf/android/src/main/java/com/htmltopdf/HtmlToPdfModule.kt';

const textOf = path => readFileSync(path, 'utf8');
const permissionTags = path =>
  textOf(path).match(/<uses-permission[^>]*>/g) ?? [];
const permissionName = tag => tag.match(/android:name="([^"]+)"/)[1];

// Sees the npm packages' manifests only. Gradle also merges those from Maven.
const checkPermissions = () => {
  const tags = [
    `android/app/${MANIFEST}`,
    ...NATIVE_LIBRARIES.android.map(
      library => `node_modules/${library}/android/${MANIFEST}`,
    ),
  ]
    .filter(existsSync)
    .flatMap(permissionTags);
  const permissions = new Set(tags.map(permissionName));
  tags
    .filter(tag => tag.includes('tools:node="remove"'))
    .forEach(tag => permissions.delete(permissionName(tag)));

  assert.deepEqual([...permissions].sort(), [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'com.android.vending.BILLING',
  ]);
};

const projectChecks = {
  android: () => {
    checkPermissions();
    assert.ok(
      !textOf(PDF_MODULE).includes('$options'),
      'html-to-pdf still logs the sheet. Run `npm run postinstall`.',
    );
  },
  ios: () => {
    const project = textOf(XCODE_PROJECT);
    assert.ok(
      project === withReleaseSettings(project),
      'The Xcode project differs from release.json. Run `npm run configure:ios`.',
    );
  },
};

export const checkProject = platform => projectChecks[platform]();
