import {mapValues} from '../../src/domain/collections';
import {selectSearchOfEverything} from '../../src/store/searchSelectors';
import {bakeryWith, sampleBackup} from './helpers/records';

const idsFound = (bakery, query) =>
  mapValues(selectSearchOfEverything(bakery.getState())(query), records =>
    records.map(({id}) => id),
  );

test('search needs no lines in memory, and follows each save', async () => {
  const bakery = await bakeryWith(sampleBackup());
  expect(bakery.getState().shelves.orderLines).toEqual([]);
  expect(idsFound(bakery, 'creme').ingredients).toEqual(['cream']);
  expect(idsFound(bakery, 'riv')).toEqual({
    customers: ['rivera'],
    orders: ['wedding'],
    recipes: [],
    ingredients: [],
  });

  await bakery.addCustomer({id: 'tanaka', name: 'Rivière'});
  expect(idsFound(bakery, 'riv').orders).toEqual(['birthday', 'wedding']);
});
