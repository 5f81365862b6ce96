import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {cautionText} from '../domain/costing/cautions';
import {priceOrder} from '../domain/costing/orderPrice';
import {compareWithToday} from '../domain/costing/priceChanges';
import {priceToHold} from '../domain/orders/heldPrice';
import {isOutdated} from '../domain/orders/snapshots';
import {hasLivePrices} from '../domain/orders/stages';
import {moveOrder, withPriceChoice} from '../store/commands/orders';
import {
  selectCostsThenAndNow,
  selectRecord,
  selectWholeOrder,
} from '../store/selectors';
import useCautions from './useCautions';
import useComparisonRows from './useComparisonRows';
import useFormat from './useFormat';
import usePriceChoice from './usePriceChoice';
import usePrompts from './usePrompts';

// Gives `move(stage)` for a saved order, with the questions that come first.
const useStageMoves = id => {
  const {t} = useTranslation();
  const store = useStore();
  const format = useFormat();
  const {confirm} = usePrompts();
  const cautionsOf = useCautions();
  const comparisonRows = useComparisonRows();
  const {askPriceChoice} = usePriceChoice(id);

  const editedRecipes = ({parts, currency}) => {
    const names = parts
      .filter(part =>
        isOutdated(
          part,
          selectRecord(store.getState(), 'recipes', part.recipeId),
        ),
      )
      .map(part => part.name);
    const caution = {name: 'edited', names: [...new Set(names)]};
    return names.length
      ? [{...caution, text: cautionText(caution, currency, format, t)}]
      : [];
  };

  // Resolves with whether to hold the price, or null if she backs out. A price
  // that is already agreed needs a question only if it may be below cost.
  const askToHold = async cake => {
    const {order, lines} = cake;
    const figures = priceOrder(order, lines);
    const cautions = cautionsOf(cake, figures);
    const isAgreed = order.agreedPrice !== null;
    if (isAgreed && !cautions.some(({isGrave}) => isGrave)) return false;
    const price = format.money(
      priceToHold(figures, order.currency),
      order.currency,
    );
    let holdsPrice = !isAgreed && !figures.excluded.length;
    const isConfirmed = await confirm({
      title: t('hold.title'),
      cautions: [...cautions, ...editedRecipes(order)],
      tick: !isAgreed && {
        label: t('hold.tick', {price}),
        detail: t('hold.text'),
        startsTicked: holdsPrice,
        onChange: isTicked => {
          holdsPrice = isTicked;
        },
      },
      confirm: t('hold.confirm'),
    });
    return isConfirmed ? holdsPrice : null;
  };

  const confirmOrder = async (saved, state) => {
    const priceChoice = await askPriceChoice();
    if (priceChoice === null) return null;
    const holdsPrice = await askToHold(
      priceChoice ? withPriceChoice(saved, state, priceChoice) : saved,
    );
    return holdsPrice === null ? null : {priceChoice, holdsPrice};
  };

  const agreesToThaw = ({order, lines}, state) => {
    const comparison = compareWithToday(
      order,
      selectCostsThenAndNow(state, lines, order.currency),
    );
    return (
      !comparison ||
      confirm({
        title: t('thaw.title'),
        text: t('thaw.text'),
        rows: comparisonRows(comparison, order.currency),
        confirm: t('thaw.confirm'),
      })
    );
  };

  return async stage => {
    const state = store.getState();
    const saved = selectWholeOrder(state, id);
    const from = saved.order.stage;
    const isThaw = hasLivePrices(stage) && !hasLivePrices(from);
    if (isThaw && !(await agreesToThaw(saved, state))) return;
    const choices =
      from === 'enquiry' && stage === 'confirmed'
        ? await confirmOrder(saved, state)
        : {};
    if (!choices) return;
    await store.dispatch(moveOrder(id, stage, choices));
  };
};

export default useStageMoves;
