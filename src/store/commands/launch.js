import {isProblem} from '../../domain/Problem';
import {readFailed} from '../sessionSlice';
import {shelvesOpened} from '../shelvesSlice';
import {queued} from './queued';

const RECENT_PAGES = 4;

const blockingOnFailure = job =>
  queued(context =>
    job(context).catch(error => {
      context.dispatch(
        readFailed(isProblem(error) ? error.code : 'unreadable'),
      );
    }),
  );

// Reads what Home needs, which is everything but order lines and payments.
export const openRecords = () =>
  blockingOnFailure(async ({dispatch, disk}) => {
    dispatch(shelvesOpened(await disk.open()));
  });

// For after Home shows: checks that no piece is missing, and loads the orders
// that are likeliest to be opened.
export const finishOpening = () =>
  blockingOnFailure(async ({getState, disk, loadOrders}) => {
    if (getState().session.status !== 'ready') return;
    await disk.tidy();
    const recent = getState().shelves.orders.slice(-RECENT_PAGES).flat();
    await loadOrders(recent.map(({id}) => id));
  });
