import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../constants/routes';
import {exclusionOf, pricedFrom} from '../../domain/costing/lineCost';
import useVisit from '../../hooks/useVisit';
import {selectIngredientsById} from '../../store/selectors';
import LinkButton from '../buttons/LinkButton';

// The one step that brings an excluded line nearest to counting, if any.
const LineFix = ({line, currency = line.costCurrency, onChange, onEdit}) => {
  const {t} = useTranslation();
  const visit = useVisit();
  const ingredient = useSelector(selectIngredientsById).get(line.ingredientId);
  if (!exclusionOf(line, currency)) return null;

  const today = ingredient && pricedFrom(line, ingredient);
  const fixes = {
    link: onEdit,
    reprice: () => onChange(today),
    needsDensity: () =>
      visit(ROUTES.ingredient, {id: ingredient.id, wantsDensity: true}),
    otherCurrency: onEdit,
    otherFamily: onEdit,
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
