import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {choosePrices} from '../store/commands/orders';
import {selectOpenPriceChoice, selectWholeOrder} from '../store/selectors';
import useComparisonRows from './useComparisonRows';
import usePrompts from './usePrompts';

// Asks which prices a reused order should have, if that is still open.
const usePriceChoice = () => {
  const {t} = useTranslation();
  const store = useStore();
  const {ask} = usePrompts();
  const comparisonRows = useComparisonRows();

  // Resolves 'today', 'old', null if she backs out, or undefined if it is not open.
  const askPriceChoice = async ({order, lines}) => {
    const comparison = selectOpenPriceChoice(store.getState(), order, lines);
    if (!comparison) return undefined;
    const answer = await ask({
      title: t('compare.question'),
      text: t('compare.changed'),
      rows: comparisonRows(comparison, order.currency),
      confirm: t('compare.useToday'),
      cancel: t('compare.keepOld'),
    });
    return {confirm: 'today', cancel: 'old'}[answer] ?? null;
  };

  // Asks and saves the answer. Resolves false if she backs out.
  const settlePrices = async id => {
    const choice = await askPriceChoice(selectWholeOrder(store.getState(), id));
    if (choice) await store.dispatch(choosePrices(id, choice));
    return choice !== null;
  };

  return {askPriceChoice, settlePrices};
};

export default usePriceChoice;
