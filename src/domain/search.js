import {foldText} from './foldText';

// Records never change in place, so each one's searchable text is folded once.
// A line break parts the fields, and no query can hold one.
const foldedOnce = textsOf => {
  const folded = new WeakMap();
  return record => {
    let text = folded.get(record);
    if (text === undefined) {
      text = textsOf(record).map(foldText).join('\n');
      folded.set(record, text);
    }
    return text;
  };
};

export const nameKey = foldedOnce(({name}) => [name]);
export const customerKey = foldedOnce(({name, contact, notes}) => [
  name,
  contact,
  notes,
]);
const titleKey = foldedOnce(({title}) => [title]);
const recipesKey = foldedOnce(({parts}) => parts.map(part => part.name));

export const orderKey = customersById => order =>
  `${titleKey(order)}\n${nameKey(customersById.get(order.customerId))}`;

export const pastOrderKey = customersById => {
  const keyOf = orderKey(customersById);
  return order => `${keyOf(order)}\n${recipesKey(order)}`;
};

// A function from a query to the records that hold it, in their given order.
// The keys are built at the first keystroke.
export const searcherOf = (records, keyOf) => {
  let keys;
  return query => {
    const wanted = foldText(query);
    if (!wanted) return records;
    keys ??= records.map(record => keyOf(record));
    return records.filter((_, at) => keys[at].includes(wanted));
  };
};
