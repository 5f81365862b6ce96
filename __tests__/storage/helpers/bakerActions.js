import {reuseOrder} from '../../../src/domain/orders/reuse';
import {movesFrom} from '../../../src/domain/orders/stages';
import {removeCustomer} from '../../../src/store/commands/customers';
import {removeIngredient} from '../../../src/store/commands/ingredients';
import {
  moveOrder,
  putOrder,
  removeOrder,
  undoMove,
} from '../../../src/store/commands/orders';
import {putPayment, removePayment} from '../../../src/store/commands/payments';
import {removeRecipe} from '../../../src/store/commands/recipes';

// Each action first does its work in the app and then in the model, so a save
// that fails leaves the model as it was. It does nothing where it finds no
// record to act on.

const UNITS = ['g', 'kg', 'oz', 'ml', 'cup', 'pc'];

const anyOf = ({model, random}, type) =>
  random.pick(Object.values(model.data[type]));

const on = (type, act) => async world => {
  const record = anyOf(world, type);
  if (record) await act(world, record);
};

const newCosts = random => ({
  servings: random.between(1, 200),
  labourHours: random.hundredths(0, 900),
  hourlyRate: random.hundredths(0, 3000),
  marginPct: random.hundredths(0, 9499),
  agreedPrice: random.chance(0.2) ? random.hundredths(0, 30000) : null,
});

const putIngredient = async ({bakery, model, random}, {id}) => {
  const pack = {
    id,
    currency: random.chance(0.9) ? 'USD' : 'EUR',
    packPrice: random.hundredths(0, 2000),
    packQty: random.hundredths(1, 150000),
    packUnit: random.pick(UNITS),
    densityGPerMl: random.chance(0.6) ? random.hundredths(30, 150) : null,
  };
  await bakery.addIngredient(pack);
  model.putIngredient(pack);
};

const putRecipe = async (world, {id}) => {
  const {bakery, model, random} = world;
  const lines = Array.from({length: random.between(0, 5)}, () => [
    anyOf(world, 'ingredients'),
    random.hundredths(1, 9000),
    random.pick(UNITS),
  ]).filter(([ingredient]) => ingredient);
  const baseServings = random.between(1, 24);
  await bakery.addRecipe({id, baseServings, lines});
  model.data.recipes[id] = {
    id,
    baseServings,
    lines: lines.map(([ingredient, amount, unit]) => ({
      ingredientId: ingredient.id,
      amount,
      unit,
    })),
  };
};

const addOrder = on('recipes', async (world, recipe) => {
  const {bakery, model, random} = world;
  const customer = anyOf(world, 'customers');
  if (!customer) return;
  const fields = {
    id: random.id(),
    customerId: customer.id,
    currency: random.chance(0.9) ? 'USD' : 'EUR',
    ...newCosts(random),
  };
  await bakery.addOrder({
    ...fields,
    recipe: bakery.record('recipes', recipe.id),
  });
  model.data.orders[fields.id] = {
    ...recipe,
    ...fields,
    stage: 'enquiry',
    held: {},
    payments: [],
  };
});

const removing = (type, command, refusalFor, remove) =>
  on(type, async ({bakery, model}, {id}) => {
    const code = refusalFor(model.data, id);
    const removal = bakery.dispatch(command(id));
    if (code) return expect(removal).rejects.toMatchObject({code});
    await removal;
    if (remove) remove(model, id);
    else delete model.data[type][id];
  });

const move = async ({bakery, model, random}, order) => {
  const stage = random.pick(
    Object.values(movesFrom(order.stage)).filter(Boolean),
  );
  const holdsPrice = random.chance(0.2);
  await bakery.dispatch(moveOrder(order.id, stage, {holdsPrice}));
  model.move(order, stage);
  if (holdsPrice) order.agreedPrice = model.figuresOf(order).price;
};

export const BAKER_ACTIONS = {
  addIngredient: world => putIngredient(world, {id: world.random.id()}),
  changePrice: on('ingredients', putIngredient),
  removeIngredient: removing(
    'ingredients',
    removeIngredient,
    ({recipes}, id) =>
      Object.values(recipes).some(({lines}) =>
        lines.some(line => line.ingredientId === id),
      ) && 'ingredientInUse',
    (model, id) => model.removeIngredient(id),
  ),

  addRecipe: world => putRecipe(world, {id: world.random.id()}),
  editRecipe: on('recipes', putRecipe),
  removeRecipe: removing('recipes', removeRecipe, () => null),

  addCustomer: async ({bakery, model, random}) => {
    const {id} = await bakery.addCustomer({id: random.id()});
    model.data.customers[id] = {id};
  },
  removeCustomer: removing(
    'customers',
    removeCustomer,
    ({orders}, id) =>
      Object.values(orders).some(order => order.customerId === id) &&
      'customerHasOrders',
  ),

  addOrder,
  addManyOrders: async world => {
    for (let left = world.random.between(2, 12); left; left--)
      await addOrder(world);
  },
  editOrder: on('orders', async ({bakery, random}, order) => {
    const saved = await bakery.wholeOrder(order.id);
    const costs = newCosts(random);
    const dropped = random.between(0, 1);
    await bakery.dispatch(
      putOrder({
        order: {...saved.order, ...costs},
        lines: saved.lines.slice(dropped),
      }),
    );
    Object.assign(order, costs, {lines: order.lines.slice(dropped)});
  }),
  removeOrder: removing('orders', removeOrder, () => null),
  reuse: on('orders', async (world, order) => {
    const {bakery, model, random} = world;
    const source = await bakery.wholeOrder(order.id);
    const choices = {
      customerId: anyOf(world, 'customers').id,
      servings: random.between(1, 200),
    };
    const copy = reuseOrder(source.order, source.lines, {
      ...choices,
      dueAt: source.order.dueAt,
    });
    await bakery.dispatch(putOrder(copy));
    model.data.orders[copy.order.id] = {
      ...order,
      ...choices,
      id: copy.order.id,
      stage: 'enquiry',
      agreedPrice: null,
      held: model.heldNow(order),
      payments: [],
    };
  }),

  move: on('orders', move),
  moveAndUndo: on('orders', async (world, order) => {
    const before = {...order, held: {...order.held}};
    await move(world, order);
    await world.bakery.dispatch(undoMove());
    Object.assign(order, before);
  }),

  pay: on('orders', async ({bakery, random}, order) => {
    const edited = random.chance(0.3) && random.pick(order.payments);
    const payment = {
      id: edited ? edited.id : random.id(),
      orderId: order.id,
      date: '2027-01-04',
      amount: random.hundredths(1, 9000),
      kind: random.pick(['deposit', 'payment', 'refund']),
    };
    await bakery.dispatch(putPayment(payment));
    order.payments = [
      ...order.payments.filter(other => other !== edited),
      payment,
    ];
  }),
  removePayment: on('orders', async ({bakery}, order) => {
    if (!order.payments.length) return;
    await bakery.dispatch(removePayment(order.payments[0]));
    order.payments = order.payments.slice(1);
  }),
};
