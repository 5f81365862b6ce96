import {generateBackup} from '../../bench/generateBackup';
import {browserForThisFile} from './phones';

const newApp = browserForThisFile();

// A list that is taken out of the layout measures its rows as 0 high, and then
// draws them all.
test('a long list draws only the rows near the view, also behind another screen', async () => {
  const {app, baker, mentions} = await newApp();
  await baker.restoreBackup(
    JSON.stringify(generateBackup({orderCount: 300, seed: 1})),
  );
  await app.tap('filter-past');
  await app.tap('order-row');
  await mentions('cost-suggested', 'USD');
  await app.tap('header-back');

  // 260 orders are past. About 8 rows fit the screen, so 40 are five screens.
  await mentions('order-row', 'Delivered');
  expect(await app.page.getByTestId('order-row').count()).toBeLessThan(40);
});
