import {useSelector} from 'react-redux';
import SearchableList from '../components/common/SearchableList';
import OrderRow from '../components/orders/OrderRow';
import useReply from '../hooks/useReply';
import {selectPastOrderSearch} from '../store/searchSelectors';

const PastOrderRow = props => <OrderRow showsCake {...props} />;

const PastOrdersScreen = () => {
  const search = useSelector(selectPastOrderSearch);
  const reply = useReply();
  return (
    <SearchableList
      name="orders"
      search={search}
      Row={PastOrderRow}
      onPress={({id}) => reply(id)}
    />
  );
};

export default PastOrdersScreen;
