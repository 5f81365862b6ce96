import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {standingOf} from '../../domain/orders/standing';
import useFormat from '../../hooks/useFormat';
import {selectCustomersById} from '../../store/selectors';
import AppText from '../common/AppText';
import Cluster from '../common/Cluster';
import ListRow from '../common/ListRow';
import DueText from './DueText';
import OrderFlags from './OrderFlags';
import StagePill from './StagePill';

// `showsCake` adds what was made and charged, for choosing among past orders.
const OrderRow = ({record, now, isInset, showsCake, onPress}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const customer = useSelector(state =>
    selectCustomersById(state).get(record.customerId),
  );
  const {name, amount} = standingOf(record);
  const {price} = record.remembered;

  return (
    <ListRow
      title={record.title}
      amount={format.balance(amount, record.currency)}
      detail={customer?.name}
      caption={t(`standing.${name}`)}
      isInset={isInset}
      onPress={() => onPress(record)}
      testID="order-row">
      {showsCake ? (
        <AppText kind="detail" numberOfLines={2}>
          {[
            ...(price === amount ? [] : [format.money(price, record.currency)]),
            format.servings(record.servings),
            ...record.parts.map(part => part.name),
          ].join(' · ')}
        </AppText>
      ) : null}
      <Cluster>
        <StagePill stage={record.stage} />
        <DueText order={record} now={now} />
      </Cluster>
      <OrderFlags order={record} />
    </ListRow>
  );
};

export default memo(OrderRow);
