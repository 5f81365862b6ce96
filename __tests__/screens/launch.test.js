import {act} from '@testing-library/react-native';
import HomeBand from '../../src/components/home/HomeBand';
import billing from '../../src/services/billing';
import {reportError} from '../../src/services/crashReports';
import {device} from '../support/fakes/device';
import {fakeDatabase} from '../support/fakes/keyValueStores';
import {stockKitchen} from '../support/kitchen';
import {screenTest} from '../support/screenTest';

jest.mock('../../src/services/crashReports');
jest.mock('../../src/components/home/HomeBand', () => ({
  __esModule: true,
  default: jest.fn(),
}));

beforeEach(() =>
  HomeBand.mockImplementation(
    jest.requireActual('../../src/components/home/HomeBand').default,
  ),
);

const {app, sees, mentions} = screenTest();

describe('records that cannot be read', () => {
  beforeEach(() => app.seed(stockKitchen()));

  test('are not taken for an empty app, and a retry opens them', async () => {
    fakeDatabase('records').failOn(1);
    await app.restart();
    await mentions('recovery', 'could not be read');
    await app.tap('recovery-retry');
    await mentions('order-row', 'Birthday cake');
  });

  test('can be exported as far as they are readable, and restored', async () => {
    const {data} = fakeDatabase('records');
    data.set(
      [...data.keys()].find(key => key.includes('/customers/')),
      '[{"id',
    );
    await app.restart();
    const backup = await app.exportBackup();
    await mentions('dialog', 'lacks some customers');
    await app.tap('dialog-confirm');
    await app.pickBackup(backup);
    await app.tap('dialog-confirm');
    await mentions(
      'order-row',
      'Birthday cake',
      'Unknown customer',
      '100.00 USD',
    );
  });
});

describe('a backup', () => {
  beforeEach(async () => {
    await app.seed(stockKitchen());
    await app.tap('home-settings');
  });

  test('that is dismissed or fails does not count as exported', async () => {
    device.dismissSave = true;
    await app.tap('settings-export');
    Object.assign(device, {dismissSave: false, failSave: true});
    await app.tap('settings-export');
    await mentions('dialog', 'could not be written');
    await app.tap('dialog-confirm');
    await mentions('last-export', 'not exported');
  });

  test('that is wrong says where', async () => {
    const backup = JSON.parse(await app.exportBackup());
    backup.orders[0].marginPct = '95';
    await app.pickBackup(JSON.stringify(backup));
    await mentions(
      'dialog',
      'Not a valid backup',
      'orders, record 1',
      'marginPct',
      'under 95%',
    );
  });

  test('that is too large is refused by name', async () => {
    device.reportedSize = 101 * 1024 * 1024;
    await app.pickBackup('{}');
    await mentions('dialog', 'Not a valid backup', '100 MB');
  });
});

describe('until the app is bought', () => {
  beforeEach(async () => {
    await fakeDatabase('entitlement-local').setItem('unlocked', 'false');
    await app.restart();
  });

  test('one screen offers to buy, and the purchase is remembered', async () => {
    await sees(/^(home-new-order|settings-export)$/);
    await app.tap('unlock-buy');
    await app.restart();
    await sees('home-new-order', 'New order');
  });

  test('her records can still be exported', async () => {
    await app.seed(stockKitchen());
    expect(JSON.parse(await app.exportBackup()).orders).toHaveLength(1);
  });

  test('a refusal shows its reason', async () => {
    jest
      .spyOn(billing, 'buy')
      .mockRejectedValueOnce({code: 'refused', message: 'Card declined'});
    await app.tap('unlock-buy');
    await sees('unlock-notice', 'The store refused: Card declined');
  });

  test('she can stop waiting for a slow store, and a late purchase still unlocks', async () => {
    jest.spyOn(billing, 'buy').mockReturnValueOnce(new Promise(() => {}));
    await app.tap('unlock-buy');
    await app.tap('unlock-cancel');
    await sees('unlock-buy', 'Buy');
    await act(() => billing.restore());
    await app.settle();
    await sees('home-new-order', 'New order');
  });
});

test('a crash is reported, and offers a backup and another try', async () => {
  await app.seed(stockKitchen());
  const working = HomeBand.getMockImplementation();
  const fault = new Error('Cannot draw');
  HomeBand.mockImplementation(() => {
    throw fault;
  });
  await app.restart();
  console.error.mockClear();
  expect(reportError).toHaveBeenCalledWith(fault);
  expect(JSON.parse(await app.exportBackup()).orders).toHaveLength(1);
  HomeBand.mockImplementation(working);
  await app.tap('crash-retry');
  await mentions('order-row', 'Birthday cake');
});
