import {MAX_BACKUP_BYTES} from '../../src/constants/limits';
import {utf8Length} from '../../src/storage/backup/backupFormat';
import {openBakery} from '../support/bakery';
import {bakeryWith, recordsOf, sampleBackup} from './helpers/records';

const copies = (count, record) =>
  Array.from({length: count}, (_, at) => ({...record, id: `copy ${at}`}));

const linesOf = type => count => file =>
  (file[type] = copies(count, file[type][0]));
const notes = text => file => (file.orders[0].notes = text);
const price = value => file => (file.ingredients[0].packPrice = value);

const restoreWith = change => {
  const file = sampleBackup();
  change(file);
  return bakeryWith(file);
};

test.each(
  [
    ['lines in a recipe', linesOf('recipeLines'), 300, 301, 'tooManyLines'],
    ['lines in an order', linesOf('orderLines'), 300, 301, 'tooManyLines'],
    ['notes', notes, 'x'.repeat(10000), 'x'.repeat(10001), 'tooLong'],
    [
      'notes of emoji',
      notes,
      '🎂'.repeat(10000),
      '🎂'.repeat(10001),
      'tooLong',
    ],
    ['a decimal', price, '999999999999.9999', '1000000000000.0000', 'tooLarge'],
    ['a JSON number', price, 999999999999, 1e12, 'tooLarge'],
  ].map(([name, ...rest]) => [name, rest]),
)(
  'a restore takes %s up to the limit',
  async (_, [changeTo, most, tooMuch, code]) => {
    const exported = await recordsOf(await restoreWith(changeTo(most)));
    expect(await recordsOf(await bakeryWith(exported))).toEqual(exported);
    await expect(restoreWith(changeTo(tooMuch))).rejects.toMatchObject({code});
  },
);

test('a save is refused at the same limits', async () => {
  const bakery = await openBakery();
  const flour = await bakery.addIngredient();
  const recipeOf = count =>
    bakery.addRecipe({lines: Array(count).fill([flour, '1.0000', 'g'])});
  const recipe = await recipeOf(300);
  const {id: customerId} = await bakery.addCustomer();
  const before = await recordsOf(bakery);

  await expect(recipeOf(301)).rejects.toMatchObject({code: 'tooManyLines'});
  await expect(
    bakery.addOrder({recipe, customerId, notes: 'x'.repeat(10001)}),
  ).rejects.toMatchObject({code: 'tooLong'});
  await expect(
    bakery.addIngredient({packPrice: '1000000000000.0000'}),
  ).rejects.toMatchObject({code: 'tooLarge'});
  expect(await recordsOf(await bakery.restart())).toEqual(before);
});

test('sizes are counted in UTF-8 bytes', () => {
  const text = 'aé\u07ff\u0800田\uffff🎂';
  expect(utf8Length(text)).toBe(Buffer.byteLength(text));
});

const tooLarge = {code: 'fileTooLarge', params: {megabytes: 100}};

test('a restore takes a file up to 100 MB', async () => {
  const bakery = await openBakery();
  const text = (await bakery.exportText()).padEnd(MAX_BACKUP_BYTES);
  await bakery.restore(text);
  await expect(bakery.restore(`${text} `)).rejects.toMatchObject(tooLarge);
});

test('an export fails once the file would pass 100 MB', async () => {
  const customer = {name: 'Tanaka', notes: '田'.repeat(10000)};
  const file = sampleBackup();
  file.customers.push(
    ...copies(Math.floor(MAX_BACKUP_BYTES / 30100), customer),
  );
  const bakery = await bakeryWith(file);

  expect(Buffer.byteLength(await bakery.exportText())).toBeLessThan(
    MAX_BACKUP_BYTES,
  );

  for (let count = 0; count < 10; count++) await bakery.addCustomer(customer);
  await expect(bakery.exportText()).rejects.toMatchObject(tooLarge);
});
