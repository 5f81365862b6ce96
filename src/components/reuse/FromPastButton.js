import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../constants/routes';
import {usable} from '../../domain/forms/formFields';
import useVisit from '../../hooks/useVisit';
import {countRecords} from '../../store/selectors';
import LinkButton from '../buttons/LinkButton';

// Turns a new order into a reuse. The customer, title, date and size that she has
// already given go along; anything else she typed is asked about first.
const FromPastButton = ({form}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const visit = useVisit();
  const hasOrders = useSelector(
    state => countRecords(state.shelves, 'orders') > 0,
  );
  if (!hasOrders) return null;

  const start = async () => {
    const id = await visit(ROUTES.pastOrders);
    if (!id) return;
    const carried = ['customerId', 'title', 'dueAt', 'servings'];
    if (form.changedNames().every(name => carried.includes(name)))
      form.release();
    navigation.replace(ROUTES.reuse, {
      id,
      ...Object.fromEntries(
        carried.map(name => [name, usable(form.cast[name])]),
      ),
    });
  };

  return (
    <LinkButton
      icon="history"
      label={t('title.pastOrders')}
      onPress={start}
      testID="order-from-past"
    />
  );
};

export default FromPastButton;
