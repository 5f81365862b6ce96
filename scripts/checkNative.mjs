// Checks as much of the phone builds as can be checked without their SDKs.
import {checkReleaseBundle} from './native/checkBundle.mjs';
import {checkAutolinking, checkCodegen} from './native/checkLinking.mjs';
import {checkProject} from './native/checkProjects.mjs';

const checks = {
  'project settings': checkProject,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'release bundle': checkReleaseBundle,
};

for (const platform of ['android', 'ios']) {
  for (const [name, check] of Object.entries(checks)) {
    try {
      check(platform);
      console.log(`ok      ${platform}: ${name}`);
    } catch (error) {
      console.error(`FAILED  ${platform}: ${name}\n${error.message}`);
      process.exitCode = 1;
    }
  }
}
