import {generateBackup} from '../../bench/generateBackup';
import {removeCustomer} from '../../src/store/commands/customers';
import {openBakery} from '../support/bakery';
import {bakeryWith, recordsOf, sampleBackup} from './helpers/records';

// The fake store refuses a value over 1 MB, as some phones do.

test('1,000 orders of 15 lines are all there after a restart', async () => {
  const backup = generateBackup({orderCount: 1000, seed: 3});
  const bakery = await bakeryWith(backup);
  const payment = await bakery.addPayment(backup.orders[999]);
  const records = await recordsOf(await bakery.restart());
  expect(records.orders.map(({id}) => id)).toEqual(
    backup.orders.map(({id}) => id),
  );
  expect(records.orderLines).toMatchObject(backup.orderLines);
  expect(records.payments).toEqual([...backup.payments, payment]);
});

// What a native database does to a string.
const throughUtf8 = ({data}) =>
  data.forEach((text, key) => data.set(key, Buffer.from(text).toString()));

const piecesOfCustomers = ({disk}) =>
  [...disk.data].filter(([key]) => key.includes('/customers/'));

const wordyCustomers = (notes, shift) =>
  Array.from({length: 60}, (_, at) => ({
    id: `c${at}`,
    name: 'A'.repeat(at ? 1 : shift),
    contact: '',
    notes,
  }));

test.each([
  ['emoji', '🎂'.repeat(10000)],
  ['Japanese', '誕生日🎂'.repeat(2500)],
  ['half an emoji', 'é\ud83c'.repeat(2000)],
])('%s survives every position of a piece boundary', async (_, notes) => {
  for (const shift of [1, 2, 3, 4, 5]) {
    const file = sampleBackup();
    file.customers.push(...wordyCustomers(notes, shift));
    const bakery = await bakeryWith(file);
    expect(piecesOfCustomers(bakery).length).toBeGreaterThan(1);
    throughUtf8(bakery.disk);
    expect((await recordsOf(await bakery.restart())).customers).toEqual(
      file.customers,
    );
  }
});

test('a page that grows and shrinks leaves no spare piece', async () => {
  const bakery = await openBakery();
  const [kept, ...others] = wordyCustomers('田'.repeat(10000), 1);
  for (const customer of [kept, ...others]) await bakery.addCustomer(customer);
  expect(piecesOfCustomers(bakery)).toHaveLength(3);

  for (const {id} of others) await bakery.dispatch(removeCustomer(id));
  const restarted = await bakery.restart();
  expect((await recordsOf(restarted)).customers).toEqual([kept]);
  expect(piecesOfCustomers(restarted)).toHaveLength(1);
});
