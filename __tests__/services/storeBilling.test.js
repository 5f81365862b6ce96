import {AppState} from 'react-native';
import release from '../../release.json';
import {createStoreBilling} from '../../src/services/storeBilling';
import {createAppStore, purchaseOf} from '../support/fakes/appStore';
import {nativeError, resetDevice} from '../support/fakes/device';
import {fakeDatabase} from '../support/fakes/keyValueStores';

const settle = () => new Promise(resolve => setTimeout(resolve, 5));
const never = () => new Promise(() => {});
const cache = fakeDatabase('entitlement');
const FINISHED = [{id: 'transaction-1', isConsumable: false}];

let store;
let billing;

const relaunch = () => {
  billing = createStoreBilling(store.iap);
};

const watch = async () => {
  const listener = jest.fn();
  const stop = billing.watch(listener);
  await settle();
  return {listener, stop};
};

beforeEach(() => {
  resetDevice();
  AppState.addEventListener.mockClear();
  store = createAppStore();
  relaunch();
});

describe('buying', () => {
  test('unlocks, and finishes the purchase only once the flag is saved', async () => {
    const {listener} = await watch();
    let flagWhenFinished;
    store.iap.finishTransaction.mockImplementation(async () => {
      flagWhenFinished = cache.data.get('unlocked');
    });
    expect(await billing.isUnlocked()).toBe(false);

    expect(await billing.buy()).toBe('unlocked');

    const sku = release.productId;
    expect(store.iap.requestPurchase).toHaveBeenCalledWith({
      type: 'in-app',
      request: {apple: {sku}, google: {skus: [sku]}},
    });
    expect(flagWhenFinished).toBe('true');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['deferred-payment', 'pending'],
  ])('%s resolves %s and stays locked', async (code, outcome) => {
    store.onPaymentSheet = () => store.refuse(code);
    expect(await billing.buy()).toBe(outcome);
    expect(await billing.isUnlocked()).toBe(false);
  });

  test.each([
    ['network-error', 'unreachable'],
    ['service-disconnected', 'unreachable'],
    ['billing-unavailable', 'unavailable'],
    ['item-unavailable', 'unavailable'],
    ['purchase-error', 'refused'],
  ])("%s rejects as %s with the store's reason", async (storeCode, code) => {
    store.onPaymentSheet = () => store.refuse(storeCode, 'The reason');
    await expect(billing.buy()).rejects.toMatchObject({
      code,
      message: 'The reason',
    });
    expect(await billing.isUnlocked()).toBe(false);
  });

  test('is unavailable where the store lacks the product', async () => {
    store.products = [];
    await expect(billing.buy()).rejects.toMatchObject({code: 'unavailable'});
  });

  test('is unavailable where payments are switched off', async () => {
    store.iap.initConnection.mockResolvedValue(false);
    await expect(billing.buy()).rejects.toMatchObject({code: 'unavailable'});
  });

  test('works again after a failed and after a dropped connection', async () => {
    store.iap.initConnection.mockRejectedValueOnce(
      nativeError('init-connection', 'No connection'),
    );
    await expect(billing.buy()).rejects.toMatchObject({code: 'unreachable'});
    await billing.restore();
    store.connected = false;
    expect(await billing.buy()).toBe('unlocked');
  });

  test('restores what she already owns', async () => {
    store.owned = [purchaseOf()];
    store.onPaymentSheet = () => store.refuse('already-owned');
    expect(await billing.buy()).toBe('unlocked');
  });

  test('does not ask the store again once unlocked', async () => {
    await billing.buy();
    expect(await billing.buy()).toBe('unlocked');
    expect(store.iap.requestPurchase).toHaveBeenCalledTimes(1);
  });

  test('a pending purchase unlocks only when it is paid', async () => {
    const {listener} = await watch();
    store.onPaymentSheet = () =>
      store.deliver(purchaseOf({purchaseState: 'pending'}));
    expect(await billing.buy()).toBe('pending');
    expect(await billing.isUnlocked()).toBe(false);
    expect(store.finished).toEqual([]);

    store.deliver(purchaseOf());
    await settle();
    expect(listener).toHaveBeenCalledTimes(1);
    expect(store.finished).toEqual(FINISHED);
  });

  test.each(['initConnection', 'fetchProducts', 'requestPurchase'])(
    'works while an earlier call hangs in %s',
    async step => {
      store.iap[step].mockImplementationOnce(never);
      billing.buy();
      await settle();
      expect(await billing.buy()).toBe('unlocked');
    },
  );

  test('a slow call that was overtaken opens no payment sheet', async () => {
    let answer;
    store.iap.fetchProducts.mockReturnValueOnce(
      new Promise(resolve => {
        answer = resolve;
      }),
    );
    const slow = billing.buy();
    await settle();
    await billing.buy();
    answer(store.products);
    expect(await slow).toBe('cancelled');
    expect(store.iap.requestPurchase).toHaveBeenCalledTimes(1);
  });

  test('unlocks for now if the flag cannot be saved, and mends it at the next launch', async () => {
    cache.failOn(1, {cutOff: true});
    expect(await billing.buy()).toBe('unlocked');
    expect(await billing.isUnlocked()).toBe(true);
    expect(store.finished).toEqual([]);

    cache.heal();
    relaunch();
    await watch();
    expect(cache.data.get('unlocked')).toBe('true');
    expect(store.finished).toEqual(FINISHED);
  });

  test('finishes at the next launch what could not be finished', async () => {
    store.iap.finishTransaction.mockRejectedValueOnce(new Error('Offline'));
    expect(await billing.buy()).toBe('unlocked');
    relaunch();
    await watch();
    expect(store.finished).toEqual(FINISHED);
  });
});

describe('restoring', () => {
  test('needs no password for a purchase that the phone knows', async () => {
    store.owned = [purchaseOf({isAcknowledgedAndroid: true})];
    expect(await billing.restore()).toBe('unlocked');
    expect(store.iap.restorePurchases).not.toHaveBeenCalled();
    expect(store.finished).toEqual([]);
  });

  test('finds a purchase made on another phone', async () => {
    store.ownedElsewhere = [purchaseOf()];
    expect(await billing.restore()).toBe('unlocked');
  });

  test.each([
    ['another product', {productId: 'other'}, 'nothingToRestore'],
    ['a refunded purchase', {revocationDateIOS: 1}, 'nothingToRestore'],
    ['an unpaid purchase', {purchaseState: 'pending'}, 'pending'],
  ])('%s does not unlock', async (_, fields, outcome) => {
    store.owned = [purchaseOf(fields)];
    expect(await billing.restore()).toBe(outcome);
    expect(await billing.isUnlocked()).toBe(false);
  });

  test('is cancelled with the password prompt', async () => {
    store.iap.restorePurchases.mockRejectedValue(
      nativeError('user-cancelled', 'Cancelled'),
    );
    expect(await billing.restore()).toBe('cancelled');
  });

  test("reads the code out of a native error's message", async () => {
    store.iap.getAvailablePurchases.mockRejectedValue(
      new Error('{"code":"network-error","message":"No network"}'),
    );
    await expect(billing.restore()).rejects.toMatchObject({
      code: 'unreachable',
      message: 'No network',
    });
  });
});

describe('launching', () => {
  test('reads the cached entitlement without the store', async () => {
    await billing.buy();
    store = createAppStore();
    relaunch();
    expect(await billing.isUnlocked()).toBe(true);
    expect(store.iap.initConnection).not.toHaveBeenCalled();
  });

  test('neither a store error nor an empty account takes it back', async () => {
    cache.data.set('unlocked', 'true');
    store.iap.initConnection.mockRejectedValueOnce(new Error('Offline'));
    await watch();
    expect(await billing.restore()).toBe('nothingToRestore');
    expect(await billing.isUnlocked()).toBe(true);
  });

  test('survives a native module that throws', async () => {
    store.iap.purchaseUpdatedListener = () => {
      throw new Error('No such module');
    };
    const {listener} = await watch();
    expect(listener).not.toHaveBeenCalled();
  });

  test('finds a payment that was completed in the background', async () => {
    const {listener} = await watch();
    store.owned = [purchaseOf()];
    const [, onAppState] = AppState.addEventListener.mock.lastCall;
    onAppState('active');
    await settle();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a purchase still unlocks after the watcher has left', async () => {
    const {listener, stop} = await watch();
    stop();
    store.deliver(purchaseOf());
    await settle();
    expect(listener).not.toHaveBeenCalled();
    expect(await billing.isUnlocked()).toBe(true);
  });
});
