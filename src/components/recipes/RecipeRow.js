import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {costByCurrency, countExcluded} from '../../domain/costing/lineCost';
import useFormat from '../../hooks/useFormat';
import {selectPricedRecipeLines} from '../../store/selectors';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';

const RecipeRow = ({record, onPress}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const lines = useSelector(state => selectPricedRecipeLines(state, record.id));
  const totals = useMemo(() => costByCurrency(lines), [lines]);
  const count = countExcluded(lines);
  return (
    <ListRow
      title={record.name}
      amount={totals
        .map(({total, currency}) => format.money(total, currency))
        .join('\n')}
      detail={`${format.servings(record.baseServings)} · ${t('line.count', {count: lines.length})}`}
      onPress={() => onPress(record)}
      testID="recipe-row">
      {count ? (
        <AppText kind="detail" tone="error">
          {t('cost.excluded', {count})}
        </AppText>
      ) : null}
    </ListRow>
  );
};

export default RecipeRow;
