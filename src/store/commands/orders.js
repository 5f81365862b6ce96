import {ascendingBy} from '../../domain/collections';
import {priceOrder} from '../../domain/costing/orderPrice';
import {atTodaysPrices} from '../../domain/costing/priceChanges';
import {timestamp} from '../../domain/dates';
import {priceToHold} from '../../domain/orders/heldPrice';
import {
  checkLineCount,
  unitCostOf,
  withRememberedFigures,
  withSummaries,
} from '../../domain/orders/orderRecord';
import {withTodaysPrices} from '../../domain/orders/reuse';
import {hasLivePrices, movesFrom} from '../../domain/orders/stages';
import Problem from '../../domain/Problem';
import {RECORDS} from '../../domain/rules/recordRules';
import {withoutRecord, withRecord} from '../../storage/shelves';
import {
  selectIngredientsById,
  selectRecord,
  selectSettings,
  selectWholeOrder,
} from '../selectors';
import {queued, write} from './queued';

const stamped = order => {
  const now = timestamp();
  return {...order, createdAt: order.createdAt ?? now, updatedAt: now};
};

const checkedLines = (order, lines) => {
  checkLineCount(lines);
  return lines
    .map(line =>
      RECORDS.orderLines({...line, orderId: order.id, unitCostAtSave: null}),
    )
    .sort(ascendingBy(line => line.part))
    .map((line, position) => ({
      ...line,
      position,
      unitCostAtSave: unitCostOf(line),
    }));
};

// The one way an order reaches the shelves: checked, and with the figures that
// lists remember. Lines or payments that are `saved`'s own are not written again.
export const withOrder = (shelves, saved, changes) => {
  const {order, lines, payments = []} = {...saved, ...changes};
  const record = RECORDS.orders(stamped(withSummaries(order)));
  const children = {};
  if (lines !== saved?.lines) children.orderLines = checkedLines(record, lines);
  const keptLines = children.orderLines ?? lines;
  if (keptLines.some(line => line.part >= record.parts.length)) {
    throw new Problem('danglingId', {field: 'part'});
  }
  if (payments !== saved?.payments) children.payments = payments;
  return withRecord(
    shelves,
    'orders',
    withRememberedFigures(record, keptLines, payments),
    children,
  );
};

// A write that changes one existing order. `change` returns whichever of
// {order, lines, payments} it replaces.
export const changeOrder = (id, change, undo) =>
  write({
    orders: () => [id],
    change: state => {
      const saved = selectWholeOrder(state, id);
      if (!saved) throw new Problem('orderGone');
      return withOrder(state.shelves, saved, change(saved, state));
    },
    undo,
  });

export const withPriceHeld = ({order, lines}) => ({
  ...order,
  agreedPrice:
    order.agreedPrice ?? priceToHold(priceOrder(order, lines), order.currency),
});

export const loadOrder = id => queued(({loadOrders}) => loadOrders([id]));

export const putOrder = ({order, lines}) =>
  write({
    orders: () => [order.id],
    change: state => {
      if (!selectRecord(state, 'customers', order.customerId))
        throw new Problem('customerGone');
      const saved = selectWholeOrder(state, order.id);
      if (saved?.payments.length && saved.order.currency !== order.currency) {
        throw new Problem('currencyHasPayments');
      }
      return withOrder(state.shelves, saved, {order, lines});
    },
  });

export const removeOrder = id =>
  write({
    orders: () => [id],
    change: ({shelves}) => withoutRecord(shelves, 'orders', id),
  });

// A choice is {prices: 'today' or 'old'}, with an `agreedPrice` if that changes too.
export const withPriceChoice = (saved, state, choice) => {
  const {prices, agreedPrice = saved.order.agreedPrice} = choice;
  const {order, lines} =
    prices === 'today' && hasLivePrices(saved.order.stage)
      ? withTodaysPrices(
          saved,
          selectIngredientsById(state),
          selectSettings(state),
        )
      : saved;
  return {order: {...order, agreedPrice, awaitsPriceChoice: false}, lines};
};

export const choosePrices = (id, choice) =>
  changeOrder(id, (saved, state) => withPriceChoice(saved, state, choice));

// Going back to a stage with live prices takes today's prices.
export const moveOrder = (id, stage, {priceChoice, holdsPrice} = {}) =>
  changeOrder(
    id,
    (saved, state) => {
      const from = saved.order.stage;
      if (!Object.values(movesFrom(from)).includes(stage))
        throw new Problem('noSuchMove');
      const chosen = priceChoice
        ? withPriceChoice(saved, state, priceChoice)
        : saved;
      const lines =
        hasLivePrices(stage) && !hasLivePrices(from)
          ? atTodaysPrices(chosen.lines, selectIngredientsById(state))
          : chosen.lines;
      const order = holdsPrice
        ? withPriceHeld({order: chosen.order, lines})
        : chosen.order;
      return {order: {...order, stage}, lines};
    },
    state => selectWholeOrder(state, id),
  );

export const undoMove = () =>
  write({
    change: ({shelves, session: {undo}}) => {
      if (!undo) throw new Problem('nothingToUndo');
      return withRecord(shelves, 'orders', undo.order, {
        orderLines: undo.lines,
      });
    },
  });
