import {upsert} from '../../domain/collections';
import {RECORDS} from '../../domain/rules/recordRules';
import {changeOrder, withPriceHeld} from './orders';

export const putPayment = (payment, {holdsPrice} = {}) =>
  changeOrder(payment.orderId, saved => ({
    order: holdsPrice ? withPriceHeld(saved) : saved.order,
    payments: upsert(saved.payments, RECORDS.payments(payment)),
  }));

export const removePayment = ({id, orderId}) =>
  changeOrder(orderId, ({payments}) => ({
    payments: payments.filter(payment => payment.id !== id),
  }));
