import {useTranslation} from 'react-i18next';
import {exact} from '../../domain/numbers/exact';
import useFormat from '../../hooks/useFormat';
import ListRow from '../common/ListRow';

const PaymentRow = ({record, currency, onPress}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {kind, date, note} = record;
  const amount = exact(record.amount);
  return (
    <ListRow
      title={t(`paymentKind.${kind}`)}
      amount={format.money(kind === 'refund' ? amount.neg() : amount, currency)}
      detail={[format.day(date), note].filter(Boolean).join(' · ')}
      onPress={() => onPress(record)}
      testID="payment-row"
    />
  );
};

export default PaymentRow;
