import {useTranslation} from 'react-i18next';
import usePriceChoice from '../../hooks/usePriceChoice';
import ActionButton from '../buttons/ActionButton';
import PriceComparison from './PriceComparison';

// Stays on a reused order until she chooses which prices it has.
const OpenPriceChoice = ({order, comparison, afterSaving}) => {
  const {t} = useTranslation();
  const {takePrices} = usePriceChoice(order.id);
  const choose = prices => afterSaving(() => takePrices(prices));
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
