import Fraction from 'fraction.js';

// The bakery's rules once more, as plainly as possible and with no code of the
// app's: flat maps, no pages, nothing remembered. An open order looks its
// prices up; a frozen or reused one has `held` them, by ingredient.

const SIZES = {
  g: '1',
  kg: '1000',
  oz: '28.3495',
  ml: '1',
  cup: '236.588',
  pc: '1',
};
const FAMILIES = {
  g: 'mass',
  kg: 'mass',
  oz: 'mass',
  ml: 'volume',
  cup: 'volume',
  pc: 'count',
};

const of = value => new Fraction(String(value));
const isOpen = stage => ['enquiry', 'confirmed'].includes(stage);
const inGrams = (amount, unit, density) =>
  of(amount)
    .mul(SIZES[unit])
    .mul(FAMILIES[unit] === 'volume' ? (density ?? 1) : 1);

const costOf = ({amount, unit}, pack, currency) => {
  const converts =
    FAMILIES[unit] === FAMILIES[pack.packUnit] ||
    (pack.densityGPerMl && unit !== 'pc' && pack.packUnit !== 'pc');
  if (pack.currency !== currency || !converts) return null;
  return inGrams(amount, unit, pack.densityGPerMl)
    .div(inGrams(pack.packQty, pack.packUnit, pack.densityGPerMl))
    .mul(pack.packPrice);
};

export const createModel = () => {
  const model = {
    data: {ingredients: {}, customers: {}, recipes: {}, orders: {}},

    packFor: (order, id) => order.held[id] ?? model.data.ingredients[id],

    heldNow: order =>
      Object.fromEntries(
        order.lines.map(({ingredientId}) => [
          ingredientId,
          model.packFor(order, ingredientId),
        ]),
      ),

    putIngredient(pack) {
      const {ingredients, orders} = model.data;
      const isRepriced =
        JSON.stringify(ingredients[pack.id]) !== JSON.stringify(pack);
      ingredients[pack.id] = pack;
      for (const order of Object.values(orders)) {
        if (isRepriced && isOpen(order.stage)) delete order.held[pack.id];
      }
    },

    removeIngredient(id) {
      const {ingredients, orders} = model.data;
      for (const order of Object.values(orders))
        order.held[id] ??= ingredients[id];
      delete ingredients[id];
    },

    move(order, stage) {
      if (!isOpen(stage)) order.held = model.heldNow(order);
      else if (!isOpen(order.stage)) {
        for (const id of Object.keys(model.data.ingredients))
          delete order.held[id];
      }
      order.stage = stage;
    },

    // Every currency in these tests has two decimals.
    figuresOf(order) {
      const costs = order.lines.map(line =>
        costOf(line, model.packFor(order, line.ingredientId), order.currency),
      );
      const subtotal = costs
        .reduce((total, cost) => total.add(cost ?? 0), of(0))
        .mul(order.servings)
        .div(order.baseServings)
        .add(of(order.labourHours).mul(order.hourlyRate));
      const suggested = subtotal
        .div(of(1).sub(of(order.marginPct).div(100)))
        .round(2);
      const price =
        order.agreedPrice === null ? suggested : of(order.agreedPrice);
      const paid = order.payments.reduce(
        (total, {kind, amount}) =>
          kind === 'refund' ? total.sub(amount) : total.add(amount),
        of(0),
      );
      return {
        price: price.toString(),
        paid: paid.toString(),
        balance: price.sub(paid).toString(),
        excluded: costs.filter(cost => !cost).length,
        isBelowCost: price.lt(subtotal) && price.lt(subtotal.round(2)),
      };
    },
  };
  return model;
};
