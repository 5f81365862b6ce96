import {acceptanceChecks} from '../support/acceptanceChecks';
import {freshAppForEachTest} from '../support/screenDriver';

const app = freshAppForEachTest();

acceptanceChecks(() => app);
