import {useCallback, useEffect, useState} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {loadOrder} from '../store/commands/orders';
import {selectWholeOrder} from '../store/selectors';

// `whole` is {order, lines, payments}, null while they are read from disk, or
// undefined if there is no such order.
const useWholeOrder = id => {
  const dispatch = useDispatch();
  const whole = useSelector(state => selectWholeOrder(state, id), shallowEqual);
  const [hasFailed, setHasFailed] = useState(false);

  const load = useCallback(() => {
    setHasFailed(false);
    dispatch(loadOrder(id)).catch(() => setHasFailed(true));
  }, [dispatch, id]);

  const isWaiting = whole === null;
  useEffect(() => {
    if (isWaiting) load();
  }, [isWaiting, load]);

  return {whole, hasFailed, retry: load};
};

export default useWholeOrder;
