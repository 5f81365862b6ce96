import {bucketBy} from '../collections';
import {exact, sum} from '../numbers/exact';

const sized = order => order.parts.filter(part => part.servings);
const totalOf = parts => sum(parts.map(part => exact(part.servings)));

export const hasOwnSizes = order => sized(order).length > 0;

// Several recipes with sizes of their own are taken for tiers. Where those make
// another cake than the order is for, gives {total, isShort}, and else null. A
// sponge and its filling may each have the order's size, so only one recipe's
// tiers can be too many.
export const sizeMismatch = order => {
  const own = sized(order);
  if (own.length < Math.min(2, order.parts.length)) return null;
  const total = totalOf(own);
  if (total.lt(order.servings)) return {total, isShort: true};
  const isOver = [...bucketBy(own, part => part.name).values()].some(tiers =>
    totalOf(tiers).gt(order.servings),
  );
  return isOver ? {total, isShort: false} : null;
};
