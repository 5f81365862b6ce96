// Copies the app's id and version from release.json into the Xcode project.
import {readFileSync, writeFileSync} from 'node:fs';
import {withReleaseSettings, XCODE_PROJECT} from './native/xcodeSettings.mjs';

writeFileSync(
  XCODE_PROJECT,
  withReleaseSettings(readFileSync(XCODE_PROJECT, 'utf8')),
);
