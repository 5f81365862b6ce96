import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {priceOrder} from '../domain/costing/orderPrice';
import {suggestedDueAt} from '../domain/dates';
import {usable} from '../domain/forms/formFields';
import {reuseSchema} from '../domain/forms/recordForms';
import {reuseOrder, thenAndNow, withTodaysPrices} from '../domain/orders/reuse';
import {
  selectCostsThenAndNow,
  selectIngredientsById,
  selectSettings,
} from '../store/selectors';
import useForm from './useForm';
import useFormat from './useFormat';

// The order that a reuse would make, as she chooses. `given` holds the customer,
// title, due date or servings, where already known.
const useReuseDraft = (source, sourceLines, given) => {
  const format = useFormat();
  const ingredients = useSelector(selectIngredientsById);
  const settings = useSelector(selectSettings);
  const costed = useSelector(state =>
    selectCostsThenAndNow(state, sourceLines, source.currency),
  );
  const [initialValues] = useState(() => ({
    customerId: given.customerId ?? null,
    title: given.title ?? source.title,
    dueAt: given.dueAt ?? suggestedDueAt(),
    servings: format.field(given.servings ?? source.servings),
    prices: null,
    keepsNotes: false,
    keepsPrice: false,
  }));
  const form = useForm(initialValues, reuseSchema);
  const {prices, keepsNotes, keepsPrice} = form.values;
  const servings = usable(form.cast.servings) ?? source.servings;

  const draft = useMemo(() => {
    const copy = reuseOrder(source, sourceLines, {
      servings,
      keepsNotes,
      keepsPrice,
    });
    const comparison = thenAndNow(copy.order, costed, settings);
    const awaitsPriceChoice = Boolean(comparison) && !prices;
    const cake =
      prices === 'today'
        ? withTodaysPrices(copy, ingredients, settings)
        : {...copy, order: {...copy.order, awaitsPriceChoice}};
    return {cake, comparison, figures: priceOrder(cake.order, cake.lines)};
  }, [
    source,
    sourceLines,
    servings,
    keepsNotes,
    keepsPrice,
    prices,
    costed,
    ingredients,
    settings,
  ]);

  return {...draft, form, isResized: servings !== source.servings};
};

export default useReuseDraft;
