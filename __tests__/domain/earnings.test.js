import {
  earningsOf,
  isBelowCost,
  marginAt,
  markupFor,
  sharesOf,
} from '../../src/domain/costing/earnings';
import {priceOrder} from '../../src/domain/costing/orderPrice';
import {mapValues} from '../../src/domain/collections';
import {fraction} from './properties';

const LINE = {
  part: 0,
  amount: '1.0000',
  unit: 'kg',
  costCurrency: 'USD',
  basis: {
    packPrice: '10.0000',
    packQty: '1.0000',
    packUnit: 'kg',
    densityGPerMl: null,
  },
};

// Ingredients 25, labour 30, decoration 10 and overhead 5.
const priced = fields => {
  const order = {
    currency: 'USD',
    servings: 25,
    parts: [{baseServings: 10, servings: null}],
    labourHours: '2.0000',
    hourlyRate: '15.0000',
    decorationCost: '10.0000',
    overheadCost: '5.0000',
    marginPct: '30.0000',
    agreedPrice: null,
    ...fields,
  };
  const figures = priceOrder(order, [LINE]);
  return {
    earnings: mapValues(
      {
        ...earningsOf(order, figures),
        isBelowCost: isBelowCost(figures, order.currency),
      },
      String,
    ),
    shares: Object.fromEntries(
      sharesOf(figures).map(({name, percent}) => [name, String(percent)]),
    ),
  };
};

test('the suggested price earns the target margin', () => {
  expect(priced()).toEqual({
    earnings: {
      costPerServing: '2.8',
      pricePerServing: '4',
      margin: '30',
      perHour: '30',
      isBelowCost: 'false',
    },
    shares: {
      ingredients: '25',
      labour: '30',
      decoration: '10',
      overhead: '5',
      profit: '30',
    },
  });
});

test('below cost, the loss comes out of her hours and the shares are of the cost', () => {
  expect(priced({agreedPrice: '60.0000'})).toEqual({
    earnings: {
      costPerServing: '2.8',
      pricePerServing: '2.4',
      margin: '-16.7',
      perHour: '10',
      isBelowCost: 'true',
    },
    shares: {
      ingredients: '35.7',
      labour: '42.9',
      decoration: '14.3',
      overhead: '7.1',
    },
  });
});

test('a gift has no margin', () => {
  expect(priced({agreedPrice: '0.0000'}).earnings).toMatchObject({
    margin: 'null',
    perHour: '-20',
    isBelowCost: 'true',
  });
});

test('without hours there is no figure per hour', () => {
  expect(priced({labourHours: '0.0000'}).earnings.perHour).toBe('null');
});

test('a price rounded down by part of a cent is not below cost', () => {
  expect(
    priced({marginPct: '0.0000', overheadCost: '5.0040'}).earnings.isBelowCost,
  ).toBe('false');
});

test.each([
  ['0.0000', '0'],
  ['30.0000', '42.9'],
  ['50.0000', '100'],
  ['94.0000', '1566.7'],
])('a margin of %s is a markup of %s', (margin, markup) => {
  expect(String(markupFor(margin))).toBe(markup);
});

test('an old price of 100 leaves 22% on a cost of 78', () => {
  expect(String(marginAt(fraction(100), fraction(78)))).toBe('22');
});
