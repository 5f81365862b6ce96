import {useTranslation} from 'react-i18next';
import {marginAt} from '../domain/costing/earnings';
import useFormat from './useFormat';

// Words a comparison of an order's own prices with today's, as {label, value} rows.
const useComparisonRows = () => {
  const {t} = useTranslation();
  const format = useFormat();

  return (
    {ingredients, rate, before, after},
    currency,
    oldPrice = before.price,
  ) => {
    const money = value =>
      value ? format.money(value, currency) : t('compare.notIncluded');
    const change = (label, one, other) => ({
      label,
      value: t('compare.change', {before: money(one), after: money(other)}),
    });
    const margin = marginAt(oldPrice, after.subtotal);
    return [
      ...ingredients.map(row => change(row.name, row.before, row.after)),
      rate && change(t('field.hourlyRate'), rate.before, rate.after),
      {
        ...change(t('cost.suggested'), before.suggested, after.suggested),
        isStrong: true,
      },
      margin && {
        label: t('compare.marginLeft', {price: money(oldPrice)}),
        value: format.percent(margin),
        isStrong: true,
      },
    ].filter(Boolean);
  };
};

export default useComparisonRows;
