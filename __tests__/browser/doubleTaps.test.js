import {stockKitchen} from '../support/kitchen';
import {browserForThisFile} from './phones';

const newApp = browserForThisFile();

// The page's clock is held, so that a slow machine cannot part the two taps.
const doubleTapOn = async (page, id) => {
  const target = page.getByTestId(id).filter({visible: true}).first();
  await target.tap({trial: true});
  const {x, y, width, height} = await target.boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.pauseAt(Date.now() + 60000);
  await tap();
  await page.clock.runFor(150);
  await tap();
  await page.clock.resume();
};

const openCake = async fields => {
  const phone = await newApp({stock: stockKitchen(fields), hasTouch: true});
  await phone.app.page.clock.install();
  await phone.app.tap('order-row');
  return phone;
};

test('a double tap removes one cost, though the next moves under the finger', async () => {
  const {app, sees} = await openCake({
    decorationItems: ['12', '4', '3'].map(cost => ({label: '', cost})),
  });
  await doubleTapOn(app.page, 'decorationItems-remove');
  await sees('cost-decoration', '7.00 USD');
});

test('a double tap on Save leaves its question open', async () => {
  const {app, baker, mentions} = await openCake({agreedPrice: '90.0000'});
  await baker.fill({servings: '50'});
  await doubleTapOn(app.page, 'form-save');
  await app.tap('dialog-confirm');
  await mentions('order-row', '135.71 USD');
});
