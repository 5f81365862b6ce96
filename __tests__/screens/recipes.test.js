import {stockKitchen} from '../support/kitchen';
import {screenTest} from '../support/screenTest';

const {app, baker, sees, mentions, holds} = screenTest();

const openSponge = async () => {
  await app.seed(stockKitchen());
  await app.tap('home-recipes');
  await app.tap('recipe-row', 'Sponge');
};

const openIngredient = async name => {
  await app.tap('home-ingredients');
  await app.tap('ingredient-row', name);
};

test('a further line takes three taps, and starts on the unit last used', async () => {
  await openSponge();
  await baker.startLine('Flour', '2', 'oz');
  app.taps = 0;
  await app.tap('line-next');
  await app.tap('ingredient-row', 'Butter');
  await baker.fill({amount: '1'});
  await app.tap('unit-lb');
  expect(app.taps).toBe(3);

  await app.tap('line-next');
  await app.tap('ingredient-row', 'Flour');
  await baker.fill({amount: '3'});
  await app.tap('form-save');
  await mentions('line-row', '2 oz', '1 lb', '3 oz');
});

test('a missing ingredient is made from the picker, and the draft waits', async () => {
  await openSponge();
  await baker.fill({name: 'Cocoa sponge'});
  await app.tap('line-add');
  await app.type('list-search', 'Cocoa');
  await app.tap('list-add');
  await holds('name', 'Cocoa');
  await baker.fill({packPrice: '5', packQty: '250'});
  await app.tap('unit-g');
  await sees('unit-cost', '0.020 USD/g');
  await mentions('unit-cost-detail', '20.00\u00a0USD/kg', '9.07\u00a0USD/lb');
  await app.tap('form-save');
  await baker.fill({amount: '50'});
  await app.tap('form-save');
  await holds('name', 'Cocoa sponge');
  await sees('recipe-cost', '11.00 USD');
});

test('fraction keys keep the whole number, and thirds scale exactly', async () => {
  await openSponge();
  await baker.startLine('Flour', '1', 'cup');
  await app.tap('fraction-½');
  await app.tap('fraction-⅓');
  await holds('amount', '1⅓');
  await app.tap('form-save');
  await baker.fill({viewServings: '30'});
  await mentions('line-row', '4 cups', '1,500 g (1.5 kg)');
  await sees('recipe-cost', '30.00 USD');
});

test('restating a line keeps its exact quantity', async () => {
  await openSponge();
  await app.tap('line-row', 'Butter');
  await app.tap('restate-oz');
  await holds('amount', '17.637');
  await app.tap('form-save');
  await app.tap('form-save');
  await app.tap('recipe-row', 'Sponge');
  await app.tap('line-row', 'Butter');
  await app.tap('restate-g');
  await holds('amount', '500');
});

test('lines are reordered and removed', async () => {
  await openSponge();
  await app.tap('line-reorder');
  await app.tap('line-down');
  await app.tap('form-save');
  await app.tap('recipe-row', 'Sponge');
  await sees(
    'line-row',
    expect.stringMatching(/^Butter/),
    expect.stringMatching(/^Flour/),
  );
  await app.tap('line-row');
  await app.tap('form-delete');
  await app.tap('dialog-confirm');
  await sees('recipe-cost', '2.00 USD');
});

test('a density comes from a preset or a scoop, and only by her tap', async () => {
  await app.seed(stockKitchen(null));
  await openIngredient('Flour');
  await holds('densityGPerMl', '');
  await app.tap('density-preset', 'All-purpose flour');
  await holds('densityGPerMl', '0.5283');
  await app.tap('scoop-tbsp');
  await baker.fill({scoopGrams: '8'});
  await holds('densityGPerMl', '0.541');
});

test('an implausible density is queried', async () => {
  await app.seed(stockKitchen(null));
  await openIngredient('Flour');
  await baker.fill({densityGPerMl: '125'});
  await app.tap('form-save');
  await mentions('dialog', 'Is 125 g/ml right?');
  await app.tap('dialog-cancel');
  await holds('densityGPerMl', '125');
});

test('a pack unit that would drop lines names them before the save', async () => {
  await app.seed(stockKitchen());
  await openIngredient('Flour');
  await app.tap('unit-pc');
  await app.tap('form-save');
  await mentions(
    'dialog',
    'SpongeThis recipe would lose a line',
    'Birthday cake',
    'This order would lose a line',
  );
  await app.tap('dialog-cancel');
  await app.restart();
  await mentions('order-row', '100.00 USD');
});

test('a recipe shows one cost for each currency', async () => {
  await baker.addIngredient('Flour', '2', '1', 'kg');
  await baker.addIngredient('Marzipan', '3', '200', 'g', {currency: 'EUR'});
  await baker.addRecipe('Stollen', '8', [
    ['Flour', '500'],
    ['Marzipan', '100'],
  ]);
  await app.tap('home-recipes');
  await mentions('recipe-row', '1.00 USD\n1.50 EUR');
});
