// react-native-iap and the store behind it. A purchase's result arrives only at
// the listeners: requestPurchase itself resolves empty.
import release from '../../../release.json';
import {nativeError} from './device';

export const purchaseOf = fields => ({
  id: 'transaction-1',
  productId: release.productId,
  purchaseToken: 'token-1',
  purchaseState: 'purchased',
  isAcknowledgedAndroid: false,
  ...fields,
});

export const createAppStore = () => {
  const updateListeners = new Set();
  const errorListeners = new Set();
  const listenWith = listeners => listener => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  };

  const store = {
    connected: false,
    products: [{id: release.productId}],
    owned: [],
    // What only a sync with her account brings to this phone.
    ownedElsewhere: [],
    finished: [],

    // What happens once the payment sheet is up.
    onPaymentSheet: () => store.deliver(purchaseOf()),
    deliver: purchase => {
      store.owned = [purchase];
      updateListeners.forEach(listener => listener(purchase));
    },
    refuse: (code, message = code) =>
      errorListeners.forEach(listener => listener({code, message})),
  };

  const needConnection = () => {
    if (!store.connected) {
      throw nativeError('not-prepared', 'Billing client not ready');
    }
  };

  store.iap = {
    purchaseUpdatedListener: listenWith(updateListeners),
    purchaseErrorListener: listenWith(errorListeners),
    parseErrorStringToJsonObj: jest.requireActual(
      '../../../node_modules/react-native-iap/src/utils/error',
    ).parseErrorStringToJsonObj,

    initConnection: jest.fn(async () => {
      store.connected = true;
      return true;
    }),
    fetchProducts: jest.fn(async ({skus}) => {
      needConnection();
      return store.products.filter(product => skus.includes(product.id));
    }),
    requestPurchase: jest.fn(async () => {
      needConnection();
      setImmediate(store.onPaymentSheet);
      return [];
    }),
    getAvailablePurchases: jest.fn(async () => {
      needConnection();
      return store.owned;
    }),
    restorePurchases: jest.fn(async () => {
      store.owned = [...store.owned, ...store.ownedElsewhere];
    }),
    finishTransaction: jest.fn(async ({purchase, isConsumable}) => {
      store.finished.push({id: purchase.id, isConsumable});
    }),
  };
  return store;
};
