import {stockKitchen} from '../support/kitchen';
import {screenTest} from '../support/screenTest';

const {app, baker, sees, mentions, holds} = screenTest();

const openCake = async (fields, then = () => {}) => {
  await app.seed(async bakery => then(await stockKitchen(fields)(bakery)));
  await app.tap('order-row');
};

const withDeposit = ({bakery, cake}) => bakery.addPayment(cake);

test('confirming holds the price, and Undo lets it go again', async () => {
  await openCake();
  await app.tap('order-advance');
  await mentions('dialog-tick', 'Hold the price at 100.00 USD');
  await app.tap('dialog-confirm');
  await holds('agreedPrice', '100');
  await app.tap('order-undo');
  await sees('order-stage', 'Enquiry');
  await holds('agreedPrice', '');
});

test('a price with excluded lines is not held unless she ticks it', async () => {
  await openCake({currency: 'EUR'});
  await baker.advanceTo('Confirmed');
  await holds('agreedPrice', '');
});

test('a stage action saves the edits first, and waits if they are wrong', async () => {
  await openCake({stage: 'baking'});
  await baker.fill({servings: '0'});
  await app.tap('order-advance');
  await sees('order-stage', 'Baking');
  await sees('error-servings', 'Servings go from 1 to 1000.');
  await baker.fill({servings: '50'});
  await app.tap('order-advance');
  await app.restart();
  await mentions('order-row', 'Decorating', '135.71 USD');
});

test("going back from baking shows today's prices first", async () => {
  await app.seed(stockKitchen({stage: 'baking'}));
  await baker.editPackPrice('Butter', '5.40');
  await app.tap('header-back');
  await app.tap('order-row');
  await app.tap('order-back');
  await mentions('dialog', 'Butter20.00 USD → 27.00 USD');
  await app.tap('dialog-confirm');
  await sees('order-stage', 'Confirmed');
  await sees('cost-suggested', '110.00 USD');
});

test('a cancelled order leads with what was kept, takes a refund and reopens', async () => {
  await openCake({}, withDeposit);
  await app.tap('order-cancel');
  await app.tap('order-payments');
  await baker.addPayment('refund', '15');
  await app.tap('header-back');
  await sees(/^tally-/, '40.00 USD', '15.00 USD', '25.00 USD');
  await app.tap('order-reopen');
  await sees('order-stage', 'Enquiry');
});

test('a delivered order cannot be cancelled or advanced', async () => {
  await openCake({stage: 'delivered'});
  await sees(
    /^order-(advance|cancel|back)$/,
    expect.stringContaining('Back one stage'),
  );
});

test('the first payment holds a payable price', async () => {
  await openCake({
    currency: 'JPY',
    labourHours: '1.0000',
    hourlyRate: '985.0000',
  });
  await sees('cost-suggested', '1,428.57 JPY');
  await app.tap('order-payments');
  await app.tap('list-add');
  await mentions('field-holdsPrice', '1,429 JPY');
  await app.tap('field-holdsPrice');
  await baker.fill({amount: '1428.5'});
  await app.tap('form-save');
  await sees('error-amount', 'Use a whole number.');
  await app.tap('payment-in-full');
  await app.tap('form-save');
  await sees('cost-balance', '0 JPY');
  await app.tap('header-back');
  await holds('agreedPrice', '1429');
});

test('payments are edited and deleted, and too much reads overpaid', async () => {
  await openCake({}, withDeposit);
  await app.tap('order-payments');
  await app.tap('payment-row');
  await baker.fill({amount: '110'});
  await sees('hint-amount', 'This leaves the order overpaid by 10.00 USD.');
  await app.tap('form-save');
  await sees('cost-balance', '10.00 USD overpaid');
  await app.tap('payment-row');
  await app.tap('form-delete');
  await app.tap('dialog-confirm');
  await sees('cost-balance', '100.00 USD');
});

test('a refund larger than what was received is queried', async () => {
  await openCake({}, withDeposit);
  await app.tap('order-payments');
  await baker.addPayment('refund', '41');
  await mentions('dialog', 'only 40.00 USD has been received');
});

test('payments fix the currency, and are named before a delete', async () => {
  await openCake({}, withDeposit);
  await app.tap('field-currency');
  await mentions('dialog', 'cannot change while the order has payments');
  await app.tap('dialog-confirm');
  await app.tap('form-delete');
  await mentions('dialog', 'Deposit, Mon 4 Jan 2027', '40.00 USD');
});

test('deleting a deposit says so if refunds would exceed what is left', async () => {
  await openCake({}, withDeposit);
  await app.tap('order-payments');
  await baker.addPayment('refund', '15');
  await app.tap('payment-row', 'Deposit');
  await app.tap('form-delete');
  await mentions('dialog', '15.00 USD more than you received');
});

test('an open order leads with its date and what is owed', async () => {
  await openCake({stage: 'baking', dueAt: '2027-01-05T10:00:00'}, withDeposit);
  await sees('order-due', 'Overdue: Tue 5 Jan 2027, 10:00 AM');
  await sees('order-standing', '60.00 USD');
});
