import {useTranslation} from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import TotalBar from '../common/TotalBar';
import WarningStrip from '../common/WarningStrip';

const RecipeTotals = ({totals, excludedCount: count, servings}) => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <>
      {count ? (
        <WarningStrip
          isGrave
          text={t('cost.excluded', {count})}
          testID="cost-excluded"
        />
      ) : null}
      {totals.length ? (
        <TotalBar
          label={
            servings
              ? t('recipe.costFor', {servings: format.servings(servings)})
              : t('line.cost')
          }
          value={totals
            .map(({total, currency}) => format.money(total, currency))
            .join('\n')}
          testID="recipe-cost"
        />
      ) : null}
    </>
  );
};

export default RecipeTotals;
