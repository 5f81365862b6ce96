import {pdfPages} from './pdfPages';
import {browserForThisFile} from './phones';

const newApp = browserForThisFile();

const TITLE = '<script>window.ran = true</script> Свадебный торт 🎂';
const CUSTOMER = 'ليلى حداد';
const RECIPE = '千层蛋糕 <b>layers</b>';
const FOODS = [
  'Plain wheat meal',
  'ماء الورد',
  '低筋面粉',
  'Сливочное масло',
  'Strawberries 🍓',
  'Dark couverture & cocoa nibs, single origin, chopped small and kept cool',
];
const STEPS = Array.from(
  {length: 45},
  (_, at) =>
    `Step ${at + 1}: chill the tier, trim its edge, brush it with syrup and check that it stands level before the next one goes on top.`,
);
const NOTES = [
  '<img src="https://example.invalid/x" onerror="window.ran = true"> &amp;',
  'اكتب على الكعكة: عيد ميلاد سعيد يا ليلى!',
  '生日快乐 🎉',
  'x'.repeat(200),
  ...STEPS,
].join('\n');

// Line n is 4n g for 10 servings, so 10n g for 25. Together they are
// 10 × (60 × 61 ÷ 2) = 18,300 g at 2.50 a kg, or 45.75. ÷ 0.7 that is 65.36.
const LINES = Array.from({length: 60}, (_, at) => ({
  name: `${FOODS[at % FOODS.length]} ${at + 1}`,
  grams: String(4 * (at + 1)),
  printed: `${10 * (at + 1)} g`,
}));

const stock = async bakery => {
  const lines = [];
  for (const {name, grams} of LINES)
    lines.push([await bakery.addIngredient({name}), grams, 'g']);
  const order = await bakery.addOrder({
    recipe: await bakery.addRecipe({name: RECIPE, lines}),
    customerId: (await bakery.addCustomer({name: CUSTOMER})).id,
    title: TITLE,
    dueAt: '2027-01-13T14:30:00',
    servings: 25,
    notes: NOTES,
  });
  await bakery.addPayment(order, {amount: '40.0000'});
};

const unspaced = text => text.replace(/\s/g, '');

test('a long sheet in many scripts is printed whole, and her text stays text', async () => {
  const {app} = await newApp({stock});
  await app.tap('order-row');
  await app.tap('order-pdf');
  await app.tap('sheet-share');
  const html = await app.page.locator('iframe').getAttribute('srcdoc');

  // Outside the preview's sandboxed frame, as in a phone's PDF renderer. A script
  // or picture that the sheet's policy had to block would be a console error.
  const {page} = app;
  await page.goto('about:blank');
  await page.setContent(html);
  expect(await page.evaluate(() => window.ran)).toBeUndefined();
  expect(await page.locator('script, img, b').count()).toBe(0);
  expect(await page.locator('h1').textContent()).toBe(TITLE);
  expect(await page.locator('.notes').textContent()).toBe(NOTES);
  expect(
    await page
      .locator('tr')
      .evaluateAll(rows =>
        rows.map(row => [...row.cells].map(cell => cell.textContent)),
      ),
  ).toEqual([
    ['Customer', CUSTOMER],
    ['Due', 'Wed 13 Jan 2027, 2:30 PM'],
    ['Servings', '25'],
    ['Stage', 'Enquiry'],
    ['Price', '65.36 USD'],
    ['Paid', '40.00 USD'],
    ['Balance', '25.36 USD'],
    [RECIPE, '25 servings'],
    ...LINES.map(({name, printed}) => [name, printed]),
  ]);

  // Only Latin text is read back, as the rest depends on the machine's fonts.
  const pdf = await page.pdf({preferCSSPageSize: true});
  const numbered = pdfPages(pdf).map(unspaced);
  const pages = numbered.map((text, at) => {
    const number = `${at + 1}/${numbered.length}`;
    expect(text).toContain(number);
    return text.replace(number, '');
  });
  expect(pages[0]).toContain(unspaced('<script>window.ran = true</script>'));
  // The number that ends a name can run into its amount.
  expect(pages.join('').match(/\d+g/g)).toEqual(
    LINES.map(({printed}) => expect.stringMatching(`${unspaced(printed)}$`)),
  );
  const pagesOfLines = pages.filter(text => /\d+g/.test(text));
  expect(pagesOfLines.length).toBeGreaterThan(1);
  for (const text of pagesOfLines)
    expect(text).toContain(unspaced('<b>layers</b> 25 servings'));
  expect(pages.join('')).toContain(unspaced('x'.repeat(200) + STEPS.join('')));
  expect(pages[0]).toContain(
    unspaced('Price 65.36 USD Paid 40.00 USD Balance 25.36 USD'),
  );
});
