import {useState} from 'react';
import {useStore} from 'react-redux';
import {amountOf, swappedTo, withAmount} from '../domain/costing/lineCost';
import {usable} from '../domain/forms/formFields';
import {lineSchema} from '../domain/forms/recordForms';
import {exact} from '../domain/numbers/exact';
import {shortFieldText} from '../domain/numbers/numberText';
import {neverConverts} from '../domain/units/convert';
import {selectRecord, selectStartingUnit} from '../store/selectors';
import useForm from './useForm';
import useFormat from './useFormat';
import useIngredientEdits from './useIngredientEdits';

// One line as it is being edited. Its amount is typed at `scale` and kept at base.
const useLineDraft = (opening, scale, isFrozen) => {
  const store = useStore();
  const {locale} = useFormat();
  const [priced, setPriced] = useState(opening);

  // An amount whose text is rounded stays exact until the text is changed.
  const pin = value => ({
    value,
    text: value ? shortFieldText(value, locale) : '',
  });
  const [pinned, setPinned] = useState(() =>
    pin(opening.amount && amountOf(opening).mul(scale)),
  );
  const [initialValues] = useState({amount: pinned.text, unit: opening.unit});
  const form = useForm(
    initialValues,
    lineSchema,
    priced.ingredientId !== opening.ingredientId,
  );

  useIngredientEdits(follow => {
    // A line that is only now being added has no price to keep.
    if (!isFrozen || !opening.amount) setPriced(line => follow([line])[0]);
  });

  const typed = usable(form.cast.amount);
  const amount =
    typed && (form.values.amount === pinned.text ? pinned.value : exact(typed));
  const line = {...priced, unit: form.values.unit};

  return {
    form,
    amount,
    line: amount
      ? withAmount(line, amount.div(scale))
      : {...line, amount: null},
    setPriced,

    // Pieces are no measure of a weight or a volume, so that amount is typed again.
    chooseUnit: (_, unit) => {
      if (neverConverts(line.unit, unit)) form.set('amount', '');
      form.set('unit', unit);
    },

    restate: other => {
      const next = pin(other.amount);
      setPinned(next);
      form.set('amount', next.text);
      form.set('unit', other.unit);
    },

    swapTo: id => {
      const ingredient = selectRecord(store.getState(), 'ingredients', id);
      const swapped = swappedTo(
        line,
        ingredient,
        selectStartingUnit(store.getState(), ingredient),
      );
      setPriced(swapped);
      if (swapped.unit !== line.unit) {
        form.set('amount', '');
        form.set('unit', swapped.unit);
      }
    },
  };
};

export default useLineDraft;
