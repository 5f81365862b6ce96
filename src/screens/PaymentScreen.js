import WithOrder from '../components/orders/WithOrder';
import PaymentEditor from '../components/payments/PaymentEditor';

const PaymentScreen = ({route: {params}}) => (
  <WithOrder id={params.orderId}>
    {whole => <PaymentEditor whole={whole} paymentId={params.id} />}
  </WithOrder>
);

export default PaymentScreen;
