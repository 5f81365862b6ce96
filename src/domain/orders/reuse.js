import {atTodaysPrices, compareWithToday} from '../costing/priceChanges';
import {newId} from '../newId';
import {exact, exactText} from '../numbers/exact';
import {defaultCostsIn, reviewedFor} from './orderRecord';
import {hasLivePrices} from './stages';

// A new enquiry with the source's recipes and costs. Parts with their own
// servings grow in proportion, exactly.
export const reuseOrder = (source, sourceLines, choices) => {
  const {customerId, dueAt, servings, keepsNotes, keepsPrice} = choices;
  const {createdAt, updatedAt, remembered, ...carried} = source;
  const resize = own =>
    own && exactText(exact(own).mul(servings).div(source.servings));
  const order = {
    ...carried,
    id: newId(),
    customerId,
    dueAt,
    servings,
    stage: 'enquiry',
    parts: source.parts.map(part => ({
      ...part,
      servings: resize(part.servings),
    })),
    agreedPrice: keepsPrice ? source.agreedPrice : null,
    notes: keepsNotes ? source.notes : '',
    reusedFromId: source.id,
    awaitsPriceChoice: false,
  };
  return {
    order: reviewedFor(order, source.reviewedServings ?? source.servings),
    lines: sourceLines.map(line => ({...line, id: newId()})),
  };
};

export const awaitsPrices = order =>
  order.awaitsPriceChoice && hasLivePrices(order.stage);

// Today's prices never cut her pay: a rate or overhead above the default stays.
const dearerCosts = (order, settings) =>
  Object.fromEntries(
    Object.entries(defaultCostsIn(order.currency, settings)).filter(
      ([field, value]) => exact(value).gt(exact(order[field])),
    ),
  );

// `costed` is from costThenAndNow.
export const thenAndNow = (order, costed, settings) =>
  compareWithToday(order, costed, dearerCosts(order, settings));

export const withTodaysPrices = (
  {order, lines},
  ingredientsById,
  settings,
) => ({
  order: {...order, ...dearerCosts(order, settings)},
  lines: atTodaysPrices(lines, ingredientsById),
});
