import {AppState} from 'react-native';
import release from '../../release.json';
import {openEntitlement} from './entitlement';
import {serviceError} from './serviceError';
import {outcomeOfStoreError} from './storeOutcome';

const sku = release.productId;
const ALREADY_OWNED = ['already-owned', 'duplicate-purchase'];

const isOurs = purchase =>
  purchase.productId === sku && !purchase.revocationDateIOS;
const isPaid = purchase => purchase.purchaseState === 'purchased';

// Billing through the App Store or Google Play. `iap` is react-native-iap.
export const createStoreBilling = iap => {
  const entitlement = openEntitlement();
  const waitingBuyers = [];
  let purchaseUpdates;
  let purchaseErrors;
  let latestAttempt = 0;

  const accept = async purchase => {
    if (!isPaid(purchase)) {
      return 'pending';
    }
    // Google refunds a purchase that stays unfinished for three days. If the
    // flag or the finishing fails, the next reconciliation does both again.
    if ((await entitlement.grant()) && !purchase.isAcknowledgedAndroid) {
      iap.finishTransaction({purchase, isConsumable: false}).catch(() => {});
    }
    return 'unlocked';
  };

  // The listeners stay for the life of the app: a purchase can land long after
  // the call that began it.
  const connect = async () => {
    purchaseUpdates ??= iap.purchaseUpdatedListener(purchase => {
      if (isOurs(purchase)) {
        const outcome = accept(purchase);
        waitingBuyers.splice(0).forEach(buyer => buyer.resolve(outcome));
      }
    });
    purchaseErrors ??= iap.purchaseErrorListener(error => {
      waitingBuyers.splice(0).forEach(buyer => buyer.reject(error));
    });
    // Android drops the connection without telling, so each call makes it anew.
    if (!(await iap.initConnection())) {
      throw serviceError('iap-not-available');
    }
  };

  const reconcile = async () => {
    const owned = (await iap.getAvailablePurchases()).filter(isOurs);
    const purchase = owned.find(isPaid) ?? owned[0];
    return purchase ? accept(purchase) : 'nothingToRestore';
  };

  const restoreFromStore = async () => {
    const outcome = await reconcile();
    if (outcome !== 'nothingToRestore') {
      return outcome;
    }
    // On iOS this asks for her password, so it comes second.
    await iap.restorePurchases();
    return reconcile();
  };

  const buyFromStore = async attempt => {
    const products = await iap.fetchProducts({skus: [sku], type: 'in-app'});
    if (!products?.length) {
      throw serviceError('sku-not-found');
    }
    // A slow call that she gave up on must not open a second payment sheet.
    if (attempt !== latestAttempt) {
      return 'cancelled';
    }
    try {
      return await new Promise((resolve, reject) => {
        waitingBuyers.push({resolve, reject});
        iap
          .requestPurchase({
            type: 'in-app',
            request: {apple: {sku}, google: {skus: [sku]}},
          })
          .catch(reject);
      });
    } catch (error) {
      if (ALREADY_OWNED.includes(error.code)) {
        return restoreFromStore();
      }
      throw error;
    }
  };

  // getAvailablePurchases leaves its error's code inside the message.
  const askStore = request =>
    connect()
      .then(request)
      .catch(error =>
        outcomeOfStoreError(
          error.code ? error : iap.parseErrorStringToJsonObj(error),
        ),
      );

  const reconcileQuietly = () => askStore(reconcile).catch(() => {});

  return {
    isUnlocked: entitlement.isGranted,

    buy: async () => {
      const attempt = ++latestAttempt;
      // iOS sends no second event for a purchase that it has delivered.
      return (await entitlement.isGranted())
        ? 'unlocked'
        : askStore(() => buyFromStore(attempt));
    },

    restore: () => {
      latestAttempt += 1;
      return askStore(restoreFromStore);
    },

    watch: listener => {
      const unsubscribe = entitlement.subscribe(listener);
      reconcileQuietly();
      // A pending payment may be completed while the app is in the background.
      const foreground = AppState.addEventListener('change', async state => {
        if (state === 'active' && !(await entitlement.isGranted())) {
          reconcileQuietly();
        }
      });
      return () => {
        unsubscribe();
        foreground.remove();
      };
    },
  };
};
