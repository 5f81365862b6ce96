import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, BackHandler, Platform} from 'react-native';
import {device} from '../support/fakes/device';
import {fakeDatabase} from '../support/fakes/keyValueStores';
import {stockKitchen} from '../support/kitchen';
import {screenTest} from '../support/screenTest';

const {app, baker, sees, mentions, holds} = screenTest();

const startCustomer = async name => {
  await app.tap('home-customers');
  await app.tap('list-add');
  await baker.fill({name});
};

const startIngredient = async () => {
  await app.tap('home-ingredients');
  await app.tap('list-add');
};

test('leaving with unsaved changes asks first', async () => {
  await startCustomer('Rivera');
  await app.tap('header-back');
  await app.tap('dialog-cancel');
  await holds('name', 'Rivera');
  await app.tap('header-back');
  await app.tap('dialog-confirm');
  await sees('list-add', 'Add customer');
  await sees('customer-row');
});

test('a double tap on Save saves once and goes back one screen', async () => {
  await startCustomer('Rivera');
  const save = app.find('form-save');
  const disk = fakeDatabase('records');
  const calls = disk.calls;
  fireEvent.press(save);
  fireEvent.press(save);
  await app.settle();
  expect(disk.calls - calls).toBe(1);
  await sees('customer-row', 'Rivera');
  await sees('list-add', 'Add customer');
});

test('a failed save is shown, and keeps what was typed for a retry', async () => {
  await startCustomer('Rivera');
  fakeDatabase('records').failOn(1);
  await app.tap('form-save');
  await mentions('dialog', 'could not save');
  await app.tap('dialog-confirm');
  await holds('name', 'Rivera');
  await app.tap('form-save');
  await app.restart();
  await app.tap('home-customers');
  await sees('customer-row', 'Rivera');
});

test('Save names the cause beside each wrong field', async () => {
  await startIngredient();
  await baker.fill({name: 'x'.repeat(81), packPrice: '-1', packQty: '0'});
  await app.tap('form-save');
  await sees('error-name', 'Use at most 80 characters.');
  await sees('error-packPrice', 'This cannot be negative.');
  await sees('error-packQty', 'This must be more than 0.');
  await sees('error-packUnit', 'This is needed.');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Name: Use at most 80 characters.',
  );
});

test('a number with two readings waits for a tap on one', async () => {
  await startIngredient();
  await baker.fill({name: 'Flour', packPrice: '2', packQty: '1,500'});
  await app.tap('unit-g');
  await app.tap('form-save');
  await sees('number-reading', '1500', '1.5');
  await app.tap('number-reading', '1500');
  await app.tap('form-save');
  await mentions('ingredient-row', '1,500 g');
});

test('a German price survives being reopened and saved again', async () => {
  device.locale = {
    decimal: ',',
    group: '.',
    country: 'DE',
    uses24HourClock: true,
  };
  await app.restart();
  await baker.addIngredient('Mehl', '3,80', '1', 'kg');
  await app.tap('home-ingredients');
  for (let round = 0; round < 2; round++) {
    await app.tap('ingredient-row');
    await holds('packPrice', '3,80');
    await app.tap('form-save');
  }
  await mentions('ingredient-row', '3,80 USD');
});

test.each(['95', '-1'])(
  'a margin of %s is refused in Settings',
  async margin => {
    await app.tap('home-settings');
    await baker.fill({defaultMarginPct: margin});
    await app.tap('form-save');
    expect(await app.texts('error-defaultMarginPct')).toHaveLength(1);
  },
);

test('the defaults fill a new order, but only in their own currency', async () => {
  await app.tap('home-settings');
  await holds('defaultMarginPct', '30');
  await baker.fill({
    defaultHourlyRate: '18',
    defaultOverhead: '4',
    defaultMarginPct: '40%',
  });
  await app.tap('form-save');
  await app.tap('home-new-order');
  await holds('hourlyRate', '18');
  await holds('overheadCost', '4');
  await holds('marginPct', '40');
  await baker.chooseCurrency('EUR');
  await holds('hourlyRate', '');
  await holds('overheadCost', '');
});

test('a new currency has her confirm or re-enter the price', async () => {
  await startIngredient();
  await baker.fill({packPrice: '2.50'});
  await baker.chooseCurrency('EUR');
  await mentions('dialog', '2.50 EUR');
  await app.tap('dialog-cancel');
  await mentions('field-currency', 'USD');
  await baker.chooseCurrency('EUR');
  await app.tap('dialog-other');
  await mentions('field-currency', 'EUR');
  await holds('packPrice', '');
});

test('an ingredient in a recipe and a customer with orders cannot be deleted', async () => {
  await app.seed(stockKitchen());
  await app.tap('home-ingredients');
  await app.tap('ingredient-row', 'Butter');
  await mentions('ingredient-uses', 'Buttercream', 'Sponge');
  await sees('form-delete');

  await app.restart();
  await app.tap('home-customers');
  await app.tap('customer-row', 'Rivera');
  await sees('form-delete');
  await app.tap('header-back');
  await app.tap('customer-row', 'Okafor');
  await app.tap('form-delete');
  await app.tap('dialog-confirm');
  await sees('customer-row', 'Rivera');
});

test('on iOS a due date comes from one picker, and a past one is allowed with a warning', async () => {
  await app.seed(stockKitchen());
  await app.tap('order-row');
  await app.tap('field-dueAt');
  fireEvent(
    screen.UNSAFE_getByType('DateTimePicker'),
    'valueChange',
    {},
    new Date(2027, 0, 2, 15, 30),
  );
  await sees('due-warning', 'This date is in the past.');
  await app.tap('form-save');
  await mentions('order-row', 'Overdue: Sat 2 Jan 2027, 3:30 PM');
});

test('on Android the time picker follows the day picker', async () => {
  await app.tap('home-new-order');
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  fireEvent.press(app.find('field-dueAt'));
  platform.restore();
  for (const [mode, date] of [
    ['date', new Date(2027, 4, 9, 12)],
    ['time', new Date(2027, 4, 9, 8, 15)],
  ]) {
    const [picker] = DateTimePickerAndroid.open.mock.lastCall;
    expect(picker.mode).toBe(mode);
    await act(async () => picker.onValueChange({}, date));
  }
  await mentions('field-dueAt', 'Sun 9 May 2027, 8:15 AM');
});

test('a name that is already in use is pointed out', async () => {
  await app.seed(stockKitchen(null));
  await startCustomer(' rivera');
  await sees('hint-name', 'You already have one with this name.');
});

test("Android's back button asks about unsaved changes, and then closes the question", async () => {
  const listeners = [];
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.unshift(listener);
      return {remove: () => listeners.splice(listeners.indexOf(listener), 1)};
    });
  const pressBack = async () => {
    await act(async () => listeners.some(listener => listener()));
    await app.settle();
  };
  await app.restart();
  await startCustomer('Rivera');
  await pressBack();
  await mentions('dialog', 'Discard your changes?');
  await pressBack();
  await sees('dialog');
  await holds('name', 'Rivera');
});
