import {stockKitchen} from '../support/kitchen';
import {screenTest} from '../support/screenTest';

const {app, baker, sees, mentions} = screenTest();

const openCake = async fields => {
  await app.seed(stockKitchen(fields));
  await app.tap('order-row');
};

// A sponge for 15 and a buttercream for 10, in an order for 25.
const openTiers = async () => {
  await openCake();
  await app.tap('part-add');
  await app.tap('recipe-row', 'Buttercream');
  await app.tap('part-own-size');
  await app.tap('part-own-size');
  await baker.fill({'ownServings.0': '15', 'ownServings.1': '10'});
  await sees('price-warnings');
};

describe('after a change of size', () => {
  test('the reminder outlasts a save, and goes when she says so', async () => {
    await openCake();
    await baker.fill({servings: '80'});
    await app.tap('form-save');
    await app.tap('order-row');
    await mentions('cost-resized', 'still as for 25 servings');
    await app.tap('order-reviewed');
    await sees('cost-resized');
  });

  test('new hours end the reminder, and listing the old ones does not', async () => {
    await openCake();
    await baker.fill({servings: '80'});
    await app.tap('labourItems-start');
    await app.tap('labourItems-add', 'Delivery');
    await baker.fill({'labourItems.0.label': 'Baking'});
    await sees('price-warnings', 'Only ingredients scaled');
    await baker.fill({'labourItems.1.hours': '1'});
    await sees('price-warnings');
  });

  test('recipes with their own sizes are flagged until they cover the order', async () => {
    await openTiers();
    await baker.fill({servings: '60', labourHours: '5'});
    await sees(
      'price-warnings',
      'Sizes do not add up · Only ingredients scaled',
    );
    await mentions('cost-sizes', 'only 25 servings');
    await baker.fill({'ownServings.0': '50'});
    await app.tap('order-reviewed');
    await sees('price-warnings');
  });
});

test('a recipe with no lines is flagged', async () => {
  await app.seed(async bakery => {
    const {addCake} = await stockKitchen(null)(bakery);
    await addCake({recipe: await bakery.addRecipe({name: 'Ganache'})});
  });
  await app.tap('order-row');
  await sees('cost-empty', 'No ingredients are costed for: Ganache.');
});

test('the pinned strip names two cautions and counts the rest', async () => {
  await openCake({
    currency: 'EUR',
    agreedPrice: '1.0000',
    labourHours: '0.0000',
  });
  await sees('price-warnings', '2 lines excluded · Below cost · 1 more');
  await sees('price-suggested', 'Suggested 21.43 EUR');
});

test.each([
  ['below cost', {agreedPrice: '69.0000'}, 'lose 1.00 USD'],
  ['short of a line', {agreedPrice: '200.0000', currency: 'EUR'}, 'excluded'],
])(
  'an agreed price that is %s is queried at Confirm',
  async (_, fields, text) => {
    await openCake(fields);
    await app.tap('order-advance');
    await mentions('dialog', text);
    await app.tap('dialog-cancel');
    await sees('order-stage', 'Enquiry');
  },
);

test('monthly costs wait for the number of orders', async () => {
  await openCake();
  await app.tap('overhead-work-out');
  await baker.fill({monthlyCosts: '400'});
  await app.tap('form-save');
  await sees('error-ordersPerMonth', 'This is needed.');
});

test('a line swapped for something counted has its amount typed again', async () => {
  await app.seed(async bakery => {
    await stockKitchen({currency: 'EUR'})(bakery);
    await bakery.addIngredient({name: 'Eggs', currency: 'EUR', packUnit: 'pc'});
  });
  await app.tap('order-row');
  await app.tap('line-fix');
  await app.tap('ingredient-row', 'Eggs');
  expect(await app.value('field-amount')).toBe('');
  await baker.fill({amount: '4'});
  await app.tap('form-save');
  await sees('cost-ingredients', '10.00 EUR');
  await mentions('cost-excluded', '1 line excluded');
});

test.each([
  ['15', '5', 'only 20 servings', '8.00 USD'],
  ['20', '20', '40 servings, more than', '16.00 USD'],
])(
  'tiers of %s and %s under one buttercream for 25 are flagged',
  async (first, second, text, buttercream) => {
    await openCake();
    for (const name of ['Sponge', 'Buttercream']) {
      await app.tap('part-add');
      await app.tap('recipe-row', name);
    }
    await app.tap('part-own-size');
    await app.tap('part-own-size');
    await baker.fill({'ownServings.0': first, 'ownServings.1': second});
    await mentions('cost-sizes', text);
    await app.tap('order-match-size');
    await sees('cost-sizes');
    await sees('part-cost', `${first}.00 USD`, `${second}.00 USD`, buttercream);
  },
);

test('a sponge and its filling may each have the size of the order', async () => {
  await openTiers();
  await baker.fill({'ownServings.0': '25', 'ownServings.1': '25'});
  await sees('price-warnings');
});

test('a margin typed as a share of one is pointed out', async () => {
  await openCake();
  await baker.fill({marginPct: '0.3'});
  await sees('price-warnings', 'Margin under 1%');
});

test('pieces do not turn into grams when the pack changes its unit', async () => {
  await app.seed(async bakery => {
    const {addCake} = await stockKitchen(null)(bakery);
    const eggs = await bakery.addIngredient({name: 'Eggs', packUnit: 'kg'});
    await addCake({
      recipe: await bakery.addRecipe({lines: [[eggs, '4', 'pc']]}),
    });
  });
  await app.tap('order-row');
  await app.tap('line-fix', 'Change the unit');
  await app.tap('unit-g');
  await app.tap('form-save');
  await sees('error-amount', 'This is needed.');
});
