import {generateBackup} from '../../bench/generateBackup';
import {putIngredient} from '../../src/store/commands/ingredients';
import {finishOpening, openRecords} from '../../src/store/commands/launch';
import {putOrder, removeOrder} from '../../src/store/commands/orders';
import {openBakery} from '../support/bakery';
import {bakeryWith, diskWith, ordersOf, recordsOf} from './helpers/records';

const FAILURES = [
  ['fails', {}],
  ['fails after applying', {applied: true}],
  ['is cut off', {cutOff: true}],
  ['is cut off after applying', {applied: true, cutOff: true}],
];

// Six full pages of orders, so that a new order starts a page.
const start = generateBackup({orderCount: 96, seed: 1, linesPerOrder: 3});
const otherText = JSON.stringify(
  generateBackup({orderCount: 100, seed: 2, linesPerOrder: 3}),
);
const [oldOrder] = start.orders;
const oldLines = start.orderLines.slice(0, 3).map(line => ({...line, part: 0}));
const openOrder = start.orders.findLast(({stage}) => stage === 'enquiry');
const {ingredientId} = start.orderLines.find(
  line => line.orderId === openOrder.id,
);

const putCopy = (bakery, changes, lines) =>
  bakery.dispatch(
    putOrder({
      order: {...bakery.record('orders', oldOrder.id), ...changes},
      lines,
    }),
  );

const ACTIONS = {
  'saving a new order': bakery =>
    putCopy(
      bakery,
      {id: 'new'},
      oldLines.map(line => ({...line, id: `new ${line.position}`})),
    ),
  'saving an old order': bakery =>
    putCopy(bakery, {servings: 999}, oldLines.slice(1)),
  'a payment': bakery => bakery.addPayment(oldOrder, {id: 'new'}),
  'a delete': bakery => bakery.dispatch(removeOrder(oldOrder.id)),
  'a price change': bakery =>
    bakery.dispatch(putIngredient({id: ingredientId, packPrice: '77.0000'})),
  'a restore': bakery => bakery.restore(otherText),
};

let startingData;
beforeAll(async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'setTimeout']});
  startingData = (await bakeryWith(start)).disk.data;
});
afterAll(() => jest.useRealTimers());

// With no order's lines in memory, so that actions have reads to fail too.
const freshBakery = async () => {
  const bakery = await openBakery(diskWith(startingData));
  await bakery.dispatch(openRecords());
  return bakery;
};

const contentsAfterRestart = async ({disk}) => {
  const bakery = await openBakery(diskWith(disk.data));
  return JSON.stringify([await recordsOf(bakery), ordersOf(bakery)]);
};

// The second save shares no page with any action, and the tidying must not
// remove what an unconfirmed write left in use.
const carryOn = async bakery => {
  await bakery.dispatch(finishOpening());
  await bakery.addCustomer({id: 'later'});
};

describe.each(Object.entries(ACTIONS))('%s', (_, act) => {
  const clean = {};
  beforeAll(async () => {
    const untouched = await freshBakery();
    clean.before = await contentsAfterRestart(untouched);
    await carryOn(untouched);
    clean.beforeThenMore = await contentsAfterRestart(untouched);

    const bakery = await freshBakery();
    bakery.disk.calls = 0;
    await act(bakery);
    clean.calls = bakery.disk.calls;
    clean.after = await contentsAfterRestart(bakery);
    await carryOn(bakery);
    clean.afterThenMore = await contentsAfterRestart(bakery);
  });

  const atEveryCall = async (failure, check) => {
    expect(clean.after).not.toBe(clean.before);
    for (let call = 1; call <= clean.calls; call++) {
      const bakery = await freshBakery();
      bakery.disk.failOn(call, failure);
      const error = await act(bakery).then(
        () => null,
        reason => reason,
      );
      bakery.disk.heal();
      if (error) expect(error.code).toBe('storage');
      await check(bakery, !error);
    }
  };

  test.each(FAILURES)('is whole or absent when a call %s', (__, failure) =>
    atEveryCall(failure, async (bakery, isDone) => {
      const allowed = isDone ? [clean.after] : [clean.before, clean.after];
      expect(allowed).toContain(await contentsAfterRestart(bakery));
      await bakery.dispatch(finishOpening());
      expect(allowed).toContain(await contentsAfterRestart(bakery));
    }),
  );

  test.each(FAILURES)(
    'leaves later saves true to what was reported when a call %s',
    (__, failure) =>
      atEveryCall(failure, async (bakery, isDone) => {
        await carryOn(bakery);
        expect(await contentsAfterRestart(bakery)).toBe(
          isDone ? clean.afterThenMore : clean.beforeThenMore,
        );
      }),
  );

  test.each(FAILURES)('can be tried again when a call %s', (__, failure) =>
    atEveryCall(failure, async (bakery, isDone) => {
      if (!isDone) await act(bakery);
      expect(await contentsAfterRestart(bakery)).toBe(clean.after);
    }),
  );
});

test.each(FAILURES.slice(0, 2))(
  'a restore that is refused when a call %s leaves the disk as it was',
  async (_, failure) => {
    let refusals = 0;
    for (let call = 1; ; call++) {
      const bakery = await freshBakery();
      bakery.disk.failOn(call, failure);
      if (
        await bakery.restore(otherText).then(
          () => true,
          () => false,
        )
      )
        break;
      expect(bakery.disk.data).toEqual(startingData);
      refusals += 1;
    }
    expect(refusals).toBeGreaterThan(2);
  },
);

describe.each([
  ['the first launch', () => []],
  ['a later launch', () => startingData],
])('%s', (_, entries) => {
  test.each(FAILURES)(
    'blocks, and then opens on a retry, when a call %s',
    async (__, failure) => {
      const clean = await openBakery(diskWith(entries()));
      const {calls} = clean.disk;
      const expected = await contentsAfterRestart(clean);
      for (let call = 1; call <= calls; call++) {
        const disk = diskWith(entries());
        disk.failOn(call, failure);
        const bakery = await openBakery(disk);
        disk.heal();
        expect(bakery.getState().session).toMatchObject({
          status: 'blocked',
          blockedBy: 'unreadable',
        });
        await expect(bakery.addCustomer()).rejects.toMatchObject({
          code: 'blocked',
        });
        expect(await contentsAfterRestart(bakery)).toBe(expected);

        await bakery.dispatch(openRecords());
        expect(await recordsOf(bakery)).toEqual(await recordsOf(clean));
      }
    },
  );
});

test('saves that are not awaited all land, past one that fails', async () => {
  const bakery = await openBakery();
  bakery.disk.failOn(2, {applied: true});
  await Promise.allSettled(['a', 'b', 'c'].map(id => bakery.addCustomer({id})));
  const {customers} = await recordsOf(await bakery.restart());
  expect(customers.map(({id}) => id)).toEqual(['a', 'c']);
});
