import {useTranslation} from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import FigureRow from '../common/FigureRow';

// What a cancelled order comes to.
const PaymentTally = ({tally: {received, refunded, paid}, currency}) => {
  const {t} = useTranslation();
  const format = useFormat();
  return Object.entries({received, refunded, kept: paid}).map(
    ([name, amount]) => (
      <FigureRow
        key={name}
        isStrong={name === 'kept'}
        label={t(`standing.${name}`)}
        value={format.money(amount, currency)}
        testID={`tally-${name}`}
      />
    ),
  );
};

export default PaymentTally;
