import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {choosePrices} from '../../store/commands/orders';
import ActionButton from '../buttons/ActionButton';
import PriceComparison from './PriceComparison';

// Stays on a reused order until she chooses which prices it has.
const OpenPriceChoice = ({order, comparison, afterSaving}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const choose = choice =>
    afterSaving(() => dispatch(choosePrices(order.id, choice)));
  return (
    <PriceComparison comparison={comparison} currency={order.currency}>
      <ActionButton
        isMain
        label={t('compare.useToday')}
        onPress={choose('today')}
        testID="prices-today"
      />
      <ActionButton
        label={t('compare.keepOld')}
        onPress={choose('old')}
        testID="prices-old"
      />
    </PriceComparison>
  );
};

export default OpenPriceChoice;
