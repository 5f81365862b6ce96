import {generateBackup} from '../../bench/generateBackup';
import {finishOpening} from '../../src/store/commands/launch';
import {openBakery} from '../support/bakery';
import {
  bakeryWith,
  diskWith,
  ordersOf,
  recordsIn,
  recordsOf,
  sampleBackup,
} from './helpers/records';

const backup = generateBackup({orderCount: 96, seed: 4, linesPerOrder: 2});

const HARMS = {
  missing: (data, key) => data.delete(key),
  emptied: (data, key) => data.set(key, ''),
  truncated: (data, key) => data.set(key, data.get(key).slice(0, -9)),
  overwritten: (data, key) => data.set(key, '\0'.repeat(data.get(key).length)),
  'an empty list': (data, key) => data.set(key, '[]'),
  'a list of nothing': (data, key) =>
    data.set(key, '[null]'.padEnd(data.get(key).length)),
};

let whole;
beforeAll(async () => {
  const bakery = await bakeryWith(backup);
  whole = {data: bakery.disk.data, records: await recordsOf(bakery)};
});

const firstPieceOf = type =>
  [...whole.data.keys()].find(key => key.endsWith(`/${type}/0/0`));

const harmedDisk = (harm, key) => {
  const disk = diskWith(whole.data);
  harm(disk.data, key);
  return disk;
};

// Damage to an old order's lines or payments shows when that order is opened.
const openBlocked = async (disk, blockedBy = 'damaged') => {
  const data = new Map(disk.data);
  const bakery = await openBakery(disk);
  await bakery.wholeOrder(backup.orders[0].id).catch(() => {});
  await bakery.dispatch(finishOpening());
  expect(bakery.getState().session).toMatchObject({
    status: 'blocked',
    blockedBy,
  });
  await expect(bakery.addCustomer()).rejects.toMatchObject({code: 'blocked'});
  await expect(bakery.exportText()).rejects.toMatchObject({code: blockedBy});
  expect(disk.data).toEqual(data);
  return bakery;
};

const salvage = async bakery => {
  const text = await bakery.salvageText();
  await bakery.restore(text);
  const restarted = await bakery.restart();
  expect(await recordsOf(restarted)).toEqual(recordsIn(text));
  return {
    lacks: JSON.parse(text).lacks,
    records: recordsIn(text),
    orders: ordersOf(restarted),
  };
};

describe.each(Object.entries(HARMS))('when it is %s', (_, harm) => {
  test('the manifest blocks writing, and everything is salvaged', async () => {
    const {lacks, records} = await salvage(
      await openBlocked(harmedDisk(harm, 'manifest')),
    );
    expect(lacks).toEqual([]);
    expect(records).toEqual(whole.records);
  });

  test.each([
    ['settings', []],
    ['ingredients', ['recipeLines']],
    ['customers', []],
    ['recipes', ['recipeLines']],
    ['recipeLines', []],
    ['orders', ['orderLines', 'payments']],
    ['orderLines', []],
    ['payments', []],
  ])(
    'a piece of %s blocks writing, and the salvage says what it lacks',
    async (type, dependents) => {
      const {lacks, records} = await salvage(
        await openBlocked(harmedDisk(harm, firstPieceOf(type))),
      );
      expect(lacks).toEqual([type, ...dependents]);
      for (const name of Object.keys(records).filter(
        one => Array.isArray(records[one]) && !lacks.includes(one),
      )) {
        expect(records[name].map(({id}) => id)).toEqual(
          whole.records[name].map(({id}) => id),
        );
      }
      expect(records.orders).toHaveLength(type === 'orders' ? 80 : 96);
    },
  );
});

test('a missing piece is found at launch, however old its orders', async () => {
  const bakery = await openBakery(
    harmedDisk(HARMS.missing, firstPieceOf('orderLines')),
  );
  expect(bakery.getState().session.blockedBy).toBe('damaged');
});

test('a salvaged order keeps its price without its lines', async () => {
  const {disk} = await bakeryWith(sampleBackup());
  disk.data.delete(
    [...disk.data.keys()].find(key => key.includes('/orderLines/')),
  );
  const {orders} = await salvage(await openBakery(disk));
  expect(orders.map(order => order.remembered.price)).toEqual([
    '82.7000',
    '115.7900',
  ]);
});

test('without a manifest, salvage passes over a restore that never finished', async () => {
  const bakery = await openBakery(diskWith(whole.data));
  bakery.disk.failOn(2, {applied: true, cutOff: true});
  await expect(
    bakery.restore(JSON.stringify(sampleBackup())),
  ).rejects.toMatchObject({code: 'storage'});
  bakery.disk.heal();
  bakery.disk.data.delete('manifest');
  expect((await salvage(await openBlocked(bakery.disk))).records).toEqual(
    whole.records,
  );
});

test('data from a newer version is left alone', async () => {
  const newer = (data, key) => data.set(key, JSON.stringify({version: 2}));
  const bakery = await openBlocked(harmedDisk(newer, 'manifest'), 'newerData');
  expect(ordersOf(bakery)).toEqual([]);
});
