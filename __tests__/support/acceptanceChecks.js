import {bakerSteps} from '../../scripts/preview/bakerSteps';
import {screenChecks} from './screenChecks';

// 10 servings cost 10.00 USD.
export const addSponge = async baker => {
  await baker.addIngredient('Flour', '2.50', '1', 'kg');
  await baker.addRecipe('Sponge', '10', [['Flour', '4', 'kg']]);
  await baker.addCustomer('Rivera');
};

// With the sponge: a subtotal of 70.00, and a price of 100.00.
export const HUNDRED_DOLLAR_CAKE = {
  recipe: 'Sponge',
  title: 'Birthday cake',
  servings: '25',
  labourHours: '2',
  hourlyRate: '15',
  decorationCost: '10',
  overheadCost: '5',
};

// The specification's twelve checks, on whichever driver `getApp` gives.
export const acceptanceChecks = getApp => {
  const check = (name, steps) =>
    test(name, () => {
      const app = getApp();
      return steps({app, baker: bakerSteps(app), ...screenChecks(app)});
    });

  const withOrder = async baker => {
    await addSponge(baker);
    await baker.addOrder(HUNDRED_DOLLAR_CAKE);
  };

  const startRecipe = async ({app, baker}) => {
    await app.tap('home-recipes');
    await app.tap('list-add');
    await baker.fill({name: 'Sponge', baseServings: '10'});
  };

  check('1. unit cost', async ({app, baker, sees, mentions}) => {
    await baker.addIngredient('Flour', '2.50', '1', 'kg');
    await startRecipe({app, baker});
    await baker.startLine('Flour', '250', 'g');
    await sees('line-cost', '0.63 USD');
    await app.tap('form-save');
    await mentions('line-row', '250 g', '0.63 USD');
  });

  check('2. cup conversion', async ({app, baker, sees, mentions}) => {
    await baker.addIngredient('Sugar', '2', '1', 'kg');
    await startRecipe({app, baker});
    await baker.startLine('Sugar', '1', 'cup');
    await app.tap('form-save');
    await mentions('line-row', 'Needs a density');
    await sees('cost-excluded', '1 line excluded');
    await sees('recipe-cost');

    await app.tap('line-fix');
    await baker.fill({densityGPerMl: '0.85'});
    await app.tap('form-save');
    await mentions(
      'line-row',
      '0.40 USD',
      '1 cup = 236.6 ml × 0.85 = 201.1 g, at 0.0020 USD/g',
    );
    await sees('recipe-cost', '0.40 USD');
  });

  check('3. count units', async ({app, baker, sees}) => {
    await baker.addIngredient('Eggs', '3.60', '12', 'pc');
    await startRecipe({app, baker});
    await baker.startLine('Eggs', '3');
    await sees(/^unit-/, 'pc');
  });

  check('4. scaling', async ({baker, sees}) => {
    await addSponge(baker);
    await baker.startOrder({recipe: 'Sponge', servings: '25'});
    await sees('cost-ingredients', '25.00 USD');
  });

  check(
    '5. suggested price, also after a restart',
    async ({app, baker, sees}) => {
      await addSponge(baker);
      await baker.startOrder(HUNDRED_DOLLAR_CAKE);
      await sees('cost-subtotal', '70.00 USD');
      await sees('cost-suggested', '100.00 USD');
      await app.tap('form-save');
      await sees('total-quoted', '100.00 USD');

      await app.restart();
      await app.tap('order-row', 'Birthday cake');
      await sees('cost-subtotal', '70.00 USD');
      await sees('cost-suggested', '100.00 USD');
    },
  );

  check('6. currencies kept apart', async ({baker, sees, mentions}) => {
    await addSponge(baker);
    await baker.startOrder({recipe: 'Sponge', currency: 'EUR'});
    await mentions('cost-excluded', '1 line excluded');
    await mentions(
      'excluded-line',
      'Flour',
      'different currency – not included',
    );
    await sees('cost-ingredients', '0.00 EUR');
    await sees('cost-suggested', '0.00 EUR');
  });

  check('7. balance', async ({app, baker, sees}) => {
    await withOrder(baker);
    await app.tap('order-row');
    await app.tap('order-payments');
    await baker.addPayment('deposit', '40');
    await sees('cost-balance', '60.00 USD');
    await baker.addPayment('refund', '10');
    await sees('cost-balance', '70.00 USD');
    await app.tap('header-back');
    await sees('cost-paid', '30.00 USD');
    await sees('cost-balance', '70.00 USD');
  });

  for (const [when, packPrice] of [
    ['at the same prices'],
    ['after a price rise', '3.50'],
  ]) {
    check(`8. reuse, ${when}`, async ({app, baker, sees, mentions}) => {
      await withOrder(baker);
      await baker.addCustomer('Okafor');
      await app.tap('order-row');
      await baker.advanceTo('Delivered');
      await app.tap('order-payments');
      await baker.addPayment('deposit', '40');
      await sees('cost-balance', '60.00 USD');
      await app.restart();
      if (packPrice) {
        await baker.editPackPrice('Flour', packPrice);
        await mentions('ingredient-row', packPrice);
        await app.tap('header-back');
      }

      await app.tap('order-row');
      app.taps = 0;
      await baker.reuseFor('Okafor');
      await app.tap('form-save');
      expect(app.taps).toBe(4);

      await sees('order-stage', 'Enquiry');
      await mentions('field-customerId', 'Okafor');
      await sees('cost-ingredients', '25.00 USD');
      await sees('cost-suggested', '100.00 USD');
      await sees('cost-paid', '0.00 USD');
      await app.tap('part-toggle');
      await mentions('line-row', 'Flour', '10 kg');
      expect(await app.texts('price-comparison')).toHaveLength(
        packPrice ? 1 : 0,
      );
    });
  }

  check('9. frozen costs', async ({app, baker, sees, mentions}) => {
    await withOrder(baker);
    await app.tap('order-row');
    await baker.advanceTo('Baking');
    await app.tap('header-back');
    await baker.editPackPrice('Flour', '5');
    await mentions('ingredient-row', '5.00 USD');
    await app.tap('header-back');
    await app.tap('order-row');
    await sees('cost-ingredients', '25.00 USD');
  });

  check('10. backup round trip', async ({app, baker, sees, mentions}) => {
    await withOrder(baker);
    await app.tap('home-settings');
    const backup = await app.exportBackup();
    await mentions('last-export', 'Last exported');
    await app.tap('header-back');
    await app.tap('order-row');
    await app.tap('form-delete');
    await app.tap('dialog-confirm');
    await sees('home-settings', expect.stringContaining('Settings'));
    await sees('order-row');

    await app.tap('home-settings');
    await app.pickBackup(backup);
    await mentions('dialog', 'Orders0 now → 1 in the file');
    await app.tap('dialog-confirm');
    await sees('toast', 'Backup restored');
    await app.tap('header-back');
    await mentions('order-row', 'Birthday cake', 'Rivera', '100.00 USD');
  });

  check('11. bad restore file', async ({app, baker, mentions}) => {
    await withOrder(baker);
    await app.tap('home-settings');
    await app.pickBackup('Eggs, flour, candles');
    await mentions('dialog', 'Not a valid backup', 'another kind of file');
    await app.restart();
    await mentions('order-row', 'Birthday cake', '100.00 USD');
  });

  check('12. search', async ({app, baker, sees, mentions}) => {
    await withOrder(baker);
    await baker.addCustomer('Okafor');
    await app.type('home-search', 'riv');
    await sees('customer-row', 'Rivera');
    await mentions('order-row', 'Birthday cake');
    await app.tap('order-row');
    await sees('cost-suggested', '100.00 USD');
  });
};
