import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {STORED_ZERO} from '../../domain/numbers/exact';
import {isFinished} from '../../domain/orders/stages';
import {isOverdue} from '../../domain/orders/standing';
import useFormat from '../../hooks/useFormat';
import {selectCustomersById} from '../../store/selectors';
import AppText from '../common/AppText';
import Cluster from '../common/Cluster';
import ListRow from '../common/ListRow';
import StagePill from './StagePill';

const standingOf = ({stage, remembered}) => {
  if (stage === 'cancelled') return ['kept', remembered.paid];
  return [
    remembered.balance === STORED_ZERO ? 'settled' : 'balance',
    remembered.balance,
  ];
};

// `showsCake` adds what was made and charged, for choosing among past orders.
const OrderRow = ({record, now, isInset, showsCake, onPress}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const customer = useSelector(state =>
    selectCustomersById(state).get(record.customerId),
  );
  const [standing, amount] = standingOf(record);
  const count = record.remembered.excluded;
  const warnings = [
    now && isOverdue(record, now) && t('home.overdue'),
    count > 0 && t('cost.excluded', {count}),
    record.remembered.isBelowCost &&
      !isFinished(record.stage) &&
      t('cautionInBrief.below'),
  ];

  return (
    <ListRow
      title={record.title}
      amount={format.balance(amount, record.currency)}
      detail={`${customer?.name} · ${format.dueAt(record.dueAt)}`}
      isInset={isInset}
      onPress={() => onPress(record)}
      testID="order-row">
      {showsCake ? (
        <AppText kind="detail" numberOfLines={2}>
          {[
            format.money(record.remembered.price, record.currency),
            format.servings(record.servings),
            ...record.parts.map(part => part.name),
          ].join(' · ')}
        </AppText>
      ) : null}
      <Cluster>
        <StagePill stage={record.stage} />
        {warnings.filter(Boolean).map(text => (
          <AppText key={text} kind="detail" tone="error" style={styles.warning}>
            {text}
          </AppText>
        ))}
        <AppText kind="detail" style={styles.standing}>
          {t(`standing.${standing}`)}
        </AppText>
      </Cluster>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  warning: {fontWeight: 'bold'},
  standing: {marginLeft: 'auto'},
});

export default memo(OrderRow);
