import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useNow from '../../hooks/useNow';
import LinkButton from '../buttons/LinkButton';
import AppText from '../common/AppText';
import Section from '../common/Section';
import OrderRow from '../orders/OrderRow';
import OrderTotals from '../orders/OrderTotals';

const ORDERS_PER_STEP = 20;

const CustomerOrders = ({orders, onOpen, onOrderAgain}) => {
  const {t} = useTranslation();
  const now = useNow();
  const [shown, setShown] = useState(ORDERS_PER_STEP);
  return (
    <Section title={t('group.orders')}>
      <View>
        {orders.slice(0, shown).map(order => (
          <View key={order.id}>
            <OrderRow
              isInset
              showsCake
              record={order}
              now={now}
              onPress={onOpen}
            />
            <LinkButton
              icon="repeat"
              label={t('customer.orderAgain')}
              onPress={() => onOrderAgain(order)}
              testID="order-again"
            />
          </View>
        ))}
        {orders.length > shown ? (
          <LinkButton
            icon="chevron-down"
            label={t('customer.moreOrders')}
            onPress={() => setShown(shown + ORDERS_PER_STEP)}
          />
        ) : null}
      </View>
      <OrderTotals orders={orders} />
      <AppText kind="detail">{t('problem.customerHasOrders')}</AppText>
    </Section>
  );
};

export default CustomerOrders;
