import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ROUTES} from '../../constants/routes';
import useFormat from '../../hooks/useFormat';
import useOpen from '../../hooks/useOpen';
import usePriceChoice from '../../hooks/usePriceChoice';
import useRecord from '../../hooks/useRecord';
import LinkButton from '../buttons/LinkButton';
import Tile from '../buttons/Tile';
import Cluster from '../common/Cluster';
import Section from '../common/Section';
import OpenPriceChoice from '../reuse/OpenPriceChoice';
import OrderSummary from './OrderSummary';
import StageCard from './StageCard';

// What a saved order shows above its form: its stage and where it leads.
const OrderHead = ({draft: {base, form, tally}, comparison, save}) => {
  const {t} = useTranslation();
  const open = useOpen();
  const navigation = useNavigation();
  const {order} = base;
  useEffect(() => {
    navigation.setOptions({title: order.title});
  }, [navigation, order.title]);
  const source = useRecord('orders', order.reusedFromId);
  const sourceCustomer = useRecord('customers', source?.customerId);
  const format = useFormat();
  const {settlePrices} = usePriceChoice(order.id);
  const afterSaving = next => form.action(async () => (await save()) && next());
  const goTo = (route, id = order.id) => afterSaving(() => open(route, {id}));

  // The sheet prints the price, so that has to be settled first.
  const showSheet = afterSaving(
    async () => (await settlePrices()) && open(ROUTES.sheet, {id: order.id}),
  );

  return (
    <Section>
      <OrderSummary order={order} tally={tally} />
      <StageCard order={order} form={form} afterSaving={afterSaving} />
      <Cluster style={styles.tiles}>
        <Tile
          isOutlined
          icon="cash-multiple"
          label={t('title.payments')}
          onPress={goTo(ROUTES.payments)}
          testID="order-payments"
        />
        <Tile
          isOutlined
          icon="file-pdf-box"
          label={t('order.sharePdf')}
          onPress={showSheet}
          testID="order-pdf"
        />
        <Tile
          isOutlined
          icon="repeat"
          label={t('order.reuse')}
          onPress={goTo(ROUTES.reuse)}
          testID="order-reuse"
        />
      </Cluster>
      {comparison ? (
        <OpenPriceChoice
          order={order}
          comparison={comparison}
          afterSaving={afterSaving}
        />
      ) : null}
      {source ? (
        <LinkButton
          icon="history"
          label={t('order.reusedFrom', {
            title: source.title,
            customer: sourceCustomer.name,
            day: format.day(source.dueAt.slice(0, 10)),
          })}
          onPress={goTo(ROUTES.order, source.id)}
          testID="order-source"
        />
      ) : null}
    </Section>
  );
};

const styles = StyleSheet.create({
  tiles: {rowGap: 8, alignItems: 'stretch'},
});

export default OrderHead;
