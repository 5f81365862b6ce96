import {openPreview} from '../../scripts/preview/openPreview';
import {pageDriver} from '../../scripts/preview/pageDriver';

// Gives `newApp(options)`, a driver on an empty app. A test fails on any console
// error, and on any request for something other than the preview.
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

  return async options => {
    const phone = await preview.newPhone(options);
    phones.push(phone);
    return pageDriver(phone.page);
  };
};
