export {default} from './localBilling';
