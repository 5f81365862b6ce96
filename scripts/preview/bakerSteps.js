// The things a baker does often, as taps and typing on a driver. Each step starts
// and ends on Home, unless it says otherwise.
const bakerSteps = app => {
  const fill = async fields => {
    for (const [name, text] of Object.entries(fields))
      await app.type(`field-${name}`, text);
  };

  const chooseCurrency = async code => {
    await app.tap('field-currency');
    await app.type('list-search', code);
    await app.tap('currency-row', code);
  };

  // From a recipe or an open part of an order, to the line screen.
  const startLine = async (ingredient, amount, unit) => {
    await app.tap('line-add');
    await app.tap('ingredient-row', ingredient);
    await app.type('field-amount', amount);
    if (unit) await app.tap(`unit-${unit}`);
  };

  // Saves a form that was opened from `list`, and returns to Home.
  const saveAndLeave = async list => {
    await app.tap('form-save');
    await app.eventually(async () => {
      if (!(await app.texts(list)).length)
        throw new Error(`The form did not close to ${list}`);
    });
    await app.tap('header-back');
  };

  // Leaves the new order open and unsaved.
  const startOrder = async ({
    customer = 'Rivera',
    recipe,
    currency,
    ...fields
  }) => {
    await app.tap('home-new-order');
    await app.tap('field-customerId');
    await app.tap('customer-row', customer);
    if (currency) await chooseCurrency(currency);
    await app.tap('field-recipeId');
    await app.tap('recipe-row', recipe);
    await fill(fields);
  };

  return {
    fill,
    chooseCurrency,
    startLine,
    startOrder,

    addIngredient: async (
      name,
      packPrice,
      packQty,
      unit,
      {currency, ...fields} = {},
    ) => {
      await app.tap('home-ingredients');
      await app.tap('list-add');
      if (currency) await chooseCurrency(currency);
      await fill({name, packPrice, packQty, ...fields});
      await app.tap(`unit-${unit}`);
      await saveAndLeave('ingredient-row');
    },

    // Each line is [ingredient, amount, unit].
    addRecipe: async (name, baseServings, lines) => {
      await app.tap('home-recipes');
      await app.tap('list-add');
      await fill({name, baseServings});
      for (const line of lines) {
        await startLine(...line);
        await app.tap('form-save');
      }
      await saveAndLeave('recipe-row');
    },

    addCustomer: async name => {
      await app.tap('home-customers');
      await app.tap('list-add');
      await fill({name});
      await saveAndLeave('customer-row');
    },

    addOrder: async order => {
      await startOrder(order);
      await app.tap('form-save');
    },

    restoreBackup: async text => {
      await app.tap('home-settings');
      await app.pickBackup(text);
      await app.tap('dialog-confirm');
      await app.eventually(async () => {
        if ((await app.texts('toast'))[0] !== 'Backup restored')
          throw new Error('The backup was not restored');
      });
      await app.tap('header-back');
    },

    // Stops at Save's answer, which is a dialog if open orders are reached.
    editPackPrice: async (name, packPrice) => {
      await app.tap('home-ingredients');
      await app.tap('ingredient-row', name);
      await fill({packPrice});
      await app.tap('form-save');
    },

    // From an open order to the reuse screen, with its customer chosen.
    reuseFor: async customer => {
      await app.tap('order-reuse');
      await app.eventually(async () => {
        if ((await app.texts('order-reuse')).length)
          throw new Error('The order is still showing');
      });
      await app.tap('field-customerId');
      await app.tap('customer-row', customer);
    },

    // On the Payments screen.
    addPayment: async (kind, amount) => {
      await app.tap('list-add');
      await app.tap(`kind-${kind}`);
      await fill({amount});
      await app.tap('form-save');
    },

    // On an open enquiry: confirms it, holding its price, and goes on to `stage`.
    advanceTo: async stage => {
      const stages = [
        'Confirmed',
        'Baking',
        'Decorating',
        'Ready',
        'Delivered',
      ];
      for (const next of stages.slice(0, stages.indexOf(stage) + 1)) {
        await app.tap('order-advance', next);
        if (next === 'Confirmed') await app.tap('dialog-confirm');
        await app.eventually(async () => {
          if ((await app.texts('order-stage'))[0] !== next)
            throw new Error(`Not yet ${next}`);
        });
      }
    },
  };
};

module.exports = {bakerSteps};
