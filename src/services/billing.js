import * as iap from 'react-native-iap';
import {createStoreBilling} from './storeBilling';

// Metro drops the first branch, and with it the module, from a release bundle.
export default __DEV__
  ? require('./localBilling').default
  : createStoreBilling(iap);
