import {useTranslation} from 'react-i18next';
import {ROUTES} from '../../constants/routes';
import {ascendingBy} from '../../domain/collections';
import {priceOrder, tallyPayments} from '../../domain/costing/orderPrice';
import useAction from '../../hooks/useAction';
import useFormat from '../../hooks/useFormat';
import useOpen from '../../hooks/useOpen';
import usePriceChoice from '../../hooks/usePriceChoice';
import ActionButton from '../buttons/ActionButton';
import EmptyNote from '../common/EmptyNote';
import FigureRow from '../common/FigureRow';
import Footer from '../common/Footer';
import Page from '../common/Page';
import RecordList from '../common/RecordList';
import RoundingRow from '../common/RoundingRow';
import Section from '../common/Section';
import TotalBar from '../common/TotalBar';
import PaymentRow from './PaymentRow';
import PaymentTally from './PaymentTally';

const PaymentLedger = ({whole}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const action = useAction();
  const {settlePrices} = usePriceChoice(whole.order.id);
  const {order, lines, payments} = whole;
  const {currency} = order;
  const {price, paid, balance} = priceOrder(order, lines, payments);
  const isCancelled = order.stage === 'cancelled';

  // The first payment offers to hold the price, so that has to be settled first.
  const add = action(async () => {
    if (payments.length || (await settlePrices()))
      open(ROUTES.payment, {orderId: order.id});
  });

  return (
    <Page
      footer={
        <>
          {isCancelled ? null : (
            <TotalBar
              label={t('cost.balance')}
              value={format.balance(balance, currency)}
              testID="cost-balance"
            />
          )}
          <Footer>
            <ActionButton
              isMain
              label={t('payment.add')}
              onPress={add}
              testID="list-add"
            />
          </Footer>
        </>
      }>
      <RecordList
        data={payments.slice().sort(ascendingBy(payment => payment.date))}
        renderItem={({item}) => (
          <PaymentRow
            record={item}
            currency={currency}
            onPress={({id}) => open(ROUTES.payment, {orderId: order.id, id})}
          />
        )}
        ListHeaderComponent={
          <Section title={order.title}>
            {isCancelled ? (
              <PaymentTally
                tally={tallyPayments(payments)}
                currency={currency}
              />
            ) : (
              <>
                <FigureRow
                  label={t('order.price')}
                  value={format.money(price, currency)}
                />
                <FigureRow
                  label={t('cost.paid')}
                  value={format.money(paid, currency)}
                  testID="cost-paid"
                />
                <RoundingRow
                  rows={[price, paid.neg()]}
                  total={balance}
                  currency={currency}
                />
              </>
            )}
          </Section>
        }
        ListEmptyComponent={
          <EmptyNote
            icon="cash-multiple"
            title={t('payment.empty')}
            text={t('payment.emptyHint')}
          />
        }
      />
    </Page>
  );
};

export default PaymentLedger;
