import {bakerSteps} from '../../scripts/preview/bakerSteps';
import {openPreview} from '../../scripts/preview/openPreview';
import {pageDriver} from '../../scripts/preview/pageDriver';
import {openBakery} from '../support/bakery';
import {screenChecks} from '../support/screenChecks';

// Gives `newApp({stock, …browser options})`, which resolves with a driver, its
// steps and its checks. The app is empty, or restored from a backup of what
// `stock` puts in a bakery. A test fails on any console error, and on any request
// for something other than the preview.
export const browserForThisFile = () => {
  let preview;
  const phones = [];

  beforeAll(async () => {
    preview = await openPreview();
  });
  afterEach(async () => {
    const used = phones.splice(0);
    await Promise.all(used.map(phone => phone.close()));
    expect(used.flatMap(phone => phone.faults)).toEqual([]);
  });
  afterAll(() => preview.close());

  return async ({stock, ...options} = {}) => {
    const phone = await preview.newPhone(options);
    phones.push(phone);
    const app = pageDriver(phone.page);
    const baker = bakerSteps(app);
    if (stock) {
      const bakery = await openBakery();
      await stock(bakery);
      await baker.restoreBackup(await bakery.exportText());
    }
    return {app, baker, faults: phone.faults, ...screenChecks(app)};
  };
};
