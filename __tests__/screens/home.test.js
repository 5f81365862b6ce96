import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {stockKitchen} from '../support/kitchen';
import {screenTest} from '../support/screenTest';

const {app, sees, mentions} = screenTest();

const titles = async () =>
  (await app.texts('order-row')).map(text => text.match(/^\D+/)[0]);

const seedOrders = () =>
  app.seed(async bakery => {
    const {addCake} = await stockKitchen(null)(bakery);
    const add = (title, day, fields) =>
      addCake({title, dueAt: `2027-01-${day}T12:00:00`, ...fields});
    await add('Quote', '20');
    await add('Crème cake', '07', {stage: 'baking'});
    await add('In euros', '09', {
      stage: 'confirmed',
      currency: 'EUR',
      agreedPrice: '80.0000',
    });
    await add('Unpaid', '02', {stage: 'delivered'});
    await add('Cancelled', '03', {stage: 'cancelled'});
    await bakery.addPayment(await add('Overpaid', '04', {stage: 'delivered'}), {
      amount: '150.0000',
    });
  });

test('orders stand by due date, with totals that never mix currencies', async () => {
  await seedOrders();
  expect(await titles()).toEqual(['Unpaid', 'Crème cake', 'In euros', 'Quote']);
  await sees('total-owed', '80.00 EUR\n200.00 USD');
  await sees('total-quoted', '100.00 USD');
  await app.tap('filter-past');
  expect(await titles()).toEqual(['Overpaid', 'Cancelled']);
});

test('an order turns overdue when the app comes back to the front', async () => {
  await seedOrders();
  const overdue = async () =>
    (await app.texts('order-row')).filter(text => text.includes('Overdue'));
  expect(await overdue()).toEqual([]);
  jest.setSystemTime(new Date(2027, 0, 8));
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  act(() => onChange('active'));
  expect(await overdue()).toEqual([expect.stringContaining('Crème cake')]);
});

test('search ignores case and accents, and covers every type and stage', async () => {
  await seedOrders();
  await app.type('home-search', 'CREME');
  expect(await titles()).toEqual(['Crème cake']);
  await app.type('home-search', 'cancel');
  expect(await titles()).toEqual(['Cancelled']);
  await app.type('home-search', 'butter');
  await mentions('recipe-row', 'Buttercream');
  await app.tap('ingredient-row');
  await sees('unit-cost', '0.016 USD/g');
});

test('a row says what its amount is, and when an order is near', async () => {
  await app.seed(async bakery => {
    const {addCake} = await stockKitchen({dueAt: '2027-01-06T18:00:00'})(
      bakery,
    );
    await addCake({
      dueAt: '2027-01-07T08:00:00',
      stage: 'confirmed',
      agreedPrice: '69.0000',
    });
    await bakery.addPayment(await addCake({stage: 'delivered'}), {
      amount: '100.0000',
    });
  });
  await sees(
    'order-row',
    'Birthday cake100.00 USDRiveraQuotedEnquiryToday: Wed 6 Jan 2027, 6:00 PM',
    'Birthday cake69.00 USDRiveraBalanceConfirmedTomorrow: Thu 7 Jan 2027, 8:00 AMBelow cost',
  );
  await app.tap('filter-past');
  await mentions('order-row', '100.00 USDRiveraPaid in full');
});

test('a quote in yen counts as what could be paid', async () => {
  await app.seed(
    stockKitchen({
      currency: 'JPY',
      labourHours: '1.0000',
      hourlyRate: '985.0000',
    }),
  );
  await sees('total-quoted', '1,429 JPY');
  await app.tap('order-row');
  await app.tap('order-pdf');
  await mentions('sheet', 'Price1,429 JPY');
});
