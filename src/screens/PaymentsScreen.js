import WithOrder from '../components/orders/WithOrder';
import PaymentLedger from '../components/payments/PaymentLedger';

const PaymentsScreen = ({route: {params}}) => (
  <WithOrder id={params.id}>
    {whole => <PaymentLedger whole={whole} />}
  </WithOrder>
);

export default PaymentsScreen;
