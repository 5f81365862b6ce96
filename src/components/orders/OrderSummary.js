import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {standingOf} from '../../domain/orders/standing';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import Cluster from '../common/Cluster';
import FigureRow from '../common/FigureRow';
import PaymentTally from '../payments/PaymentTally';
import DueText from './DueText';
import StagePill from './StagePill';

// Where a saved order stands: its stage, its date and its money.
const OrderSummary = ({order, tally}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const {name, amount} = standingOf(order);
  return (
    <>
      <Cluster>
        <StagePill stage={order.stage} testID="order-stage" />
        <DueText order={order} now={now} />
      </Cluster>
      {order.stage === 'cancelled' ? (
        <PaymentTally tally={tally} currency={order.currency} />
      ) : (
        <FigureRow
          isStrong
          label={t(`standing.${name}`)}
          value={format.balance(amount, order.currency)}
          testID="order-standing"
        />
      )}
    </>
  );
};

export default memo(OrderSummary);
