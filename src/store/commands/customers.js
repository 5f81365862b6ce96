import Problem from '../../domain/Problem';
import {RECORDS} from '../../domain/rules/recordRules';
import {withoutRecord, withRecord} from '../../storage/shelves';
import {selectOrdersOfCustomer} from '../selectors';
import {write} from './queued';

export const putCustomer = customer =>
  write({
    change: ({shelves}) =>
      withRecord(shelves, 'customers', RECORDS.customers(customer)),
  });

export const removeCustomer = id =>
  write({
    change: state => {
      if (selectOrdersOfCustomer(state, id).length)
        throw new Problem('customerHasOrders');
      return withoutRecord(state.shelves, 'customers', id);
    },
  });
