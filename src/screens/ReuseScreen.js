import WithOrder from '../components/orders/WithOrder';
import ReuseEditor from '../components/reuse/ReuseEditor';

const ReuseScreen = ({route: {params}}) => (
  <WithOrder id={params.id}>
    {({order, lines}) => (
      <ReuseEditor source={order} sourceLines={lines} given={params} />
    )}
  </WithOrder>
);

export default ReuseScreen;
