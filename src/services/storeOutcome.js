import {serviceError} from './serviceError';

const OUTCOMES = new Map([
  ['user-cancelled', 'cancelled'],
  ['pending', 'pending'],
  ['deferred-payment', 'pending'],
]);

const UNREACHABLE = [
  'connection-closed',
  'init-connection',
  'network-error',
  'not-prepared',
  'remote-error',
  'service-disconnected',
  'service-error',
  'service-timeout',
  'sync-error',
];

const UNAVAILABLE = [
  'billing-unavailable',
  'feature-not-supported',
  'iap-not-available',
  'item-unavailable',
  'query-product',
  'sku-not-found',
];

// react-native-iap reports a change of mind and a payment under way as errors.
// Those become outcomes; the rest are thrown under Billing's three codes.
export const outcomeOfStoreError = error => {
  if (OUTCOMES.has(error.code)) {
    return OUTCOMES.get(error.code);
  }
  if (UNREACHABLE.includes(error.code)) {
    throw serviceError('unreachable', error);
  }
  throw serviceError(
    UNAVAILABLE.includes(error.code) ? 'unavailable' : 'refused',
    error,
  );
};
