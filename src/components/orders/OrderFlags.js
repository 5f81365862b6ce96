import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {awaitsPrices} from '../../domain/orders/reuse';
import {isFinished} from '../../domain/orders/stages';
import useWholeOrder from '../../hooks/useWholeOrder';
import {selectOpenPriceChoice} from '../../store/selectors';
import AppText from '../common/AppText';

const Flags = ({order: {stage, remembered}, hasOldPrices}) => {
  const {t} = useTranslation();
  const texts = [
    remembered.excluded > 0 && t('cost.excluded', {count: remembered.excluded}),
    remembered.isBelowCost && !isFinished(stage) && t('cautionInBrief.below'),
    hasOldPrices && t('cautionInBrief.oldPrices'),
  ].filter(Boolean);
  return texts.length ? (
    <AppText kind="detail" tone="error">
      {texts.join(' · ')}
    </AppText>
  ) : null;
};

// Only the lines can tell whether today's prices still differ.
const FlagsOfReuse = ({order}) => {
  const {whole} = useWholeOrder(order.id);
  const hasOldPrices = useSelector(state =>
    Boolean(whole && selectOpenPriceChoice(state, whole.order, whole.lines)),
  );
  return <Flags order={order} hasOldPrices={hasOldPrices} />;
};

// The ways in which the price of an order in a list may be too low.
const OrderFlags = ({order}) =>
  awaitsPrices(order) ? (
    <FlagsOfReuse order={order} />
  ) : (
    <Flags order={order} />
  );

export default OrderFlags;
