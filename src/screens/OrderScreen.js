import {useState} from 'react';
import {useSelector} from 'react-redux';
import OrderEditor from '../components/orders/OrderEditor';
import WithOrder from '../components/orders/WithOrder';
import {blankOrder} from '../domain/orders/orderRecord';
import {selectSettings} from '../store/selectors';

const OrderScreen = ({route}) => {
  const {id} = route.params ?? {};
  const settings = useSelector(selectSettings);
  const [blank] = useState(() => ({
    order: blankOrder(settings),
    lines: [],
    payments: [],
  }));

  return id ? (
    <WithOrder id={id}>{whole => <OrderEditor base={whole} />}</WithOrder>
  ) : (
    <OrderEditor isNew base={blank} />
  );
};

export default OrderScreen;
