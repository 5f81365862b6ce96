import fc from 'fast-check';
import {priceOrder} from '../../src/domain/costing/orderPrice';
import {roundingGap} from '../../src/domain/numbers/money';
import {totalsByCurrency} from '../../src/domain/orders/standing';
import {formatIn} from '../domain/locales';
import {expectSame, fraction, seeded} from '../domain/properties';
import {
  deleteIngredient,
  editPantry,
  histories,
  ingredientsOf,
  liveThrough,
  ordersOf,
  pantryEdit,
} from './histories';

const SIZES = {
  g: '1',
  kg: '1000',
  oz: '28.3495',
  lb: '453.592',
  ml: '1',
  l: '1000',
  tsp: '4.92892',
  tbsp: '14.7868',
  cup: '236.588',
  floz: '29.5735',
  pc: '1',
};
const MASSES = ['g', 'kg', 'oz', 'lb'];
const LIVE_STAGES = ['enquiry', 'confirmed'];

const addUp = values =>
  values.reduce((total, value) => total.add(value), fraction(0));

// The specification's formula, with 0 for a line that does not convert.
const costBySpec = (line, {packPrice, packQty, packUnit, densityGPerMl}) => {
  const crossesFamilies =
    MASSES.includes(line.unit) !== MASSES.includes(packUnit);
  if (
    (line.unit === 'pc') !== (packUnit === 'pc') ||
    (crossesFamilies && !densityGPerMl)
  )
    return fraction(0);
  const inBase = (amount, unit) =>
    fraction(amount)
      .mul(SIZES[unit])
      .mul(crossesFamilies && !MASSES.includes(unit) ? densityGPerMl : 1);
  return fraction(packPrice)
    .div(inBase(packQty, packUnit))
    .mul(inBase(line.exactAmount ?? line.amount, line.unit));
};

const afterAnyHistory = (check, ...more) =>
  fc.assert(
    fc.asyncProperty(histories, ...more, async (history, ...values) => {
      await check(await liveThrough(history), ...values);
    }),
    seeded(40),
  );

const figuresOfAll = (kitchen, orders) =>
  Promise.all(orders.map(kitchen.figures));
const wholeOrdersOf = kitchen =>
  Promise.all(ordersOf(kitchen).map(({id}) => kitchen.wholeOrder(id)));

test('moving to baking changes no figure', () =>
  afterAnyHistory(async kitchen => {
    const open = ordersOf(kitchen).filter(({stage}) =>
      LIVE_STAGES.includes(stage),
    );
    const before = await figuresOfAll(kitchen, open);
    for (const order of open) await kitchen.advanceTo(order, 'baking');
    expect(await figuresOfAll(kitchen, open)).toEqual(before);
  }));

test('nothing done to a recipe or an ingredient changes a frozen order', () =>
  afterAnyHistory(
    async (kitchen, edits) => {
      const frozenOnes = async () =>
        (await wholeOrdersOf(kitchen)).filter(
          ({order}) => !LIVE_STAGES.includes(order.stage),
        );
      const before = await frozenOnes();
      const orders = before.map(({order}) => order);
      const figures = await figuresOfAll(kitchen, orders);
      for (const edit of edits) await editPantry(kitchen, edit);
      expect(await figuresOfAll(kitchen, orders)).toEqual(figures);
      expect((await frozenOnes()).map(({order}) => order)).toEqual(orders);
    },
    fc.array(pantryEdit, {minLength: 3}),
  ));

test('deleting an ingredient changes no figure of any order', () =>
  afterAnyHistory(async kitchen => {
    const before = await figuresOfAll(kitchen, ordersOf(kitchen));
    for (const ingredient of ingredientsOf(kitchen)) {
      await deleteIngredient(kitchen, ingredient);
      expect(await figuresOfAll(kitchen, ordersOf(kitchen))).toEqual(before);
    }
  }));

test('an order sums only the lines in its currency, and an open one at today’s prices', () =>
  afterAnyHistory(async kitchen => {
    for (const {order, lines} of await wholeOrdersOf(kitchen)) {
      const costs = lines.map(line => {
        const today =
          LIVE_STAGES.includes(order.stage) &&
          kitchen.record('ingredients', line.ingredientId);
        const pack = today || {...line.basis, currency: line.costCurrency};
        const part = order.parts[line.part];
        return pack.currency === order.currency
          ? costBySpec(line, pack)
              .mul(part.servings ?? order.servings)
              .div(part.baseServings)
          : 0;
      });
      expectSame(priceOrder(order, lines).ingredients, addUp(costs));
    }
  }));

test('each total on Home holds only the orders in its currency, as they are priced now', () =>
  afterAnyHistory(async kitchen => {
    const wholeOrders = await wholeOrdersOf(kitchen);
    const totals = totalsByCurrency(ordersOf(kitchen));
    for (const currency of ['USD', 'KWD', 'JPY']) {
      const figuresAt = isWanted =>
        wholeOrders
          .filter(
            ({order}) => order.currency === currency && isWanted(order.stage),
          )
          .map(({order, lines, payments}) =>
            priceOrder(order, lines, payments),
          );
      const quotes = figuresAt(stage => stage === 'enquiry').map(({price}) =>
        price.round(currency === 'JPY' ? 0 : 3),
      );
      const debts = figuresAt(
        stage => !['enquiry', 'cancelled'].includes(stage),
      )
        .map(({balance}) => balance)
        .filter(balance => balance.gt(0));
      const total = totals.find(each => each.currency === currency);
      expectSame(total?.quoted ?? fraction(0), addUp(quotes));
      expectSame(total?.owed ?? fraction(0), addUp(debts));
    }
  }));

test('the rows shown add up to the total shown', () =>
  afterAnyHistory(async kitchen => {
    const format = formatIn('en-US');
    for (const {order, lines} of await wholeOrdersOf(kitchen)) {
      const shown = value =>
        fraction(format.money(value, order.currency).replace(/[^\d.-]/g, ''));
      const {
        partCosts,
        ingredients,
        labour,
        decoration,
        overhead,
        subtotal,
        profit,
        price,
      } = priceOrder(order, lines);
      for (const [rows, total] of [
        [partCosts, ingredients],
        [[ingredients, labour, decoration, overhead], subtotal],
        [[subtotal, profit], price],
      ]) {
        const gap = roundingGap(rows, total, order.currency);
        expectSame(addUp([...rows, gap ?? '0'].map(shown)), shown(total));
      }
    }
  }));
