import {putOrder} from '../../src/store/commands/orders';
import {openBakery} from '../support/bakery';
import {
  bakeryWith,
  recordsIn,
  recordsOf,
  sampleBackup,
} from './helpers/records';

const sampleText = JSON.stringify(sampleBackup());

const rewritten = change => JSON.stringify(sampleBackup(), change);
const isRecord = value => value?.constructor === Object;
const isDecimal = value =>
  typeof value === 'string' && /^\d+\.\d{4}$/.test(value);

const edited = change => {
  const file = sampleBackup();
  change(file);
  return JSON.stringify(file);
};

const restored = async text => {
  const bakery = await openBakery();
  await bakery.restore(text);
  return bakery.restart();
};

describe('a valid backup', () => {
  test.each([
    ['a leading BOM', `\ufeff${sampleText}`],
    [
      'any white space',
      ` \r\n${JSON.stringify(sampleBackup(), null, '\t').replaceAll('\n', '\r\n')}\n\n`,
    ],
    [
      'any key order',
      rewritten((_, value) =>
        isRecord(value)
          ? Object.fromEntries(Object.entries(value).reverse())
          : value,
      ),
    ],
    [
      'unknown keys',
      rewritten((key, value) =>
        isRecord(value) && key !== 'extra'
          ? {...value, extra: {a: [1]}}
          : value,
      ),
    ],
    [
      'absent optional fields',
      rewritten((_, value) =>
        [null, '', false].includes(value) ? undefined : value,
      ),
    ],
    [
      'decimals as JSON numbers',
      rewritten((_, value) => (isDecimal(value) ? Number(value) : value)),
    ],
    [
      'fewer than 4 places',
      rewritten((_, value) =>
        isDecimal(value) ? value.replace(/\.?0+$/, '') : value,
      ),
    ],
    [
      'lower-case currency codes',
      sampleText.replace(/USD|EUR/g, code => code.toLowerCase()),
    ],
    [
      'lines out of order',
      edited(file =>
        [file.orderLines, file.recipeLines].forEach(lines => lines.reverse()),
      ),
    ],
    [
      'a line whose ingredient is missing',
      edited(file => (file.orderLines[3].ingredientId = 'gone')),
    ],
  ])('may have %s', async (_, text) => {
    expect(text).not.toBe(sampleText);
    expect(await recordsOf(await restored(text))).toEqual(
      recordsIn(sampleText),
    );
  });

  test('replaces everything, and leaves no old piece behind', async () => {
    const bakery = await bakeryWith(sampleBackup());
    const empty = await openBakery();
    await bakery.restore(await empty.exportText());
    expect(await recordsOf(await bakery.restart())).toEqual(
      await recordsOf(empty),
    );
    expect(bakery.disk.data.size).toBe(empty.disk.data.size);
  });

  test('prices a line without a basis by its ingredient while open, and else by its saved cost', async () => {
    const bakery = await restored(
      edited(file => {
        file.orders[1].reusedFromId = null;
        file.orderLines.forEach(line => delete line.basis);
        file.orderLines[0].unitCostAtSave = null;
      }),
    );
    const pricesOf = async id =>
      (await bakery.wholeOrder(id)).lines.map(line => line.basis?.packPrice);
    expect(await pricesOf('wedding')).toEqual([
      undefined,
      '0.0127',
      '0.5000',
      '0.9000',
    ]);
    expect(await pricesOf('birthday')).toEqual([
      '0.5200',
      '3.0000',
      '7.2000',
      '0.9000',
    ]);
  });
});

describe('an invalid backup leaves the data as it was', () => {
  const expectRefusal = async (text, problem) => {
    const bakery = await bakeryWith(sampleBackup());
    const [data, state] = [new Map(bakery.disk.data), bakery.getState()];
    await expect(bakery.restore(text)).rejects.toMatchObject(problem);
    expect(bakery.disk.data).toEqual(data);
    expect(bakery.getState()).toBe(state);
  };

  test.each([
    ['an empty file', '', 'notJson'],
    ['plain text', 'Dear Ana,', 'notJson'],
    ['a file cut short', sampleText.slice(0, -40), 'notJson'],
    ['null', 'null', 'noMarker'],
    ['deep nesting', '['.repeat(1e5) + ']'.repeat(1e5), 'noMarker'],
    ['another marker', edited(file => (file.format = 'recipes')), 'noMarker'],
    ['no version', edited(file => delete file.schemaVersion), 'noVersion'],
    [
      'a newer version',
      edited(file => (file.schemaVersion = 2)),
      'newerBackup',
    ],
    [
      'orders that are not a list',
      edited(file => (file.orders = {})),
      'notAList',
    ],
    ['a missing list', edited(file => delete file.payments), 'notAList'],
    ['no settings', edited(file => delete file.settings), 'notARecord'],
  ])('%s', (_, text, code) => expectRefusal(text, {code}));

  test.each([
    ['ingredients', 'packQty', '0', 'notPositive'],
    ['ingredients', 'packPrice', '1.00001', 'places'],
    ['ingredients', 'packPrice', '1,5', 'notANumber'],
    ['ingredients', 'packUnit', 'stone', 'unknownValue'],
    ['ingredients', 'id', 'flour', 'duplicateId'],
    ['customers', 'name', ' ', 'required'],
    ['recipeLines', 'ingredientId', 'gone', 'danglingId'],
    ['recipeLines', 'recipeId', 'gone', 'danglingId'],
    ['recipeLines', 'amount', '0.5', 'disagrees'],
    ['orders', 'customerId', 'gone', 'danglingId'],
    ['orders', 'marginPct', 95, 'margin'],
    ['orders', 'servings', 1001, 'servings'],
    ['orders', 'currency', 'DEM', 'unknownValue'],
    ['orders', 'dueAt', '2027-02-30T12:00:00', 'notADate'],
    ['orders', 'labourHours', '3', 'disagrees'],
    ['orders', 'decorationCost', '11', 'disagrees'],
    ['orderLines', 'orderId', 'gone', 'danglingId'],
    ['orderLines', 'part', 2, 'danglingId'],
    ['payments', 'orderId', 'gone', 'danglingId'],
    ['payments', 'amount', -10, 'negative'],
  ])('%s with a %s of %j', (type, field, value, code) =>
    expectRefusal(
      edited(file => (file[type][1][field] = value)),
      {code, params: {type, field, position: 2}},
    ),
  );
});

describe('nothing is written that a restore would refuse', () => {
  const saveWedding = async (bakery, change) => {
    const {order, lines} = await bakery.wholeOrder('wedding');
    await bakery.dispatch(
      putOrder({order, lines: lines.map(line => ({...line, ...change}))}),
    );
  };

  test.each([
    ['disagrees', {amount: '9.0000'}],
    ['danglingId', {part: 2}],
  ])('a save is refused as %s', async (code, change) => {
    const bakery = await bakeryWith(sampleBackup());
    await expect(saveWedding(bakery, change)).rejects.toMatchObject({code});
    expect(await recordsOf(bakery)).toEqual(recordsIn(sampleText));
  });

  test('an export fails on a duplicate id', async () => {
    const bakery = await bakeryWith(sampleBackup());
    await saveWedding(bakery, {id: 'same'});
    await expect(bakery.exportText()).rejects.toMatchObject({
      code: 'duplicateId',
    });
  });
});

describe('text that did not survive another encoding', () => {
  test('is refused by name', async () => {
    const text = Buffer.from(
      sampleText.replace(/[\u0100-\uffff]/g, '?'),
      'latin1',
    ).toString();
    await expect(restored(text)).rejects.toMatchObject({code: 'notUtf8'});
  });

  test('is told apart from a replacement mark in her own notes', async () => {
    const bakery = await openBakery();
    const {id} = await bakery.addCustomer({notes: 'Pasted \ufffd'});
    const copy = await restored(await bakery.exportText());
    expect(copy.record('customers', id).notes).toBe('Pasted \ufffd');
  });
});
