import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {selectOpenPriceChoice} from '../store/selectors';
import useComparisonRows from './useComparisonRows';
import usePrompts from './usePrompts';

// Asks which prices a reused order should have, if that is still open. Resolves
// 'today', 'old', null if she backs out, or undefined if there is nothing to ask.
const usePriceChoice = () => {
  const {t} = useTranslation();
  const store = useStore();
  const {ask} = usePrompts();
  const comparisonRows = useComparisonRows();

  return async ({order, lines}) => {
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
};

export default usePriceChoice;
