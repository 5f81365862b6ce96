import {useTranslation} from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import {removeOrder} from '../../store/commands/orders';
import DeleteButton from '../buttons/DeleteButton';

const DeleteOrderButton = ({draft: {base, form}}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {order, payments} = base;
  return (
    <DeleteButton
      form={form}
      label={t('order.delete')}
      name={order.title}
      text={
        payments.length
          ? t('order.deletePayments', {count: payments.length})
          : t('order.deleteText')
      }
      rows={payments.map(({kind, date, amount}) => ({
        label: `${t(`paymentKind.${kind}`)}, ${format.day(date)}`,
        value: format.money(amount, order.currency),
      }))}
      command={removeOrder(order.id)}
    />
  );
};

export default DeleteOrderButton;
