import {priceOrder} from '../../src/domain/costing/orderPrice';
import {reuseOrder} from '../../src/domain/orders/reuse';
import {withRecipeAt} from '../../src/domain/orders/snapshots';
import {STAGE_PATH} from '../../src/domain/orders/stages';
import {putIngredient} from '../../src/store/commands/ingredients';
import {moveOrder, putOrder} from '../../src/store/commands/orders';
import {
  selectIngredientsById,
  selectRecipeLines,
} from '../../src/store/selectors';
import {openBakery} from '../support/bakery';
import {stockKitchen} from '../support/kitchen';

// Every figure of an order as text: "12.5", or "1/3" where no decimal is exact.
export const figuresOf = ({order, lines, payments}) => {
  const {partCosts, excluded, ...amounts} = priceOrder(order, lines, payments);
  const text = value =>
    value.mul(1e8).d === 1n ? value.toString() : value.toFraction();
  return {
    ...Object.fromEntries(
      Object.entries(amounts).map(([name, value]) => [name, text(value)]),
    ),
    partCosts: partCosts.map(text),
    excluded: excluded.map(line => line.ingredientName),
  };
};

// A bakery with the steps that the order screens take.
export const openKitchen = async () => {
  const bakery = await openBakery();
  const {dispatch, getState, record, wholeOrder} = bakery;

  const kitchen = {
    ...bakery,
    ingredientsById: () => selectIngredientsById(getState()),
    figures: async ({id}) => figuresOf(await wholeOrder(id)),

    editIngredient: ({id}, changes) =>
      dispatch(putIngredient({...record('ingredients', id), ...changes})),

    // `change` returns whichever of {order, lines} it replaces.
    editOrder: async ({id}, change) => {
      const saved = await wholeOrder(id);
      await dispatch(putOrder({...saved, ...change(saved)}));
    },

    addPart: (target, recipe, servings = null) =>
      kitchen.editOrder(target, ({order, lines}) => {
        const at = order.parts.length;
        const cake = withRecipeAt(
          {parts: order.parts, lines},
          at,
          recipe,
          selectRecipeLines(getState(), recipe.id),
          kitchen.ingredientsById(),
        );
        cake.parts[at].servings = servings;
        return {order: {...order, parts: cake.parts}, lines: cake.lines};
      }),

    advanceTo: async ({id}, stage) => {
      const from = STAGE_PATH.indexOf(record('orders', id).stage);
      for (const next of STAGE_PATH.slice(
        from + 1,
        STAGE_PATH.indexOf(stage) + 1,
      )) {
        await dispatch(moveOrder(id, next));
      }
    },

    reuse: async ({id}, choices) => {
      const {order, lines} = await wholeOrder(id);
      const draft = reuseOrder(order, lines, {
        customerId: order.customerId,
        dueAt: '2027-06-01T12:00:00',
        servings: order.servings,
        ...choices,
      });
      await dispatch(putOrder(draft));
      return record('orders', draft.order.id);
    },
  };
  return kitchen;
};

// One enquiry: ingredients 25 (flour 5, butter 20), labour 30, decoration 10 and
// overhead 5, so a subtotal of 70 and a suggested price of 100.
export const openWithCake = async fields => {
  const kitchen = await openKitchen();
  const {flour, butter, sponge, cake} = await stockKitchen(fields)(kitchen);
  return {kitchen, flour, butter, recipe: sponge, order: cake};
};
