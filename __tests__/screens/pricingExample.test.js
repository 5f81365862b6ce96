import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import texts from '../../src/locales/en/screens.json';
import {screenTest} from '../support/screenTest';

const {app, baker, sees} = screenTest();

// The first and last cell of each row, for the two tables of the example.
const [lineRows, figureRows] = readFileSync(
  join(__dirname, '../../docs/pricing.md'),
  'utf8',
)
  .split(/^## /m)
  .find(section => section.startsWith('An example'))
  .split('\n\n')
  .filter(block => block.startsWith('|'))
  .map(table =>
    table
      .split('\n')
      .slice(2)
      .map(row => row.split('|').map(cell => cell.trim()))
      .map(cells => [cells[1], cells.at(-2)]),
  );

const stockExample = async bakery => {
  const pack = (name, packPrice, packQty, packUnit, densityGPerMl) =>
    bakery.addIngredient({name, packPrice, packQty, packUnit, densityGPerMl});
  const butter = await pack('Butter', '3.20', '250', 'g');
  await bakery.addRecipe({
    name: 'Sponge',
    baseServings: 12,
    lines: [
      [await pack('Flour', '2.40', '1.5', 'kg', '0.5283'), '2', 'cup'],
      [butter, '225', 'g'],
      [await pack('Eggs', '4.20', '12', 'pc'), '4', 'pc'],
    ],
  });
  await bakery.addRecipe({
    name: 'Buttercream',
    lines: [
      [butter, '250', 'g'],
      [await pack('Icing sugar', '2.10', '1', 'kg'), '500', 'g'],
    ],
  });
  await bakery.addCustomer();
};

test("the screen shows the figures of the manual's example", async () => {
  await app.seed(stockExample);
  await baker.startOrder({
    recipe: 'Sponge',
    servings: '30',
    labourHours: '3:30',
    hourlyRate: '18',
    decorationCost: '12.50',
    overheadCost: '6',
  });
  await app.tap('part-add');
  await app.tap('recipe-row', 'Buttercream');
  await app.tap('part-own-size', 1);
  await baker.fill({'ownServings.1': '20', agreedPrice: '140'});
  await app.tap('form-save');
  await app.tap('order-row');
  await app.tap('order-payments');
  await baker.addPayment('deposit', '50');
  await app.tap('header-back');
  await app.tap('part-toggle', 0);
  await app.tap('part-toggle', 1);

  await sees(
    'line-row',
    ...lineRows.map(([, cost]) => expect.stringContaining(cost)),
  );
  expect(figureRows).toHaveLength(10);
  for (const [label, shown] of figureRows) {
    const name = Object.keys(texts.cost).find(key => texts.cost[key] === label);
    await sees(`cost-${name}`, shown);
  }
});
