import SheetPreview from '../components/orders/SheetPreview';
import WithOrder from '../components/orders/WithOrder';

const SheetScreen = ({route: {params}}) => (
  <WithOrder id={params.id}>
    {whole => <SheetPreview whole={whole} />}
  </WithOrder>
);

export default SheetScreen;
