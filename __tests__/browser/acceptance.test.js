import {acceptanceChecks} from '../support/acceptanceChecks';
import {browserForThisFile} from './phones';

const newApp = browserForThisFile();
let app;

beforeEach(async () => {
  ({app} = await newApp());
});

acceptanceChecks(() => app);
