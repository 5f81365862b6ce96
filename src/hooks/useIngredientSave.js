import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {isBelowCost, marginAt} from '../domain/costing/earnings';
import {isPlausibleDensity} from '../domain/units/densities';
import {previewIngredient, putIngredient} from '../store/commands/ingredients';
import {selectCustomersById} from '../store/selectors';
import useFormat from './useFormat';
import usePrompts from './usePrompts';

const ROWS_SHOWN = 100;

// Gives `save(ingredient)`, which first shows what the edit would do to recipes
// and open orders. It resolves true once saved, and false if she backs out.
const useIngredientSave = opening => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const {confirm} = usePrompts();
  const customers = useSelector(selectCustomersById);

  const acceptsDensity = ({densityGPerMl: density}) =>
    !density ||
    density === opening.densityGPerMl ||
    isPlausibleDensity(density) ||
    confirm({
      title: t('density.oddTitle', {density: format.number(density, 4)}),
      text: t('density.oddText'),
      confirm: t('density.oddConfirm'),
    });

  const orderRow = ({order, losesLine, before, after}) => {
    const money = value => format.money(value, order.currency);
    // A gift has no margin, so its cost stands in.
    const [key, show] =
      order.agreedPrice === null
        ? ['suggested', figures => money(figures.suggested)]
        : marginAt(after.price, after.subtotal)
          ? [
              'margin',
              figures =>
                format.percent(marginAt(figures.price, figures.subtotal)),
            ]
          : ['cost', figures => money(figures.subtotal)];
    return {
      label: [
        order.title,
        customers.get(order.customerId).name,
        format.day(order.dueAt.slice(0, 10)),
      ].join(' · '),
      detail: t(`impact.${key}`, {
        before: show(before),
        after: show(after),
        price: money(after.price),
      }),
      warning: losesLine
        ? t('impact.orderLosesLine')
        : isBelowCost(after, order.currency) && t('cautionInBrief.below'),
    };
  };

  const acceptsEffects = async ingredient => {
    const {recipes, orders} = await dispatch(previewIngredient(ingredient));
    const count = recipes.length + orders.length;
    if (!count) return true;
    const losersFirst = orders
      .slice()
      .sort((a, b) => b.losesLine - a.losesLine);
    return confirm({
      title: t('impact.title'),
      text: orders.length ? t('impact.text', {count: orders.length}) : null,
      rows: [
        ...recipes.map(({name}) => ({
          label: name,
          warning: t('impact.recipeLosesLine'),
        })),
        ...losersFirst.slice(0, ROWS_SHOWN).map(orderRow),
        ...(orders.length > ROWS_SHOWN
          ? [{label: t('impact.more', {count: orders.length - ROWS_SHOWN})}]
          : []),
      ],
      confirm: t('common.save'),
    });
  };

  return async ingredient => {
    if (
      !(await acceptsDensity(ingredient)) ||
      !(await acceptsEffects(ingredient))
    )
      return false;
    await dispatch(putIngredient(ingredient));
    return true;
  };
};

export default useIngredientSave;
