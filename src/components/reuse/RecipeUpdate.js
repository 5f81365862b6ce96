import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {exact} from '../../domain/numbers/exact';
import {recipeDifferences} from '../../domain/orders/snapshots';
import useFormat from '../../hooks/useFormat';
import useRecord from '../../hooks/useRecord';
import {selectPricedRecipeLines} from '../../store/selectors';
import LinkButton from '../buttons/LinkButton';
import FigureRows from '../common/FigureRows';
import Notice from '../common/Notice';

// Says that a part's recipe was edited after its snapshot, and on request how.
const RecipeUpdate = ({part, lines, servings, onTake}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const recipe = useRecord('recipes', part.recipeId);
  const recipeLines = useSelector(state =>
    selectPricedRecipeLines(state, part.recipeId),
  );
  const differences = useMemo(
    () => recipeDifferences(part, lines, recipe, recipeLines, exact(servings)),
    [part, lines, recipe, recipeLines, servings],
  );
  if (!differences.length) return null;

  const amounts = uses =>
    uses.map(({value, unit}) => format.amount(value, unit)).join(' + ') ||
    t('recipeUpdate.none');

  return (
    <Notice
      text={t('recipeUpdate.text', {name: recipe.name})}
      testID="recipe-edited">
      {isOpen ? (
        <>
          <FigureRows
            rows={differences.map(({name, before, after}) => ({
              label: name,
              value: t('compare.change', {
                before: amounts(before),
                after: amounts(after),
              }),
            }))}
          />
          <LinkButton
            icon="update"
            label={t('recipeUpdate.take')}
            onPress={onTake}
            testID="recipe-take"
          />
        </>
      ) : (
        <LinkButton
          icon="chevron-down"
          label={t('recipeUpdate.show')}
          onPress={() => setIsOpen(true)}
          testID="recipe-differences"
        />
      )}
    </Notice>
  );
};

export default RecipeUpdate;
