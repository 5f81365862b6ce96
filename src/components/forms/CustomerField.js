import {useTranslation} from 'react-i18next';
import {ROUTES} from '../../constants/routes';
import useRecord from '../../hooks/useRecord';
import useVisit from '../../hooks/useVisit';
import ChoiceRow from './ChoiceRow';

const CustomerField = field => {
  const {t} = useTranslation();
  const visit = useVisit();
  const customer = useRecord('customers', field.value);

  const choose = async () => {
    const id = await visit(ROUTES.customers);
    if (id) field.onChange(field.name, id);
  };

  return (
    <ChoiceRow
      {...field}
      label={t('field.customerId')}
      text={customer?.name}
      onPress={choose}
    />
  );
};

export default CustomerField;
