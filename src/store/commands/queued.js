import Problem, {isProblem} from '../../domain/Problem';
import {LAZY_TYPES, pageFor} from '../../storage/shelves';
import {readFailed} from '../sessionSlice';
import {pagesLoaded, shelvesWritten} from '../shelvesSlice';

// Every command is a thunk that takes its turn in one queue. Damage found along
// the way blocks all writing.
export const queued =
  job =>
  (dispatch, getState, {enqueue, ...services}) =>
    enqueue(async () => {
      // Brings the lines and payments of these orders into memory.
      const loadOrders = async ids => {
        const {shelves} = getState();
        const pages = new Set(ids.map(id => pageFor(shelves, 'orders', id)));
        const missing = [...pages]
          .flatMap(page => LAZY_TYPES.map(type => ({type, page})))
          .filter(({type, page}) => !shelves[type][page]);
        if (missing.length)
          dispatch(pagesLoaded(await services.disk.read(missing)));
      };
      try {
        return await job({dispatch, getState, loadOrders, ...services});
      } catch (error) {
        if (error.code === 'damaged') dispatch(readFailed(error.code));
        throw error;
      }
    });

export const storageFailure = error => {
  throw isProblem(error) ? error : new Problem('storage');
};

// `change` returns the shelves as they should be. They reach memory, and the
// command resolves, only once they are on disk. `orders` names the orders whose
// lines and payments it needs, and `undo` what Undo would put back.
export const write = ({orders = () => [], change, undo = () => null}) =>
  queued(async ({dispatch, getState, loadOrders, disk}) => {
    if (getState().session.status !== 'ready') throw new Problem('blocked');
    await loadOrders(orders(getState())).catch(storageFailure);
    const state = getState();
    const shelves = change(state);
    await disk.save(state.shelves, shelves).catch(storageFailure);
    dispatch(shelvesWritten({shelves, undo: undo(state)}));
  });
