import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';
import {ROUTES} from '../../constants/routes';
import {
  exclusionOf,
  pricedFrom,
  swappedTo,
} from '../../domain/costing/lineCost';
import useVisit from '../../hooks/useVisit';
import {selectIngredientsById, selectStartingUnit} from '../../store/selectors';
import LinkButton from '../buttons/LinkButton';

// The one step that brings an excluded line nearest to counting, if any.
const LineFix = ({
  line,
  currency = line.costCurrency,
  onChange,
  onSwap,
  onEdit,
}) => {
  const {t} = useTranslation();
  const store = useStore();
  const visit = useVisit();
  const ingredient = useSelector(selectIngredientsById).get(line.ingredientId);
  if (!exclusionOf(line, currency)) return null;

  const swapAndEdit = async () => {
    const id = await visit(ROUTES.ingredients);
    if (!id) return;
    const state = store.getState();
    const other = selectIngredientsById(state).get(id);
    onEdit(swappedTo(line, other, selectStartingUnit(state, other)));
  };
  const swap = onSwap ?? swapAndEdit;
  const today = ingredient && pricedFrom(line, ingredient);
  const fixes = {
    link: swap,
    reprice: () => onChange(today),
    needsDensity: () =>
      visit(ROUTES.ingredient, {id: ingredient.id, wantsDensity: true}),
    otherCurrency: swap,
    otherFamily: onEdit && (() => onEdit(line)),
  };
  const fix = today ? (exclusionOf(today, currency) ?? 'reprice') : 'link';

  return fixes[fix] ? (
    <LinkButton
      icon="wrench-outline"
      label={t(`fix.${fix}`, {name: line.ingredientName, currency})}
      onPress={fixes[fix]}
      testID="line-fix"
    />
  ) : null;
};

export default LineFix;
