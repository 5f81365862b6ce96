import {readFileSync} from 'node:fs';

export const XCODE_PROJECT = 'ios/CakeOrderCosting.xcodeproj/project.pbxproj';

// Gradle and the app read release.json themselves. Xcode needs a copy.
export const withReleaseSettings = project => {
  const release = JSON.parse(readFileSync('release.json', 'utf8'));
  const settings = {
    CURRENT_PROJECT_VERSION: release.buildNumber,
    MARKETING_VERSION: release.version,
    PRODUCT_BUNDLE_IDENTIFIER: release.appId,
  };
  return project.replace(/\b(\w+) = [^;\n]+;/g, (line, name) =>
    Object.hasOwn(settings, name) ? `${name} = ${settings[name]};` : line,
  );
};
