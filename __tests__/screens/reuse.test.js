import {
  putIngredient,
  removeIngredient,
} from '../../src/store/commands/ingredients';
import {putRecipe, removeRecipe} from '../../src/store/commands/recipes';
import {selectRecipeLines} from '../../src/store/selectors';
import {stockKitchen} from '../support/kitchen';
import {screenTest} from '../support/screenTest';

const {app, baker, sees, mentions, holds} = screenTest();

const DELIVERED = {
  stage: 'delivered',
  agreedPrice: '95.0000',
  notes: 'For Ana',
};

const afterDelivery = (since = () => {}) =>
  app.seed(async bakery => since(await stockKitchen(DELIVERED)(bakery)));

const butterRises = ({bakery, butter}) =>
  bakery.dispatch(putIngredient({...butter, packPrice: '5.4000'}));

const startReuse = async () => {
  await app.tap('order-row');
  await baker.reuseFor('Okafor');
};

test('the notes and the agreed price come along only on request', async () => {
  await afterDelivery();
  await startReuse();
  await sees('price-comparison');
  await app.tap('form-save');
  await holds('agreedPrice', '');
  await holds('notes', '');

  await app.tap('order-source');
  await baker.reuseFor('Okafor');
  await app.tap('field-keepsNotes');
  await app.tap('field-keepsPrice');
  await app.tap('form-save');
  await holds('agreedPrice', '95');
  await holds('notes', 'For Ana');
});

test("one tap takes today's prices", async () => {
  await afterDelivery(butterRises);
  await startReuse();
  await mentions(
    'comparison',
    'Butter20.00 USD → 27.00 USD',
    '100.00 USD → 110.00 USD',
    '95.00 USD18.9%',
  );
  await app.tap('prices-today');
  await app.tap('form-save');
  await sees('cost-suggested', '110.00 USD');
  await sees('price-comparison');
});

test('Confirm asks which prices apply before it holds one', async () => {
  await afterDelivery(butterRises);
  await startReuse();
  await app.tap('form-save');
  await app.tap('order-advance');
  await app.tap('dialog-confirm', "Use today's prices");
  await mentions('dialog-tick', '110.00 USD');
  await app.tap('dialog-confirm');
  await holds('agreedPrice', '110');
});

test('the first payment asks too, and the old prices can be kept', async () => {
  await afterDelivery(butterRises);
  await startReuse();
  await app.tap('form-save');
  await app.tap('order-payments');
  await app.tap('list-add');
  await app.tap('dialog-cancel', 'Keep the old prices');
  await mentions('field-holdsPrice', '100.00 USD');
});

test('a new order starts from a past one, found by its recipe, at a new size', async () => {
  await afterDelivery();
  await app.tap('home-new-order');
  await app.tap('field-customerId');
  await app.tap('customer-row', 'Okafor');
  await app.tap('order-from-past');
  await app.type('list-search', 'spon');
  await app.tap('order-row');
  await baker.fill({servings: '40'});
  await app.tap('form-save');
  await mentions('field-customerId', 'Okafor');
  await sees('cost-ingredients', '40.00 USD');
  await mentions('cost-resized', '25 servings');
});

test("a customer's order is ordered again in two taps", async () => {
  await afterDelivery();
  await app.tap('home-customers');
  await app.tap('customer-row', 'Rivera');
  await app.tap('order-again');
  await app.tap('form-save');
  await app.tap('header-back');
  await sees('total-owed', '95.00 USD');
  await sees('total-quoted', '100.00 USD');
});

describe('with the recipe and an ingredient deleted', () => {
  beforeEach(async () => {
    await afterDelivery(async ({bakery, sponge, flour}) => {
      await bakery.dispatch(removeRecipe(sponge.id));
      await bakery.dispatch(removeIngredient(flour.id));
      await bakery.addIngredient({name: 'Spelt', packPrice: '4.0000'});
    });
    await startReuse();
    await app.tap('form-save');
    await app.tap('part-toggle');
  });

  test('the line has its last known price until it is linked', async () => {
    await sees('cost-ingredients', '25.00 USD');
    await app.tap('line-row', 'last known price');
    await app.tap('field-ingredientId');
    await app.tap('ingredient-row', 'Spelt');
    await app.tap('form-save');
    await sees('cost-ingredients', '30.00 USD');
  });

  test('saving it as a recipe brings the ingredient back', async () => {
    await app.tap('part-save');
    await mentions('dialog', 'last known price: Flour');
    await app.tap('dialog-confirm');
    await sees('cost-orphans');
    await app.tap('part-save');
    await app.tap('dialog-confirm');
    await app.restart();
    await app.tap('home-recipes');
    await mentions(
      'recipe-row',
      'Sponge (Birthday cake)10.00 USD',
      'Sponge (Birthday cake) 210.00 USD',
    );
  });
});

test('an edited recipe shows what differs, and is taken only on request', async () => {
  await afterDelivery(({bakery, sponge}) => {
    const [flour, butter] = selectRecipeLines(bakery.getState(), sponge.id);
    return bakery.dispatch(
      putRecipe({recipe: sponge, lines: [flour, {...butter, amount: '250'}]}),
    );
  });
  await startReuse();
  await app.tap('form-save');
  await sees('cost-ingredients', '25.00 USD');
  await app.tap('order-advance');
  await sees('cost-edited', 'The order has an older version of: Sponge.');
  await app.tap('dialog-cancel');
  await app.tap('recipe-differences');
  await mentions('order-part', 'Butter1,250 g → 625 g');
  await app.tap('recipe-take');
  await app.tap('dialog-confirm');
  await sees('cost-ingredients', '15.00 USD');
  await sees('recipe-edited');
});

test('deleting the source harms nothing', async () => {
  await afterDelivery();
  await startReuse();
  await app.tap('form-save');
  await app.tap('order-source');
  await app.tap('form-delete');
  await app.tap('dialog-confirm');
  await sees('order-source');
  await sees('cost-suggested', '100.00 USD');
});

test('Home flags a reuse for as long as its prices are old', async () => {
  await afterDelivery(butterRises);
  await startReuse();
  await app.tap('form-save');
  await app.restart();
  await mentions('order-row', 'Old prices');
  await baker.editPackPrice('Butter', '6');
  await app.tap('dialog-confirm');
  await app.tap('header-back');
  expect((await app.texts('order-row')).join()).not.toContain('Old prices');
});

test('the sheet waits for the choice of prices', async () => {
  await afterDelivery(butterRises);
  await startReuse();
  await app.tap('form-save');
  await app.tap('order-pdf');
  await app.tap('dialog-confirm', "Use today's prices");
  await mentions('sheet', 'Price110.00 USD');
});
