import {useTranslation} from 'react-i18next';
import {isOutdated} from '../../domain/orders/snapshots';
import useRecord from '../../hooks/useRecord';
import Notice from '../common/Notice';

const EditedRecipeNote = ({part}) => {
  const {t} = useTranslation();
  const recipe = useRecord('recipes', part.recipeId);
  return isOutdated(part, recipe) ? (
    <Notice
      text={t('reuse.recipeEdited', {name: recipe.name})}
      testID="recipe-edited"
    />
  ) : null;
};

export default EditedRecipeNote;
