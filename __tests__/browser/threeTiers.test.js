import {stockKitchen} from '../support/kitchen';
import {browserForThisFile} from './phones';

const newApp = browserForThisFile();

// Flour is 2.00 a kg and butter 16.00, rising to 21.60 (5.40 for 250 g).
//
//   Tier       Servings   Flour    Butter    Cost    After the rise
//   Sponge     30 of 10   3 kg     1.5 kg    30.00   38.40
//   Madeira    20 of 8    1 kg     0.5 kg    10.00   12.80
//   Shortcake  10 of 20   0.5 kg   0.25 kg    5.00    6.40
//                                            45.00   57.60
//
// Labour (4 h × 15), decoration (25) and overhead (10) add 95.00, so the
// subtotal is 140.00 and then 152.60. ÷ 0.7 they suggest 200.00 and 218.00.
const OLD_COSTS = {
  tiers: ['30.00 USD', '10.00 USD', '5.00 USD'],
  subtotal: '140.00 USD',
  suggested: '200.00 USD',
};
const NEW_COSTS = {
  tiers: ['38.40 USD', '12.80 USD', '6.40 USD'],
  subtotal: '152.60 USD',
  suggested: '218.00 USD',
};

const stock = async bakery => {
  const {flour, butter} = await stockKitchen(null)(bakery);
  for (const [name, baseServings, flourGrams, butterGrams] of [
    ['Madeira', 8, '400', '200'],
    ['Shortcake', 20, '1000', '500'],
  ]) {
    await bakery.addRecipe({
      name,
      baseServings,
      lines: [
        [flour, flourGrams, 'g'],
        [butter, butterGrams, 'g'],
      ],
    });
  }
};

// Leaves the cake open and unsaved.
const priceWeddingCake = async () => {
  const phone = await newApp({stock});
  const {app, baker, sees} = phone;
  await baker.startOrder({
    recipe: 'Sponge',
    title: 'Wedding cake',
    servings: '60',
    labourHours: '4',
    hourlyRate: '15',
    decorationCost: '25',
    overheadCost: '10',
  });
  for (const recipe of ['Madeira', 'Shortcake']) {
    await app.tap('part-add');
    await app.tap('recipe-row', recipe);
  }
  for (const [at, servings] of ['30', '20', '10'].entries()) {
    await app.tap('part-own-size');
    await baker.fill({[`ownServings.${at}`]: servings});
  }

  const seesCosts = async ({tiers, subtotal, suggested}) => {
    await sees('part-cost', ...tiers);
    await sees('cost-subtotal', subtotal);
    await sees('cost-suggested', suggested);
  };
  await seesCosts(OLD_COSTS);
  return {...phone, seesCosts};
};

test('after haggling and a deposit, dearer butter lowers the profit and leaves the balance', async () => {
  const {app, baker, sees, mentions, seesCosts} = await priceWeddingCake();

  await baker.fill({agreedPrice: '130'});
  await mentions('cost-below', 'You would lose 10.00 USD');
  // 180 − 140 = 40, which is 22.2% of 180. (60 + 40) ÷ 4 h = 25.
  await baker.fill({agreedPrice: '180'});
  await sees('cost-profit', '40.00 USD');
  await sees('cost-margin', '22.2%');
  await sees('cost-perHour', '25.00 USD');
  await app.tap('form-save');

  await app.tap('order-row');
  await app.tap('order-payments');
  await baker.addPayment('deposit', '50');
  await sees('cost-balance', '130.00 USD');
  await app.restart();

  // 180 − 152.60 = 27.40, which is 15.2% of 180. (60 + 27.40) ÷ 4 h = 21.85.
  await baker.editPackPrice('Butter', '5.40');
  await mentions('dialog', 'Wedding cake', 'Margin 22.2% → 15.2%');
  await app.tap('dialog-confirm');
  await mentions('ingredient-row', '5.40 USD');
  await app.tap('header-back');
  await app.tap('order-row');
  await seesCosts(NEW_COSTS);
  await sees('cost-paid', '50.00 USD');
  await sees('cost-balance', '130.00 USD');
  await sees('cost-profit', '27.40 USD');
  await sees('cost-perHour', '21.85 USD');
});

test("once delivered, it is reused after a price rise at the old prices and at today's", async () => {
  const {app, baker, sees, mentions, seesCosts} = await priceWeddingCake();
  await app.tap('form-save');
  await app.tap('order-row');
  await baker.advanceTo('Delivered');
  await app.tap('header-back');
  await baker.editPackPrice('Butter', '5.40');
  await mentions('ingredient-row', '5.40 USD');
  await app.tap('header-back');
  await app.tap('order-row');

  for (const [prices, costs] of [
    ['old', OLD_COSTS],
    ['today', NEW_COSTS],
  ]) {
    // 2.25 kg of butter in all. The old price leaves (200 − 152.60) ÷ 200.
    await baker.reuseFor('Okafor');
    await mentions(
      'comparison',
      'Butter36.00 USD → 48.60 USD',
      '200.00 USD → 218.00 USD',
      '23.7%',
    );
    await app.tap(`prices-${prices}`);
    await app.tap('form-save');

    await sees('order-stage', 'Enquiry');
    await mentions('field-customerId', 'Okafor');
    await seesCosts(costs);
    await sees('cost-balance', costs.suggested);
    await sees('price-comparison');

    await app.tap('order-source');
    await sees('order-stage', 'Delivered');
    await seesCosts(OLD_COSTS);
  }

  await app.restart();
  await sees('total-owed', '200.00 USD');
  await sees('total-quoted', '418.00 USD');
});
