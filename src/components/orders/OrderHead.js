import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ROUTES} from '../../constants/routes';
import useOpen from '../../hooks/useOpen';
import useRecord from '../../hooks/useRecord';
import LinkButton from '../buttons/LinkButton';
import Tile from '../buttons/Tile';
import Cluster from '../common/Cluster';
import Section from '../common/Section';
import PaymentTally from '../payments/PaymentTally';
import OpenPriceChoice from '../reuse/OpenPriceChoice';
import StageCard from './StageCard';

// What a saved order shows above its form: its stage and where it leads.
const OrderHead = ({draft: {base, form, tally}, save}) => {
  const {t} = useTranslation();
  const open = useOpen();
  const navigation = useNavigation();
  const {order} = base;
  useEffect(() => {
    navigation.setOptions({title: order.title});
  }, [navigation, order.title]);
  const source = useRecord('orders', order.reusedFromId);
  const afterSaving = next => form.action(async () => (await save()) && next());
  const goTo = (route, id = order.id) => afterSaving(() => open(route, {id}));

  return (
    <Section>
      {order.stage === 'cancelled' ? (
        <PaymentTally tally={tally} currency={order.currency} />
      ) : null}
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
          onPress={goTo(ROUTES.sheet)}
          testID="order-pdf"
        />
        <Tile
          isOutlined
          icon="repeat"
          label={t('order.reuse')}
          aria-label={t('title.reuse')}
          onPress={goTo(ROUTES.reuse)}
          testID="order-reuse"
        />
      </Cluster>
      <OpenPriceChoice
        order={order}
        lines={base.lines}
        afterSaving={afterSaving}
      />
      {source ? (
        <LinkButton
          icon="history"
          label={t('order.reusedFrom', {title: source.title})}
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
