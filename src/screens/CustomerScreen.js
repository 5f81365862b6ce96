import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import DeleteButton from '../components/buttons/DeleteButton';
import Section from '../components/common/Section';
import CustomerOrders from '../components/customers/CustomerOrders';
import FormPage from '../components/forms/FormPage';
import NameField from '../components/forms/NameField';
import NotesField from '../components/forms/NotesField';
import SaveFooter from '../components/forms/SaveFooter';
import TextField from '../components/forms/TextField';
import {ROUTES} from '../constants/routes';
import {customerSchema} from '../domain/forms/recordForms';
import useForm from '../hooks/useForm';
import useOpen from '../hooks/useOpen';
import useOpeningRecord from '../hooks/useOpeningRecord';
import {putCustomer, removeCustomer} from '../store/commands/customers';
import {selectCustomers, selectOrdersOfCustomer} from '../store/selectors';

const CustomerScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const open = useOpen();
  const {record, isNew} = useOpeningRecord('customers', {
    contact: '',
    notes: '',
  });
  const orders = useSelector(state => selectOrdersOfCustomer(state, record.id));
  const form = useForm(record, customerSchema);

  const save = form.onSave(async customer => {
    await dispatch(putCustomer(customer));
    form.close(record.id);
  });

  return (
    <FormPage footer={<SaveFooter onSave={save} />}>
      <Section>
        <NameField
          form={form}
          selectPeers={selectCustomers}
          id={record.id}
          autoCapitalize="words"
        />
        <TextField
          {...form.field('contact')}
          label={t('field.contact')}
          hint={t('customer.contactHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <NotesField {...form.field('notes')} />
        {isNew || orders.length ? null : (
          <DeleteButton
            form={form}
            label={t('customer.delete')}
            name={record.name}
            command={removeCustomer(record.id)}
          />
        )}
      </Section>
      {orders.length ? (
        <CustomerOrders
          orders={orders}
          onOpen={({id}) => open(ROUTES.order, {id})}
          onOrderAgain={({id}) =>
            open(ROUTES.reuse, {id, customerId: record.id})
          }
        />
      ) : null}
    </FormPage>
  );
};

export default CustomerScreen;
