import {atTodaysPrices, compareWithToday} from '../costing/priceChanges';
import {newId} from '../newId';
import {exact, exactText, STORED_ZERO} from '../numbers/exact';
import {defaultCostsIn} from './orderRecord';

// A new enquiry with the source's recipes and costs. Parts with their own
// servings grow in proportion, exactly.
export const reuseOrder = (source, sourceLines, choices) => {
  const {customerId, dueAt, servings, keepsNotes, keepsPrice} = choices;
  const {createdAt, updatedAt, remembered, ...carried} = source;
  const resize = own =>
    own && exactText(exact(own).mul(servings).div(source.servings));
  return {
    order: {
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
    },
    lines: sourceLines.map(line => ({...line, id: newId()})),
  };
};

// A default rate of 0 was never set, and must not replace a real one.
const todaysRate = (order, settings) => {
  const {hourlyRate} = defaultCostsIn(order.currency, settings);
  return hourlyRate === STORED_ZERO ? order.hourlyRate : hourlyRate;
};

export const thenAndNow = ({order, lines}, ingredientsById, settings) =>
  compareWithToday(order, lines, ingredientsById, todaysRate(order, settings));

export const withTodaysPrices = (
  {order, lines},
  ingredientsById,
  settings,
) => ({
  order: {
    ...order,
    hourlyRate: todaysRate(order, settings),
    awaitsPriceChoice: false,
  },
  lines: atTodaysPrices(lines, ingredientsById),
});

export const withOldPrices = ({order, lines}) => ({
  order: {...order, awaitsPriceChoice: false},
  lines,
});
