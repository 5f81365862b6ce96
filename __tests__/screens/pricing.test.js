import ListRow from '../../src/components/common/ListRow';
import {stockKitchen} from '../support/kitchen';
import {screenTest} from '../support/screenTest';

jest.mock('../../src/components/common/ListRow', () => ({
  __esModule: true,
  default: jest.fn(
    jest.requireActual('../../src/components/common/ListRow').default,
  ),
}));

const {app, baker, sees, mentions, holds} = screenTest();

const openCake = async fields => {
  await app.seed(stockKitchen(fields));
  await app.tap('order-row');
};

test('a price shows within six taps of Home', async () => {
  await app.seed(stockKitchen(null));
  app.taps = 0;
  await baker.startOrder({recipe: 'Sponge'});
  expect(app.taps).toBe(5);
  await sees('price-used', '14.29 USD');
  await sees('price-warnings', 'Your time is unpaid');
});

test('a first quote is made in one sitting, from an empty app', async () => {
  await app.tap('home-new-order');
  await baker.fill({
    title: 'Lemon drizzle',
    labourHours: '1:30',
    hourlyRate: '12',
  });
  await app.tap('field-customerId');
  await app.tap('list-add');
  await baker.fill({name: 'Rivera'});
  await app.tap('form-save');
  await app.tap('field-recipeId');
  await app.tap('list-add');
  await baker.fill({name: 'Loaf', baseServings: '8'});
  await app.tap('line-add');
  await app.tap('list-add');
  await baker.fill({name: 'Lemons', packPrice: '4', packQty: '4'});
  await app.tap('unit-pc');
  await app.tap('form-save');
  await baker.fill({amount: '3'});
  await app.tap('form-save');
  await app.tap('form-save');
  await app.tap('form-save');
  await mentions('order-row', 'Lemon drizzle', 'Rivera', '30.00 USD');
});

test('an order needs a customer and a recipe, and shows no price from a wrong field', async () => {
  await app.seed(stockKitchen(null));
  await app.tap('home-new-order');
  await app.tap('form-save');
  await sees('error-customerId', 'This is needed.');
  await sees('error-recipeId', 'This is needed.');
  await app.tap('field-recipeId');
  await app.tap('recipe-row', 'Sponge');
  await baker.fill({marginPct: '95'});
  await sees('price-used', '–');
  await mentions('price-caption', 'Margin');
});

test('each recipe has its own cost, and follows the order unless given a size', async () => {
  await openCake();
  await app.tap('part-add');
  await app.tap('recipe-row', 'Buttercream');
  await sees('part-cost', '25.00 USD', '10.00 USD');
  await app.tap('part-own-size', 1);
  await baker.fill({'ownServings.1': '15', servings: '50'});
  await sees('part-cost', '50.00 USD', '6.00 USD');
  await sees('price-warnings', 'Only ingredients scaled');
  await app.tap('form-save');
  await app.tap('order-row');
  await app.tap('part-toggle');
  await app.tap('part-remove');
  await app.tap('dialog-confirm');
  await sees('part-cost', '6.00 USD');
});

test("a line is adjusted at the order's size, and the recipe stays", async () => {
  await openCake();
  await app.tap('part-toggle');
  await app.tap('line-row', 'Butter');
  await holds('amount', '1250');
  await baker.fill({amount: '1000'});
  await app.tap('form-save');
  await sees('cost-ingredients', '21.00 USD');
  await app.tap('field-recipeId');
  await app.tap('recipe-row', 'Buttercream');
  await app.tap('dialog-cancel');
  await sees('cost-ingredients', '21.00 USD');
  await app.tap('form-save');
  await app.tap('home-recipes');
  await mentions('recipe-row', 'Sponge10.00 USD');
});

test('typing labour or margin draws no line row again', async () => {
  await openCake();
  await app.tap('part-toggle');
  ListRow.mockClear();
  await baker.fill({labourHours: '3', marginPct: '50', notes: 'No nuts'});
  await sees('cost-suggested', '170.00 USD');
  expect(ListRow).not.toHaveBeenCalled();
  await baker.fill({servings: '30'});
  expect(ListRow).toHaveBeenCalledTimes(2);
});

test('tasks and decorations add up, and are there when the order is reopened', async () => {
  await openCake();
  await app.tap('labourItems-start');
  await holds('labourItems.0.hours', '2');
  await app.tap('labourItems-add', 'Delivery');
  await app.tap('decorationItems-start');
  await app.tap('decorationItems-add', 'Box');
  await baker.fill({
    'labourItems.1.hours': '0:20',
    'decorationItems.1.cost': '2.50',
  });
  await app.tap('form-save');
  await app.tap('order-row');
  await holds('labourItems.1.hours', '0:20');
  await sees('cost-labour', '35.00 USD');
  await sees('cost-decoration', '12.50 USD');
});

test('overhead is worked out from monthly costs, and both defaults can be kept', async () => {
  await openCake();
  await app.tap('overhead-work-out');
  await baker.fill({monthlyCosts: '100', ordersPerMonth: '8'});
  await sees('cost-overhead', '12.50 USD');
  await app.tap('keep-defaultOverhead');
  await app.tap('keep-defaultHourlyRate');
  await app.tap('form-save');
  await app.tap('home-new-order');
  await holds('overheadCost', '12.50');
  await holds('hourlyRate', '15');
});

test('haggling shows the profit, margin and hourly earnings of the price used', async () => {
  await openCake({overheadCost: '6.0000'});
  await sees('hint-marginPct', '30% margin is 42.9% markup');
  await app.tap('price-neat', '105');
  await sees('cost-profit', '34.00 USD');
  await sees('cost-margin', '32.4%');
  await sees('cost-perHour', '32.00 USD');
  await app.tap('price-per-serving');
  await baker.fill({pricePerServing: '2.40'});
  await holds('agreedPrice', '60');
  await sees(
    'cost-below',
    'This price is below cost. You would lose 11.00 USD.',
  );
  await baker.fill({agreedPrice: '0'});
  await sees('price-used', '0.00 USD');
});

test.each([
  ['dialog-cancel', '90.00 USD'],
  ['dialog-confirm', '135.71 USD'],
])(
  'a bigger cake at an agreed price asks which price holds (%s)',
  async (answer, price) => {
    await openCake({agreedPrice: '90.0000'});
    await baker.fill({servings: '50'});
    await app.tap('form-save');
    await mentions('dialog', 'Keep 90.00 USD or use 135.71 USD?');
    await app.tap(answer);
    await mentions('order-row', price);
  },
);

test('a price rise lists the open orders that it reaches', async () => {
  await app.seed(async bakery => {
    const {addCake} = await stockKitchen()(bakery);
    await addCake({
      title: 'Agreed cake',
      stage: 'confirmed',
      agreedPrice: '100.0000',
    });
    await addCake({title: 'Baked cake', stage: 'baking'});
  });
  await baker.editPackPrice('Butter', '5.40');
  await mentions(
    'dialog',
    '2 open orders',
    'Suggested price 100.00 USD → 110.00 USD',
    'Margin 30% → 23%',
  );
});

test('a density given from inside an edited draft reaches it, and its saved lines too', async () => {
  await openCake();
  await app.tap('part-toggle');
  await baker.startLine('Flour', '1000', 'ml');
  await app.tap('form-save');
  await mentions('cost-excluded', '1 line excluded');
  await app.tap('line-fix');
  await baker.fill({densityGPerMl: '0.5', packPrice: '4'});
  await app.tap('form-save');
  await app.tap('dialog-confirm');
  await sees('cost-excluded');
  await sees('cost-ingredients', '32.00 USD');
  await app.tap('form-save');
  await app.tap('order-row');
  await sees('cost-ingredients', '32.00 USD');
});

test('on a frozen order only her own re-pricing mends a line', async () => {
  await app.seed(async bakery => {
    const {flour, addCake} = await stockKitchen(null)(bakery);
    await addCake({
      stage: 'baking',
      recipe: await bakery.addRecipe({lines: [[flour, '400', 'ml']]}),
    });
  });
  await app.tap('order-row');
  await app.tap('line-fix', 'density');
  await baker.fill({densityGPerMl: '0.5'});
  await app.tap('form-save');
  await sees('cost-ingredients', '0.00 USD');
  await app.tap('line-fix', 'Re-price this line');
  await sees('cost-ingredients', '1.00 USD');
});

test('a new currency clears the agreed price', async () => {
  await openCake({agreedPrice: '90.0000'});
  await baker.chooseCurrency('EUR');
  await mentions('dialog', 'agreed price will be cleared', '15 EUR');
  await app.tap('dialog-confirm');
  await holds('agreedPrice', '');
  await sees('cost-labour', '30.00 EUR');
});

test('part of an hour is read back in minutes', async () => {
  await openCake();
  await sees('hint-labourHours');
  await baker.fill({labourHours: '1.30'});
  await sees('hint-labourHours', '1 h 18 min');
});
