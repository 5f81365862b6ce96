import {bakerSteps} from '../../scripts/preview/bakerSteps';
import {screenChecks} from './screenChecks';
import {freshAppForEachTest} from './screenDriver';

// All that a file of screen tests needs.
export const screenTest = () => {
  const app = freshAppForEachTest();
  return {app, baker: bakerSteps(app), ...screenChecks(app)};
};
