import fc from 'fast-check';
import {createRandom} from '../../bench/createRandom';
import {bucketBy, mapValues} from '../../src/domain/collections';
import {withRememberedFigures} from '../../src/domain/orders/orderRecord';
import {openRecords} from '../../src/store/commands/launch';
import {openBakery} from '../support/bakery';
import {BAKER_ACTIONS} from './helpers/bakerActions';
import {createModel} from './helpers/createModel';
import {LONG_TIMEOUT, runs} from './helpers/effort';
import {ordersOf, recordsOf} from './helpers/records';

const copyOf = data => JSON.parse(JSON.stringify(data));
const idsOf = records => records.map(({id}) => id).sort();
const withoutZeros = figure =>
  typeof figure === 'string' ? figure.replace(/\.?0+$/, '') : figure;
const contentsOf = (lines = []) =>
  lines.map(({amount, unit}) => [amount, unit]);

const expectSameFigures = ({bakery, model}) =>
  expect(
    ordersOf(bakery).map(({id, stage, remembered}) => [
      id,
      stage,
      mapValues(remembered, withoutZeros),
    ]),
  ).toEqual(
    Object.values(model.data.orders).map(order => [
      order.id,
      order.stage,
      model.figuresOf(order),
    ]),
  );

const expectSameRecords = async ({bakery, model}) => {
  const records = await recordsOf(bakery);
  for (const [type, byId] of Object.entries(model.data)) {
    expect(idsOf(records[type])).toEqual(Object.keys(byId).sort());
  }
  for (const ingredient of records.ingredients) {
    expect(ingredient).toMatchObject(model.data.ingredients[ingredient.id]);
  }
  const recipeLines = bucketBy(records.recipeLines, line => line.recipeId);
  for (const {id, lines} of Object.values(model.data.recipes)) {
    expect(recipeLines.get(id) ?? []).toMatchObject(lines);
  }
  const orderLines = bucketBy(records.orderLines, line => line.orderId);
  const payments = bucketBy(records.payments, payment => payment.orderId);
  for (const order of ordersOf(bakery)) {
    const lines = orderLines.get(order.id) ?? [];
    const paid = payments.get(order.id) ?? [];
    const expected = model.data.orders[order.id];
    expect([order.customerId, contentsOf(lines), idsOf(paid)]).toEqual([
      expected.customerId,
      contentsOf(expected.lines),
      idsOf(expected.payments),
    ]);
    expect(withRememberedFigures(order, lines, paid)).toEqual(order);
  }
};

const STEPS = {
  ...BAKER_ACTIONS,
  restart: async world => {
    world.bakery = await world.bakery.restart();
    // Opening again drops the recent orders' lines from memory.
    if (world.random.chance(0.7)) await world.bakery.dispatch(openRecords());
    await expectSameRecords(world);
  },
  export: async world => {
    world.backup = {
      text: await world.bakery.exportText(),
      data: copyOf(world.model.data),
    };
  },
  restore: async ({bakery, model, backup}) => {
    if (!backup) return;
    await bakery.restore(backup.text);
    model.data = copyOf(backup.data);
  },
  // A write that lands but reports failure is taken back by the next one.
  failedSave: async world => {
    const {bakery, random} = world;
    const act =
      BAKER_ACTIONS[
        random.pick(['addOrder', 'changePrice', 'removeOrder', 'move', 'pay'])
      ];
    bakery.disk.failOn(random.between(1, 2), {applied: random.chance(0.5)});
    await act(world).catch(error => expect(error.code).toBe('storage'));
    bakery.disk.heal();
    await BAKER_ACTIONS.addCustomer(world);
  },
};

const OPENING = [
  'addIngredient',
  'addIngredient',
  'addIngredient',
  'addRecipe',
  'addCustomer',
  'addOrder',
];
const FREQUENT = ['changePrice', 'move', 'move', 'move', 'pay', 'restart'];
const step = fc.noBias(fc.constantFrom(...Object.keys(STEPS), ...FREQUENT));

test(
  'random sequences of a baker’s actions agree with a plain model',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(step, {maxLength: 100, size: 'max'}),
        fc.noBias(fc.nat()),
        async (steps, seed) => {
          const world = {
            bakery: await openBakery(),
            model: createModel(),
            random: createRandom(seed),
          };
          for (const name of [...OPENING, ...steps, 'restart']) {
            await STEPS[name](world);
            expectSameFigures(world);
          }
        },
      ),
      runs(30, 1000),
    ),
  LONG_TIMEOUT,
);
