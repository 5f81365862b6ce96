import fc from 'fast-check';
import {newId} from '../../src/domain/newId';
import {choosePrices, removeOrder} from '../../src/store/commands/orders';
import {putRecipe} from '../../src/store/commands/recipes';
import {linesOfPart} from '../../src/domain/orders/snapshots';
import {seeded} from '../domain/properties';
import {
  editOrder,
  histories,
  liveThrough,
  orderEdit,
  ordersOf,
  pick,
  servings,
} from './histories';

const withAnySource = (check, ...more) =>
  fc.assert(
    fc.asyncProperty(
      histories,
      fc.nat(),
      ...more,
      async (history, n, ...values) => {
        const kitchen = await liveThrough(history);
        await check(kitchen, pick(ordersOf(kitchen), n), ...values);
      },
    ),
    seeded(40),
  );

const costsOf = async (kitchen, order) => {
  const {price, profit, paid, balance, ...costs} = await kitchen.figures(order);
  return costs;
};

const contentsOf = ({order, lines}) => ({
  parts: order.parts,
  lines: lines.map(({id, orderId, ...line}) => line),
});

test('a reuse has the costs of its source, and records of its own', () =>
  withAnySource(async (kitchen, source) => {
    const reuse = await kitchen.reuse(source);
    const [old, fresh] = await Promise.all(
      [source.id, reuse.id].map(kitchen.wholeOrder),
    );
    const ids = [source, reuse, ...old.lines, ...fresh.lines].map(({id}) => id);

    expect(await costsOf(kitchen, reuse)).toEqual(
      await costsOf(kitchen, source),
    );
    expect(contentsOf(fresh)).toEqual(contentsOf(old));
    expect(new Set(ids).size).toBe(ids.length);
    expect(fresh.payments).toEqual([]);
    expect(reuse).toMatchObject({
      stage: 'enquiry',
      agreedPrice: null,
      reusedFromId: source.id,
    });
  }));

test('editing or deleting either never changes the other', () =>
  withAnySource(
    async (kitchen, source, editsSource, edits) => {
      const reuse = await kitchen.reuse(source);
      const [edited, other] = editsSource ? [source, reuse] : [reuse, source];
      const before = JSON.stringify(await kitchen.wholeOrder(other.id));
      for (const edit of edits) await editOrder(kitchen, edited, edit);
      expect(JSON.stringify(await kitchen.wholeOrder(other.id))).toBe(before);
      await kitchen.dispatch(removeOrder(edited.id));
      expect(JSON.stringify(await kitchen.wholeOrder(other.id))).toBe(before);
    },
    fc.boolean(),
    fc.array(orderEdit, {minLength: 3}),
  ));

test('ten reuses with resizing, ending at the first size, give the first amounts and price', () =>
  withAnySource(
    async (kitchen, source, ownServings, sizes) => {
      await editOrder(kitchen, source, ['addPart', [0, String(ownServings)]]);
      let latest = source;
      for (const size of [...sizes, source.servings])
        latest = await kitchen.reuse(latest, {servings: size});

      expect(contentsOf(await kitchen.wholeOrder(latest.id))).toEqual(
        contentsOf(await kitchen.wholeOrder(source.id)),
      );
      expect(await costsOf(kitchen, latest)).toEqual(
        await costsOf(kitchen, source),
      );
    },
    servings,
    fc.array(servings, {minLength: 9, maxLength: 9}),
  ));

// A new order, made the usual way from new recipes that hold these lines.
const orderAfresh = async (kitchen, {order, lines}) => {
  const recipes = [];
  for (const [at, {baseServings}] of order.parts.entries()) {
    const recipe = {id: newId(), name: 'Copy', baseServings};
    await kitchen.dispatch(
      putRecipe({
        recipe,
        lines: linesOfPart(lines, at).map(line => ({...line, id: newId()})),
      }),
    );
    recipes.push(kitchen.record('recipes', recipe.id));
  }
  const {id, parts, ...fields} = order;
  const fresh = await kitchen.addOrder({...fields, recipe: recipes[0]});
  await kitchen.editOrder(fresh, saved => ({
    order: {
      ...saved.order,
      parts: [{...saved.order.parts[0], servings: parts[0].servings}],
    },
  }));
  for (let at = 1; at < parts.length; at++)
    await kitchen.addPart(fresh, recipes[at], parts[at].servings);
  return fresh;
};

test('today’s prices equal a fresh order of the same lines, where their ingredients exist', () =>
  withAnySource(async (kitchen, source) => {
    const reuse = await kitchen.reuse(source);
    await kitchen.editOrder(reuse, ({lines}) => ({
      lines: lines.filter(line =>
        kitchen.record('ingredients', line.ingredientId),
      ),
    }));
    const fresh = await orderAfresh(
      kitchen,
      await kitchen.wholeOrder(reuse.id),
    );
    await kitchen.dispatch(choosePrices(reuse.id, {prices: 'today'}));
    expect(await kitchen.figures(reuse)).toEqual(await kitchen.figures(fresh));
  }));
