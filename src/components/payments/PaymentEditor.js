import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {upsert} from '../../domain/collections';
import {priceOrder, tallyPayments} from '../../domain/costing/orderPrice';
import {dayOf} from '../../domain/dates';
import {usable} from '../../domain/forms/formFields';
import {paymentSchema} from '../../domain/forms/recordForms';
import {newId} from '../../domain/newId';
import {exact} from '../../domain/numbers/exact';
import {priceToHold} from '../../domain/orders/heldPrice';
import {PAYMENT_KINDS} from '../../domain/rules/recordRules';
import useCautions from '../../hooks/useCautions';
import useForm from '../../hooks/useForm';
import useFormat from '../../hooks/useFormat';
import usePrompts from '../../hooks/usePrompts';
import {putPayment, removePayment} from '../../store/commands/payments';
import ChipButton from '../buttons/ChipButton';
import DeleteButton from '../buttons/DeleteButton';
import Cluster from '../common/Cluster';
import Section from '../common/Section';
import ChipField from '../forms/ChipField';
import DateTimeControl from '../forms/DateTimeControl';
import FormPage from '../forms/FormPage';
import NotesField from '../forms/NotesField';
import NumberField from '../forms/NumberField';
import SaveFooter from '../forms/SaveFooter';
import TickBox from '../forms/TickBox';
import Cautions from '../pricing/Cautions';

const firstKindFor = ({stage}, payments) => {
  if (!payments.length) return 'deposit';
  return stage === 'cancelled' ? 'refund' : 'payment';
};

const PaymentEditor = ({whole, paymentId}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const {confirm} = usePrompts();

  // The order as it was on opening, and its figures without this payment.
  const [{order, lines, payments}] = useState(whole);
  const {currency} = order;
  const saved = payments.find(({id}) => id === paymentId);
  const figures = useMemo(
    () =>
      priceOrder(
        order,
        lines,
        payments.filter(payment => payment !== saved),
      ),
    [order, lines, payments, saved],
  );
  const cautions = useCautions()({order, lines}, figures);

  const [initialValues] = useState(() => ({
    id: newId(),
    orderId: order.id,
    kind: firstKindFor(order, payments),
    date: dayOf(new Date()),
    note: '',
    ...saved,
    amount: format.moneyField(saved?.amount ?? null, currency),
    currency,
    holdsPrice: !figures.excluded.length,
  }));
  const form = useForm(initialValues, paymentSchema);
  const isRefund = form.values.kind === 'refund';
  const offersHold =
    !payments.length &&
    !isRefund &&
    order.agreedPrice === null &&
    order.stage !== 'cancelled';
  const money = value => format.money(value, currency);
  const inFull = isRefund ? figures.paid : figures.balance;

  const typed = isRefund ? null : usable(form.cast.amount);
  const excess = typed && exact(typed).sub(figures.balance);

  // Refunds can also come to exceed receipts when a receipt is made smaller.
  const acceptsTally = payment => {
    const {received, refunded, paid} = tallyPayments(upsert(payments, payment));
    return (
      paid.gte(0) ||
      paid.gte(tallyPayments(payments).paid) ||
      confirm({
        title: t('payment.largeRefundTitle'),
        text: t('payment.largeRefundText', {
          refunded: money(refunded),
          received: money(received),
        }),
        confirm: t('payment.largeRefundConfirm'),
      })
    );
  };

  const save = form.onSave(async payment => {
    if (!(await acceptsTally(payment))) return;
    await dispatch(
      putPayment(payment, {holdsPrice: offersHold && payment.holdsPrice}),
    );
    form.close();
  });

  return (
    <FormPage footer={<SaveFooter onSave={save} />}>
      <Section>
        <ChipField
          {...form.field('kind')}
          label={t('field.kind')}
          options={PAYMENT_KINDS.map(kind => ({
            value: kind,
            label: t(`paymentKind.${kind}`),
          }))}
        />
        <NumberField
          {...form.field('amount')}
          autoFocus={!saved}
          hint={excess?.gt(0) && t('payment.excess', {amount: money(excess)})}
          label={t('field.inCurrency', {label: t('field.amount'), currency})}
        />
        {inFull.gt(0) ? (
          <Cluster>
            <ChipButton
              label={t(
                isRefund ? 'payment.refundAll' : 'payment.wholeBalance',
                {amount: money(inFull)},
              )}
              onPress={() =>
                form.set('amount', format.moneyField(inFull, currency))
              }
              testID="payment-in-full"
            />
          </Cluster>
        ) : null}
        {offersHold ? (
          <TickBox
            label={t('hold.tick', {
              price: money(priceToHold(figures, currency)),
            })}
            detail={t('hold.text')}
            isTicked={form.values.holdsPrice}
            onChange={isTicked => form.set('holdsPrice', isTicked)}
            testID="field-holdsPrice"
          />
        ) : null}
        {offersHold ? <Cautions cautions={cautions} /> : null}
        <DateTimeControl {...form.field('date')} label={t('field.date')} />
        <NotesField {...form.field('note')} />
      </Section>
      {saved ? (
        <Section>
          <DeleteButton
            form={form}
            label={t('payment.delete')}
            name={`${t(`paymentKind.${saved.kind}`)}, ${money(saved.amount)}`}
            text={
              figures.paid.lt(0) &&
              t('payment.deleteLeavesRefunds', {
                amount: money(figures.paid.neg()),
              })
            }
            command={removePayment(saved)}
          />
        </Section>
      ) : null}
    </FormPage>
  );
};

export default PaymentEditor;
