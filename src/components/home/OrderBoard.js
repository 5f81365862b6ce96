import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../constants/routes';
import {GUTTER} from '../../constants/theme';
import useNow from '../../hooks/useNow';
import useOpen from '../../hooks/useOpen';
import {
  countRecords,
  selectCurrentOrders,
  selectPastOrders,
} from '../../store/selectors';
import ActionButton from '../buttons/ActionButton';
import EmptyNote from '../common/EmptyNote';
import RecordList from '../common/RecordList';
import ChipField from '../forms/ChipField';
import OrderRow from '../orders/OrderRow';
import OrderTotals from '../orders/OrderTotals';
import HomeBand from './HomeBand';
import NewOrderButton from './NewOrderButton';

const SELECTORS = {upcoming: selectCurrentOrders, past: selectPastOrders};

const OrderBoard = () => {
  const {t} = useTranslation();
  const open = useOpen();
  const now = useNow();
  const [filter, setFilter] = useState('upcoming');
  const orders = useSelector(SELECTORS[filter]);
  const hasOrders = useSelector(
    state => countRecords(state.shelves, 'orders') > 0,
  );
  const openOrder = useCallback(({id}) => open(ROUTES.order, {id}), [open]);
  const startOrder = () => open(ROUTES.order);

  return (
    <>
      <RecordList
        data={orders}
        extraData={now}
        renderItem={({item}) => (
          <OrderRow
            record={item}
            now={now}
            showsCake={filter === 'past'}
            onPress={openOrder}
          />
        )}
        contentContainerStyle={styles.clearOfButton}
        ListHeaderComponent={
          <>
            <HomeBand />
            {hasOrders ? (
              <View style={styles.filter}>
                <ChipField
                  name="filter"
                  label={t('group.orders')}
                  value={filter}
                  options={Object.keys(SELECTORS).map(value => ({
                    value,
                    label: t(`home.${value}`),
                  }))}
                  onChange={(_, value) => setFilter(value)}
                />
              </View>
            ) : null}
            <OrderTotals orders={orders} />
          </>
        }
        ListEmptyComponent={
          hasOrders ? (
            <EmptyNote title={t(`home.none.${filter}`)} />
          ) : (
            <EmptyNote
              icon="cake-variant-outline"
              title={t('home.empty')}
              text={t('home.emptyHint')}>
              <ActionButton
                isMain
                label={t('newTitle.order')}
                onPress={startOrder}
                testID="home-new-order"
              />
            </EmptyNote>
          )
        }
      />
      {hasOrders ? <NewOrderButton onPress={startOrder} /> : null}
    </>
  );
};

const styles = StyleSheet.create({
  clearOfButton: {paddingBottom: 96},
  filter: {paddingHorizontal: GUTTER, paddingVertical: 2},
});

export default OrderBoard;
