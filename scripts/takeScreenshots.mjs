// Fills an empty preview as a baker would, and saves the README's pictures.
import {bakerSteps} from './preview/bakerSteps.js';
import {openPreview} from './preview/openPreview.js';
import {pageDriver} from './preview/pageDriver.js';

const SETTLE_MS = 600;

const preview = await openPreview();
const {page} = await preview.newPhone({deviceScaleFactor: 2});
await page.clock.setFixedTime(new Date(2027, 0, 6, 9));
await page.reload();
const app = pageDriver(page);
const baker = bakerSteps(app);

// `topId` names what to scroll to the top first.
const shoot = async (name, topId) => {
  if (topId) {
    await page
      .getByTestId(topId)
      .filter({visible: true})
      .evaluate(element => {
        element.style.scrollMarginTop = '56px';
        element.scrollIntoView();
      });
  }
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({path: `docs/images/${name}.png`});
};

const addCake = (title, customer, day, servings, labourHours) =>
  baker.addOrder({
    customer,
    recipe: 'Vanilla sponge',
    title,
    dueAt: `2027-01-${day}T11:00`,
    servings,
    labourHours,
    hourlyRate: '18',
    decorationCost: '12.50',
    overheadCost: '6',
  });

await baker.addIngredient('Flour', '2.40', '1.5', 'kg', {scoopGrams: '125'});
await baker.addIngredient('Butter', '3.20', '250', 'g');
await baker.addIngredient('Sugar', '1.90', '1', 'kg', {scoopGrams: '200'});
await baker.addIngredient('Eggs', '4.20', '12', 'pc');
await baker.addRecipe('Vanilla sponge', '12', [
  ['Flour', '2', 'cup'],
  ['Butter', '225'],
  ['Sugar', '1⅓', 'cup'],
  ['Eggs', '4'],
]);
for (const name of ['Corner café', 'Village school', 'Rowing club'])
  await baker.addCustomer(name);
await addCake('Anniversary cake', 'Corner café', '07', '30', '3:30');
await addCake('Spring fair cake', 'Village school', '12', '60', '5');
await addCake('Regatta cake', 'Rowing club', '23', '40', '4');

await app.tap('order-row', 'Spring fair');
await baker.advanceTo('Confirmed');
await app.tap('header-back');
await app.tap('order-row', 'Anniversary');
await baker.advanceTo('Decorating');
await app.tap('order-payments');
await baker.addPayment('deposit', '50');
await app.restart();
await shoot('home');

await app.tap('order-row', 'Regatta');
await shoot('price', 'cost-ingredients');

await app.restart();
await app.tap('home-recipes');
await app.tap('recipe-row');
await shoot('recipe');

await app.restart();
await baker.editPackPrice('Butter', '4.50');
await app.tap('dialog-confirm');
await app.tap('header-back');
await app.tap('order-row', 'Anniversary');
await baker.reuseFor('Rowing club');
await shoot('reuse');

await preview.close();
