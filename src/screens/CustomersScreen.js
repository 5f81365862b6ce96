import Catalogue from '../components/common/Catalogue';
import CustomerRow from '../components/customers/CustomerRow';
import {ROUTES} from '../constants/routes';
import {selectCustomerSearch} from '../store/searchSelectors';

const CustomersScreen = () => (
  <Catalogue
    name="customers"
    icon="account-multiple-outline"
    selectSearch={selectCustomerSearch}
    Row={CustomerRow}
    editRoute={ROUTES.customer}
  />
);

export default CustomersScreen;
