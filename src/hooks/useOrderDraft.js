import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import {
  costLines,
  priceCostedOrder,
  tallyPayments,
} from '../domain/costing/orderPrice';
import {usable} from '../domain/forms/formFields';
import {
  fixedCostsKey,
  orderFormValues,
  orderFromForm,
  orderSchema,
  unreadablePricedField,
} from '../domain/forms/orderForm';
import {hasOwnSizes} from '../domain/orders/ownSizes';
import {hasLivePrices} from '../domain/orders/stages';
import useCautions from './useCautions';
import useForm from './useForm';
import useFormat from './useFormat';
import useIngredientEdits from './useIngredientEdits';

// An order as it is being edited, priced afresh on each keystroke. The recipes
// and lines (the "cake") stay outside the form, so typing never copies or costs them.
// `order` and `figures` are null while a priced field cannot be read.
const useOrderDraft = base => {
  const format = useFormat();
  const [editedCake, setEditedCake] = useState(null);
  const savedCake = useMemo(
    () => ({parts: base.order.parts, lines: base.lines}),
    [base.order.parts, base.lines],
  );
  const cake = editedCake ?? savedCake;

  const initialValues = useMemo(
    () => orderFormValues(base.order, format),
    [base.order, format],
  );
  const form = useForm(initialValues, orderSchema, editedCake !== null);
  const {currency} = form.values;

  useIngredientEdits(follow => {
    if (hasLivePrices(base.order.stage)) {
      setEditedCake(
        edited => edited && {...edited, lines: follow(edited.lines)},
      );
    }
  });

  // An edit may come back from another screen, by when the saved lines may have
  // a new price, so it starts from the latest ones.
  const latestSaved = useRef(savedCake);
  useEffect(() => {
    latestSaved.current = savedCake;
  }, [savedCake]);
  const changeCake = useCallback(
    change => setEditedCake(edited => change(edited ?? latestSaved.current)),
    [],
  );
  const changeLines = useCallback(
    change =>
      changeCake(current => ({...current, lines: change(current.lines)})),
    [changeCake],
  );

  const costs = useMemo(
    () => costLines(cake.lines, currency),
    [cake.lines, currency],
  );
  const tally = useMemo(() => tallyPayments(base.payments), [base.payments]);
  const unreadable = unreadablePricedField(form.cast);
  const order =
    unreadable || !cake.parts.length
      ? null
      : orderFromForm(base.order, cake.parts, form, format.locale);
  const figures = order && priceCostedOrder(order, costs, tally.paid);

  // Changing labour or decoration counts as reviewing them for the present size.
  // A recipe with a size of its own still waits for her word.
  const fixedCosts = fixedCostsKey(form.cast);
  const noteReview = useEffectEvent(() => {
    const waits = order?.reviewedServings && hasOwnSizes(order);
    if (form.dirty && !waits)
      form.set('reviewedServings', usable(form.cast.servings));
  });
  useEffect(() => {
    noteReview();
  }, [fixedCosts]);

  const cautionsOf = useCautions();

  return {
    base,
    form,
    cake,
    changeCake,
    changeLines,
    currency,
    excluded: costs.excluded,
    tally,
    unreadable,
    order,
    figures,
    cautions: figures ? cautionsOf({order, lines: cake.lines}, figures) : [],
    markSaved: () => {
      setEditedCake(null);
      form.reset();
    },
  };
};

export default useOrderDraft;
