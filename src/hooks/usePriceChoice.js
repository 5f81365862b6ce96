import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {priceOrder} from '../domain/costing/orderPrice';
import {isUnderSuggestion} from '../domain/orders/heldPrice';
import {choosePrices, withPriceChoice} from '../store/commands/orders';
import {selectOpenPriceChoice, selectWholeOrder} from '../store/selectors';
import useComparisonRows from './useComparisonRows';
import usePriceQuestion from './usePriceQuestion';
import usePrompts from './usePrompts';

// The questions about which prices the reused order `id` should have.
const usePriceChoice = id => {
  const {t} = useTranslation();
  const store = useStore();
  const {ask} = usePrompts();
  const askAboutPrice = usePriceQuestion();
  const comparisonRows = useComparisonRows();
  const saved = () => selectWholeOrder(store.getState(), id);

  // Today's prices can overtake an agreed one. Resolves null if she backs out.
  const choiceOf = async prices => {
    if (prices === 'old') return {prices};
    const {order, lines} = withPriceChoice(saved(), store.getState(), {prices});
    const figures = priceOrder(order, lines);
    if (!isUnderSuggestion(order, figures)) return {prices};
    const agreedPrice = await askAboutPrice(order, figures, order.servings);
    return agreedPrice === undefined ? null : {prices, agreedPrice};
  };

  // Resolves with her choice, null if she backs out, or undefined if none is open.
  const askPriceChoice = async () => {
    const {order, lines} = saved();
    const comparison = selectOpenPriceChoice(store.getState(), order, lines);
    if (!comparison) return undefined;
    const answer = await ask({
      title: t('compare.question'),
      text: t('compare.changed'),
      rows: comparisonRows(comparison, order.currency),
      confirm: t('compare.useToday'),
      cancel: t('compare.keepOld'),
    });
    return answer && choiceOf(answer === 'confirm' ? 'today' : 'old');
  };

  // Resolves false if she backed out.
  const save = async choice => {
    if (choice) await store.dispatch(choosePrices(id, choice));
    return choice !== null;
  };

  return {
    askPriceChoice,
    settlePrices: () => askPriceChoice().then(save),
    takePrices: prices => choiceOf(prices).then(save),
  };
};

export default usePriceChoice;
