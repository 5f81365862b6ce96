import {memo, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {describeLine} from '../../domain/costing/describeLine';
import {exact, sum} from '../../domain/numbers/exact';
import useFormat from '../../hooks/useFormat';
import {selectIngredientsById} from '../../store/selectors';
import RoundingRow from '../common/RoundingRow';
import LineRow from '../lines/LineRow';

// `setting.scale` is text, so that typing in a field that does not change the
// size leaves these props equal.
const PartLines = ({lines, setting, editor}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const ingredients = useSelector(selectIngredientsById);
  const {currency} = setting;
  const scale = exact(setting.scale);
  const edit = useCallback(
    id =>
      editor.edit(
        lines.find(line => line.id === id),
        setting,
      ),
    [editor, lines, setting],
  );
  const described = lines.map(line =>
    describeLine(line, {scale, currency}, format, t),
  );
  const costs = described.map(({exactCost}) => exactCost).filter(Boolean);

  return (
    <View>
      {described.map(({exactCost, working, ...texts}, at) => {
        const {id, ingredientId} = lines[at];
        const isOrphan = working && !ingredients.has(ingredientId);
        return (
          <LineRow
            key={id}
            id={id}
            {...texts}
            working={isOrphan ? t('line.lastKnown', {working}) : working}
            onPress={edit}
          />
        );
      })}
      <RoundingRow rows={costs} total={sum(costs)} currency={currency} />
    </View>
  );
};

export default memo(PartLines);
