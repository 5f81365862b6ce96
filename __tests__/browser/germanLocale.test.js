import {browserForThisFile} from './phones';

const newApp = browserForThisFile();

test('a recipe typed the German way is costed, and saving it again changes nothing', async () => {
  const {app, baker, sees, mentions, holds} = await newApp({locale: 'de-DE'});
  await baker.addIngredient('Mehl', '1,80', '1,5', 'kg', {
    densityGPerMl: '0,55',
  });
  await app.tap('home-recipes');
  await app.tap('list-add');
  await baker.fill({name: 'Hefezopf', baseServings: '12'});

  // 1.80 for 1,500 g is 0.0012 a gram, so 1,250 g cost 1.50.
  await baker.startLine('Mehl', '1.250', 'g');
  await app.tap('form-save');
  await sees('number-reading', '1250', '1,25');
  await app.tap('number-reading', '1250');
  await sees('line-cost', '1,50 USD');
  await app.tap('form-save');

  // 125 g × 0.0012 = 0.15. Three decimals after a comma are not a group.
  await baker.startLine('Mehl', '0,125', 'kg');
  await sees('line-cost', '0,15 USD');
  await app.tap('form-save');

  // 4/3 × 236.588 ml × 0.55 = 173.498 g, which cost 0.2082.
  await baker.startLine('Mehl', '1', 'cup');
  await app.tap('fraction-⅓');
  await sees('line-cost', '0,21 USD');
  await app.tap('form-save');
  await app.tap('form-save');

  // 1.50 + 0.15 + 0.2082 = 1.8582.
  await mentions('recipe-row', '1,86 USD');
  await app.tap('header-back');
  await app.tap('home-settings');
  const linesOnFile = async () =>
    JSON.parse(await app.exportBackup()).recipeLines;
  const saved = await linesOnFile();
  expect(saved).toMatchObject([
    {amount: '1250.0000', unit: 'g'},
    {amount: '0.1250', unit: 'kg'},
    {amount: '1.3333', exactAmount: '4/3', unit: 'cup'},
  ]);

  await app.restart();
  await app.tap('home-recipes');
  await app.tap('recipe-row', 'Hefezopf');
  await mentions('line-row', '1.250 g', '0,125 kg', '1⅓ cups');
  for (const [at, text] of ['1250', '0,125', '1⅓'].entries()) {
    await app.tap('line-row', at);
    await holds('amount', text);
    await app.tap('form-save');
  }
  await sees('recipe-cost', '1,86 USD');
  // A new name, so that the recipe is certainly written.
  await baker.fill({name: 'Osterzopf'});
  await app.tap('form-save');
  await mentions('recipe-row', 'Osterzopf', '1,86 USD');
  await app.tap('header-back');
  await app.tap('home-settings');
  expect(await linesOnFile()).toEqual(saved);
});
