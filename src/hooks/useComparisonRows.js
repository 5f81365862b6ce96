import {useTranslation} from 'react-i18next';
import {marginAt} from '../domain/costing/earnings';
import useFormat from './useFormat';

// Words a comparison of an order's own prices with today's, as {label, value} rows.
const useComparisonRows = () => {
  const {t} = useTranslation();
  const format = useFormat();

  return (
    {ingredients, costs, before, after},
    currency,
    oldPrice = before.price,
  ) => {
    const money = value =>
      value ? format.money(value, currency) : t('compare.notIncluded');
    const change = (label, one, other) => ({
      label,
      value: t('compare.change', {before: money(one), after: money(other)}),
    });
    // A margin that counted a lost line as free would look better than it is.
    const lost = after.excluded.length - before.excluded.length;
    const margin = lost <= 0 && marginAt(oldPrice, after.subtotal);
    return [
      {
        ...change(t('cost.suggested'), before.suggested, after.suggested),
        isStrong: true,
        warning: lost > 0 && t('compare.losesLines', {count: lost}),
      },
      margin && {
        label: t('compare.marginLeft', {price: money(oldPrice)}),
        value: format.percent(margin),
        isStrong: true,
        tone: margin.lt(0) ? 'error' : undefined,
      },
      ...costs.map(row =>
        change(t(`field.${row.field}`), row.before, row.after),
      ),
      ...ingredients.map(row => change(row.name, row.before, row.after)),
    ].filter(Boolean);
  };
};

export default useComparisonRows;
