import {MANIFEST_KEY} from '../../src/storage/pieces';
import {putIngredient} from '../../src/store/commands/ingredients';
import {stockKitchen} from '../support/kitchen';
import {browserForThisFile} from './phones';

const newApp = browserForThisFile();

// A delivered cake with a deposit and a line that needs a density, made before
// butter went up, so that warnings and the price comparison show too.
const stock = async bakery => {
  const {flour, butter, addCake} = await stockKitchen(null)(bakery);
  const recipe = await bakery.addRecipe({
    name: 'Loaf',
    lines: [
      [butter, '500', 'g'],
      [flour, '2', 'cup'],
    ],
  });
  await bakery.addPayment(
    await addCake({recipe, stage: 'delivered', notes: 'No nuts'}),
  );
  await bakery.dispatch(putIngredient({...butter, packPrice: '5.4000'}));
};

// Colours would be judged wrongly while a dialog is fading in.
const isOpaque = element => {
  for (let at = element; at; at = at.parentElement)
    if (getComputedStyle(at).opacity !== '1') return false;
  return true;
};

const seriousFindings = async (page, id) => {
  const shown = page.getByTestId(id).filter({visible: true}).first();
  await page.waitForFunction(isOpaque, await shown.elementHandle());
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.addScriptTag({path: require.resolve('axe-core/axe.min.js')});
  const violations = await page.evaluate(() =>
    window.axe
      .run({resultTypes: ['violations']})
      .then(results => results.violations),
  );
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .flatMap(rule => rule.nodes.map(({html}) => `${rule.id}: ${html}`));
};

// `audit(screen, id)` waits for that testID and runs axe, and `open` taps first.
// A test goes on through its screens, and then fails with all that was found.
const auditTest = (name, options, visit) =>
  test(`axe finds nothing serious in ${name}`, async () => {
    const phone = await newApp(options);
    const found = [];
    const audit = async (screen, id) => {
      const findings = await seriousFindings(phone.app.page, id);
      found.push(...findings.map(finding => `${screen}: ${finding}`));
    };
    const open = async (screen, tapped, shown) => {
      await phone.app.tap(...[tapped].flat());
      await audit(screen, shown);
    };
    await visit({...phone, audit, open});
    expect(found).toEqual([]);
  });

auditTest('the lists and their forms', {stock}, async ({app, audit, open}) => {
  await audit('Home', 'order-row');
  await app.type('home-search', 'r');
  await audit('Search', 'customer-row');
  await app.restart();

  await open('Ingredients', 'home-ingredients', 'ingredient-row');
  await open('Ingredient', ['ingredient-row', 'Flour'], 'density-preset');
  await open('Currencies', 'field-currency', 'currency-row');
  await app.restart();

  await open('Recipes', 'home-recipes', 'recipe-row');
  await open('Recipe', ['recipe-row', 'Loaf'], 'line-row');
  await open('Line', ['line-row', 'Flour'], 'field-amount');
  await app.restart();

  await open('Customers', 'home-customers', 'customer-row');
  await open('Customer', ['customer-row', 'Rivera'], 'order-again');
  await app.restart();

  await open('Settings', 'home-settings', 'settings-export');
});

auditTest('the screens of an order', {stock}, async ({app, open}) => {
  await open('New order', 'home-new-order', 'order-from-past');
  await open('New order with errors', 'form-save', 'error-customerId');
  await open('Past orders', 'order-from-past', 'list-search');
  await open('Reuse', 'order-row', 'comparison');
  await app.restart();

  await app.tap('order-row');
  await open('Order', 'part-toggle', 'line-row');
  await open('Production sheet', 'order-pdf', 'sheet');
  await app.tap('header-back');
  await open('Payments', 'order-payments', 'payment-row');
  await open('Payment', 'payment-row', 'field-amount');
  await open('A dialog', 'form-delete', 'dialog');
});

auditTest(
  'an empty, crashed, damaged or locked app',
  {},
  async ({app, baker, faults, audit}) => {
    const store = (database, key, value) =>
      app.page.evaluate(
        entry =>
          new Promise(resolve => {
            indexedDB.open(entry.database).onsuccess = ({target}) => {
              const write = target.result.transaction('entries', 'readwrite');
              write.objectStore('entries').put(entry.value, entry.key);
              write.oncomplete = () => resolve();
            };
          }),
        {database, key, value},
      );

    await audit('Empty Home', 'home-new-order');
    await baker.addCustomer('Zoë');

    // Search cannot be drawn without this.
    await app.page.evaluate(() => delete String.prototype.normalize);
    await app.type('home-search', 'ë');
    await audit('Crash', 'crash');
    expect(faults.splice(0)).toEqual([expect.stringContaining('normalize')]);

    await store('records', MANIFEST_KEY, '{');
    await app.restart();
    await audit('Recovery', 'recovery');

    await store('entitlement-local', 'unlocked', 'false');
    await app.restart();
    await audit('Unlock', 'unlock');
  },
);
